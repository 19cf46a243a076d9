import { createDocumentSnapshot } from "../../src/utils/reports";
import { PARENT, buildLabResult } from "./fixtures";

export const CONTACTS = {
  citizenId: PARENT.citizenId,
  phone: "+359881234567",
  email: "maria@example.org",
  updatedAt: "2026-01-02T10:00:00Z",
};

const SUBMISSION = { status: "submitted", changedAt: "2026-01-04T18:30:00Z", message: null };

/** A report that the gateway holds. `message` is that of the change to `status`. */
export const buildReport = ({
  document = buildLabResult(),
  status = "submitted",
  message = null,
  ...overrides
} = {}) => ({
  id: "report-1",
  documentId: document.id,
  profileId: document.profileId,
  submittedByCitizenId: PARENT.citizenId,
  contactPhone: CONTACTS.phone,
  contactEmail: CONTACTS.email,
  comment: "I was abroad that week.",
  status,
  statusHistory:
    status === "submitted"
      ? [SUBMISSION]
      : [SUBMISSION, { status, changedAt: "2026-01-06T18:14:00Z", message }],
  documentSnapshot: createDocumentSnapshot(document),
  createdAt: SUBMISSION.changedAt,
  updatedAt: SUBMISSION.changedAt,
  ...overrides,
});
