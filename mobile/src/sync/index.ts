export * from './cacheHooks';
export type { CacheChanges, DaySchedule } from './cacheState';
export { usePreference } from './preferences';
export { getServerQueryKey } from './queryClient';
export type { BookingSubmission, QueuedBooking, SubmissionResult } from './queuedBooking';
export * from './serverHooks';
