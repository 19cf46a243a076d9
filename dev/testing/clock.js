const DAY_MS = 24 * 60 * 60_000;

const TIMER_FUNCTION_NAMES = [
  "hrtime",
  "nextTick",
  "performance",
  "queueMicrotask",
  "requestAnimationFrame",
  "cancelAnimationFrame",
  "requestIdleCallback",
  "cancelIdleCallback",
  "setImmediate",
  "clearImmediate",
  "setInterval",
  "clearInterval",
  "setTimeout",
  "clearTimeout",
];

/** Sets `Date` 24 hours ahead until the test ends. Timers stay real, because requests need them. */
export const advanceDateByOneDay = () =>
  jest.useFakeTimers({ now: Date.now() + DAY_MS, doNotFake: TIMER_FUNCTION_NAMES });
