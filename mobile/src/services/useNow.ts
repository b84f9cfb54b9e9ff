import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/utils/time';

import { useServices } from './context';

/** The current time, updated at the start of each minute and on returning to the foreground. */
export function useNow(): Date {
  const { clock, foreground } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const timer = setTimeout(updateNow, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const unsubscribe = foreground.subscribe(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, foreground, now]);

  return now;
}
