import { PARENT } from "./fixtures";

/** By default, the notification of `buildLabResult()`. */
export const buildNotification = (overrides) => ({
  id: "n-1",
  citizenId: PARENT.citizenId,
  profileId: PARENT.id,
  kind: "newDocument",
  title: "Complete blood count",
  body: "City Lab",
  targetId: "doc-88412",
  read: false,
  createdAt: "2025-03-04T09:15:00Z",
  documentType: "labResult",
  ...overrides,
});

export const buildSystemMessage = (overrides) =>
  buildNotification({
    id: "n-system",
    profileId: null,
    kind: "system",
    title: "Flu vaccines are available",
    body: "Ask your family doctor.",
    targetId: null,
    documentType: null,
    ...overrides,
  });
