import { t } from '@/i18n';

import { normalizeSearchText } from './textSearch';

/** Built-in sport ids in display order. Any other sport is free text. */
export const BUILT_IN_SPORTS = [
  'beach_tennis',
  'footvolley',
  'beach_volleyball',
  'soccer',
  'field_soccer',
  'futsal',
  'tennis',
  'padel',
  'volleyball',
  'basketball',
  'handball',
  'pickleball',
  'squash',
] as const;

export type BuiltInSport = (typeof BUILT_IN_SPORTS)[number];

function isBuiltInSport(sport: string): sport is BuiltInSport {
  return (BUILT_IN_SPORTS as readonly string[]).includes(sport);
}

export function getSportLabel(sport: string): string {
  return isBuiltInSport(sport) ? t(`sports:${sport}`) : sport;
}

export function toSportOption(sport: string): { value: string; label: string } {
  return { value: sport, label: getSportLabel(sport) };
}

/**
 * Maps typed `text` to the built-in sport, or the one of `knownSports`, that it spells, ignoring
 * case and accents. Two spellings of one sport would split its price rules and reports.
 */
export function resolveSport(text: string, knownSports: readonly string[] = []): string {
  const normalizedText = normalizeSearchText(text);
  const matchingSport = [...BUILT_IN_SPORTS, ...knownSports].find(
    (sport) => normalizeSearchText(getSportLabel(sport)) === normalizedText,
  );
  return matchingSport ?? text.trim().replace(/\s+/g, ' ');
}

/** Returns each sport offered on `courts` once, in court order. */
export function listCourtSports(courts: readonly { sports: readonly string[] }[]): string[] {
  return [...new Set(courts.flatMap((court) => court.sports))];
}
