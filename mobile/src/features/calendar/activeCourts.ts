import type { Court } from '@/api/types';

export function isCourtActive(court: Court): boolean {
  return court.active && court.deletedAt === null;
}

/** Lists the courts that take bookings, in the owner's order. */
export function listActiveCourts(courts: readonly Court[]): Court[] {
  return courts.filter(isCourtActive).sort((first, second) => first.sortOrder - second.sortOrder);
}

export function coversActiveCourts(courtIds: readonly string[], courts: readonly Court[]): boolean {
  return listActiveCourts(courts).every(({ id }) => courtIds.includes(id));
}
