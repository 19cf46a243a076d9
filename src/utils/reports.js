import { OPEN_STATUSES, REPORT_STATUSES } from "../constant/reportStatuses";

export const isOpenReport = ({ status }) => OPEN_STATUSES.includes(status);

/** The part of `document` that a report keeps, in the gateway's format. */
export const createDocumentSnapshot = ({ type, title, issuedAt, facilityName, payload }) => ({
  type,
  title,
  issuedAt,
  issuedAtPrecision: payload.issuedAtPrecision ?? null,
  facilityName,
});

export const formatSnapshotDate = ({ issuedAt, issuedAtPrecision }, { formatIssueDate }) =>
  formatIssueDate({ issuedAt, payload: { issuedAtPrecision } });

/** Returns the `tone`, `icon`, `label`, `headline` and `explanation` of `status`. */
export const describeReportStatus = (status, t) => {
  const name = status in REPORT_STATUSES ? status : "unknown";
  return {
    ...REPORT_STATUSES[name],
    label: t(`reports.statuses.${name}.label`),
    headline: t(`reports.statuses.${name}.headline`),
    explanation: t(`reports.statuses.${name}.explanation`),
  };
};

export const describeRejection = (errorCode, t) =>
  t([`reports.rejections.${errorCode}`, "reports.rejections.other"]);

/** Returns the steps of a sent or queued `report`: those it has passed, then those still ahead. */
export const buildHistorySteps = (report, { t, formatDateTime }) => {
  const { tone, icon } = describeReportStatus(report.status, t);
  const changes = [
    ...(report.queuedAt ? [{ status: "queued", changedAt: report.queuedAt }] : []),
    ...report.statusHistory,
  ];
  const passedSteps = changes.map(({ status, changedAt, message }, index) => ({
    ...(index === changes.length - 1 ? { tone, icon } : { tone: "success", icon: "check" }),
    title: status === "queued" ? t("reports.history.saved") : describeReportStatus(status, t).label,
    subtitle: formatDateTime(changedAt),
    message,
  }));

  const upcomingNames = [
    ...(report.statusHistory.length === 0 ? ["sending"] : []),
    ...(isOpenReport(report) ? ["decision"] : []),
  ];
  const upcomingSteps = upcomingNames.map((name) => ({
    tone: "neutral",
    icon: "dots-horizontal",
    title: t(`reports.history.${name}.title`),
    subtitle: t(`reports.history.${name}.subtitle`),
  }));
  return [...passedSteps, ...upcomingSteps];
};
