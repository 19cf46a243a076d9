import { buildNotification, buildSystemMessage } from "../../dev/testing/notificationFixtures";
import { getLocale } from "../i18n/locale";
import { describeNotification } from "./notificationText";

it.each([
  [{}, "New lab result"],
  [{ isCorrection: true }, "Lab result updated"],
  [{ documentType: "laterType" }, "New document"],
  [{ kind: "referralStatus", status: "completed" }, "Referral completed"],
  [{ kind: "referralStatus", status: "on hold" }, "Referral status changed"],
  [{ kind: "reportStatus", status: "underReview" }, "Your report is under review"],
  [{ kind: "laterKind", title: "Notice" }, "Notice"],
])("gives %j the heading %s", (overrides, expected) => {
  const { heading } = describeNotification(buildNotification(overrides), getLocale("en"));

  expect(heading).toBe(expected);
});

it("shows a system message in the app's language", () => {
  const message = buildSystemMessage({ texts: { bg: { title: "Ваксини", body: "Текст" } } });

  expect(describeNotification(message, getLocale("bg")).heading).toBe("Ваксини");
});
