import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";

import { restartLockout } from "../store/lock/pinThunks";
import { getRemainingLockout } from "../utils/lockRules";

const TICK_MS = 500;

/** Returns the milliseconds until the next PIN may be tried, counting down. */
export const useRemainingLockout = (pin) => {
  const dispatch = useDispatch();
  const [now, setNow] = useState(Date.now);
  const remainingMs = getRemainingLockout(pin, now);
  const isLockedOut = remainingMs > 0;

  useEffect(() => {
    if (!isLockedOut) return undefined;
    const timer = setInterval(() => {
      setNow(Date.now());
      // After the clock is set backwards, the lockout would otherwise last until it catches up.
      if (Date.now() < pin.lastFailureTime) dispatch(restartLockout());
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [isLockedOut, pin.lastFailureTime, dispatch]);

  return remainingMs;
};
