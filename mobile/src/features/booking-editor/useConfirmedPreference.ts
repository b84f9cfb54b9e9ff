import { usePreference } from '@/sync';

/** The last position of the "already confirmed" switch, which the next booking starts from. */
export function useConfirmedPreference(): readonly [boolean, (isConfirmed: boolean) => void] {
  return usePreference<boolean>('isNewBookingConfirmed', false);
}
