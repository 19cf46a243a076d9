import { buildPrescription, buildVaccination } from "../../dev/testing/fixtures";
import { listComingUp } from "./comingUp";

const TODAY = "2025-06-15";

const listDates = (record) =>
  listComingUp(
    { referrals: [], prescriptions: [], vaccinations: [], plans: [], ...record },
    TODAY,
  ).map(({ date }) => date);

const buildOrder = (payload, status = "active") => buildPrescription({ status, payload });
const buildPlan = (activity, status) =>
  buildOrder({ activities: [{ name: "ECG", ...activity }] }, status);

describe("expiry", () => {
  it.each([TODAY, "2025-06-29"])("lists a referral valid until %s", (validUntil) => {
    expect(listDates({ referrals: [buildOrder({ validUntil })] })).toEqual([validUntil]);
  });

  it.each(["2025-06-14", "2025-06-30", null])("omits a referral valid until %s", (validUntil) => {
    expect(listDates({ referrals: [buildOrder({ validUntil })] })).toEqual([]);
  });

  it.each(["dispensed", "completed", "stopped", ""])(
    "omits a prescription of status '%s'",
    (status) => {
      expect(listDates({ prescriptions: [buildOrder({ validUntil: TODAY }, status)] })).toEqual([]);
    },
  );

  it.each([
    [0, []],
    [2, [TODAY]],
  ])("with all items dispensed and %i repeats, lists %j", (repeatCount, expected) => {
    const payload = { validUntil: TODAY, repeatCount, items: [{ dispensed: true }] };

    expect(listDates({ prescriptions: [buildOrder(payload)] })).toEqual(expected);
  });
});

describe("next dose", () => {
  const firstDose = buildVaccination({
    payload: { vaccine: "Td", targetDisease: "Tetanus", nextDoseDate: TODAY },
  });

  it.each([
    ["the same vaccine", { vaccine: "TD" }, []],
    ["another vaccine for the disease", { vaccine: "Tdap", targetDisease: "Tetanus" }, []],
    ["an unrelated vaccine", { vaccine: "BCG" }, [TODAY]],
  ])("takes account of a later dose of %s", (_, payload, expected) => {
    const laterDose = buildVaccination({ issuedAt: "2025-06-10T10:00:00Z", payload });

    expect(listDates({ vaccinations: [laterDose, firstDose] })).toEqual(expected);
  });
});

describe("care activity", () => {
  it.each(["2025-03-17", "2025-07-15"])("lists an activity due on %s", (nextDueDate) => {
    expect(listDates({ plans: [buildPlan({ nextDueDate })] })).toEqual([nextDueDate]);
  });

  it.each([
    [
      "with a frequency but no date",
      { frequency: "Monthly", lastPerformedDate: "2025-05-15" },
      "active",
    ],
    ["done on its date", { nextDueDate: "2025-06-10", lastPerformedDate: "2025-06-10" }, "active"],
    ["due in over 30 days", { nextDueDate: "2025-07-16" }, "active"],
    ["overdue by over 90 days", { nextDueDate: "2025-03-16" }, "active"],
    ["of a completed plan", { nextDueDate: TODAY }, "completed"],
  ])("omits an activity %s", (_, activity, status) => {
    expect(listDates({ plans: [buildPlan(activity, status)] })).toEqual([]);
  });
});

it("puts the earliest date first", () => {
  const record = {
    referrals: [buildOrder({ validUntil: "2025-06-20" })],
    plans: [buildPlan({ nextDueDate: TODAY })],
  };

  expect(listDates(record)).toEqual([TODAY, "2025-06-20"]);
});
