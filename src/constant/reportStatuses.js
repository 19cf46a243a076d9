export const MAX_COMMENT_LENGTH = 1000;

/** A document takes no further report while one has any of these statuses. */
export const OPEN_STATUSES = ["queued", "submitted", "underReview"];

/** The texts of each status are under `reports.statuses` in the translations. */
export const REPORT_STATUSES = {
  draft: { tone: "neutral", icon: "pencil-outline" },
  queued: { tone: "warning", icon: "cloud-upload-outline" },
  submitted: { tone: "info", icon: "send-outline" },
  underReview: { tone: "warning", icon: "magnify" },
  resolvedConfirmed: { tone: "success", icon: "check-circle-outline" },
  resolvedRejected: { tone: "neutral", icon: "file-check-outline" },
  unknown: { tone: "neutral", icon: "flag-outline" },
};
