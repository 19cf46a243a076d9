const BASE_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

/** Exponential backoff, with jitter so that phones do not return together after an outage. */
export const getRetryDelay = (attemptCount) =>
  Math.min(BASE_DELAY_MS * 2 ** attemptCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
