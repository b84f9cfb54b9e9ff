/** The business date on which every browser test starts: a Wednesday. */
export const TODAY = '2027-01-13';
export const TOMORROW = '2027-01-14';

/** Returns the RFC 3339 instant of a São Paulo wall-clock `time` (HH:mm) on `date`. */
export function toInstant(time: string, date: string = TODAY): string {
  return new Date(`${date}T${time}:00-03:00`).toISOString();
}
