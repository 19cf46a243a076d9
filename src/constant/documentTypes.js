/**
 * Drives tiles, rows, detail, search and PDF. A type's color is the theme color of its name, and
 * its labels are under `documents.types`. `fields` maps each payload field to its format.
 */
export const DOCUMENT_TYPES = {
  examination: {
    icon: "stethoscope",
    fields: {
      reason: "paragraph",
      medicalHistory: "paragraph",
      findings: "paragraph",
      procedures: "list",
      treatment: "paragraph",
      specialty: "text",
    },
  },
  referral: {
    icon: "file-send-outline",
    fields: {
      reason: "paragraph",
      requestedServices: "list",
      category: "text",
      specialty: "text",
      validUntil: "date",
    },
  },
  prescription: {
    icon: "pill",
    fields: { validUntil: "date", repeatCount: "number" },
  },
  vaccination: {
    icon: "needle",
    fields: {
      vaccine: "text",
      targetDisease: "text",
      doseNumber: "number",
      batchNumber: "text",
      nextDoseDate: "date",
      validUntil: "date",
    },
  },
  labResult: {
    icon: "flask-outline",
    fields: { conclusion: "paragraph", sampledAt: "dateTime" },
  },
  hospitalStay: {
    icon: "bed-outline",
    fields: {
      dischargeSummary: "paragraph",
      procedures: "list",
      instructions: "paragraph",
      admittedAt: "dateTime",
      dischargedAt: "dateTime",
      admissionType: "text",
      department: "text",
      outcome: "text",
    },
  },
  protocol: {
    icon: "clipboard-text-outline",
    fields: {
      rejectionReason: "paragraph",
      committee: "text",
      validFrom: "date",
      validUntil: "date",
    },
  },
  medicalExpertise: {
    icon: "scale-balance",
    fields: {
      decision: "paragraph",
      incapacityPercent: "percent",
      committee: "text",
      validFrom: "date",
      validUntil: "date",
      appealDeadline: "date",
    },
  },
  longTermCare: {
    icon: "hand-heart-outline",
    fields: { condition: "text", startDate: "date" },
  },
};

export const STATUS_TONES = {
  active: "info",
  open: "info",
  inProgress: "info",
  planned: "info",
  scheduled: "info",
  submitted: "info",
  corrected: "info",
  completed: "success",
  dispensed: "success",
  final: "success",
  approved: "success",
  decided: "success",
  effective: "success",
  partiallyDispensed: "warning",
  preliminary: "warning",
  underReview: "warning",
  appealed: "warning",
  cancelled: "danger",
  rejected: "danger",
  notDone: "danger",
  stopped: "neutral",
  expired: "neutral",
};

const UNKNOWN_TYPE = {
  name: "unknown",
  icon: "file-document-outline",
  color: "neutral",
  fields: {},
};

/** Returns `{ name, icon, color, fields }`, also for a type that a later gateway adds. */
export const getDocumentType = (type) =>
  Object.hasOwn(DOCUMENT_TYPES, type)
    ? { name: type, color: type, ...DOCUMENT_TYPES[type] }
    : UNKNOWN_TYPE;
