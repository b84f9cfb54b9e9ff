import { useEffect, useState } from 'react';

const LOCK_DURATION_MS = 400;

/**
 * When a finished task leaves the list, the next one moves under the finger, where the second tap
 * of a double tap would complete it irreversibly. `isLocked` is true for that interval.
 */
export function useTapLock(): { isLocked: boolean; lockTaps: () => void } {
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) return undefined;
    const timer = setTimeout(() => setIsLocked(false), LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);
  return { isLocked, lockTaps: () => setIsLocked(true) };
}
