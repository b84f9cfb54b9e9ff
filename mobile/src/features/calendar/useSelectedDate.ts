import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';

import { isLocalDate, type LocalDate } from '@/utils/time';

/** `date` is null while the calendar follows today, so that it turns over with the business date. */
const useDateStore = create<{ date: LocalDate | null }>(() => ({ date: null }));

/** Makes the calendar show `date`, from any screen. */
export function selectCalendarDate(date: LocalDate): void {
  useDateStore.setState({ date });
}

function followToday(): void {
  useDateStore.setState({ date: null });
}

/** Returns the date that the calendar shows, which a `date` route parameter can also select. */
export function useSelectedDate(today: LocalDate): LocalDate {
  const params = useLocalSearchParams<{ date?: string }>();
  const date = useDateStore((state) => state.date);

  useEffect(() => {
    if (!isLocalDate(params.date)) return;
    selectCalendarDate(params.date);
    // Clearing the parameter lets a later link to the same date select it again.
    router.setParams({ date: undefined });
  }, [params.date]);

  useEffect(() => {
    if (date === today) followToday();
  }, [date, today]);

  useEffect(() => followToday, []);

  return date ?? today;
}
