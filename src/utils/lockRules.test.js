import { getLockoutDuration, getRemainingLockout } from "./lockRules";

it.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [11, 1_920_000],
  [12, 3_600_000],
  [2000, 3_600_000],
])("after %d wrong PINs the lockout lasts %d ms", (failureCount, expectedDuration) => {
  expect(getLockoutDuration(failureCount)).toBe(expectedDuration);
});

it("does not lengthen a lockout when the clock is set backwards", () => {
  expect(getRemainingLockout({ failureCount: 5, lastFailureTime: 9_000_000 }, 0)).toBe(30_000);
});
