export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const ALLOWED_FAILURE_COUNT = 5;

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 60 * 60_000;

/** A negative duration means that the clock was set backwards. */
export const shouldLockAfter = (backgroundDurationMs) =>
  backgroundDurationMs < 0 || backgroundDurationMs >= BACKGROUND_TIMEOUT_MS;

export const getLockoutDuration = (failureCount) =>
  failureCount < ALLOWED_FAILURE_COUNT
    ? 0
    : Math.min(FIRST_LOCKOUT_MS * 2 ** (failureCount - ALLOWED_FAILURE_COUNT), MAX_LOCKOUT_MS);

export const getRemainingLockout = ({ failureCount, lastFailureTime }, now) => {
  const duration = getLockoutDuration(failureCount);
  return Math.max(0, Math.min(duration, lastFailureTime + duration - now));
};

/** Returns "m:ss", rounded up. */
export const formatCountdown = (durationMs) => {
  const secondCount = Math.ceil(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
};
