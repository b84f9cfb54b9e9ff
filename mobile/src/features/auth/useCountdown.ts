import { useEffect, useState } from 'react';

import { useServices } from '@/services';

const SECOND_MS = 1000;

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Counts down from `durationSeconds` by the clock, so time spent in the mail app counts too. */
export function useCountdown(durationSeconds: number): Countdown {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(() => clock.now().getTime());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((clock.now().getTime() - startedAt) / SECOND_MS)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [clock, isRunning, startedAt]);

  function restart(): void {
    setStartedAt(clock.now().getTime());
    setElapsedSeconds(0);
  }

  return { remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds), restart };
}
