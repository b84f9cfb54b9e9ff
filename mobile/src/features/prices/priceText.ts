import type { ApiSchema, Court } from '@/api/types';
import { coversActiveCourts } from '@/features/calendar/activeCourts';
import { t } from '@/i18n';
import { getWeekdayName, WEEKDAYS_FROM_MONDAY } from '@/i18n/weekdays';
import { joinLines } from '@/utils/messageText';
import { getSportLabel } from '@/utils/sports';

export type PriceGap = ApiSchema<'PriceGap'>;

/** `['a', 'b', 'c']` → `'a, b e c'`. Hermes has no Intl.ListFormat. */
function joinWords(words: readonly string[]): string {
  if (words.length < 2) return words.join('');
  return t('prices:listPair', { head: words.slice(0, -1).join(', '), last: words.at(-1) ?? '' });
}

/** Writes a shared prefix once: `['Areia 1', 'Areia 2']` → `'Areia 1 e 2'`. */
function joinCourtNames(names: readonly string[]): string {
  const prefix = /^(.+ )\d+$/.exec(names[0] ?? '')?.[1];
  return prefix && names.every((name) => name.startsWith(prefix))
    ? prefix + joinWords(names.map((name) => name.slice(prefix.length)))
    : joinWords(names);
}

/** `'todos os dias'`, `'seg a sex'`, `'sáb e dom'` or `'domingo'` */
export function formatWeekdays(weekdays: readonly number[]): string {
  const orderedWeekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
  if (orderedWeekdays.length === WEEKDAYS_FROM_MONDAY.length) return t('prices:everyDay');

  const length = orderedWeekdays.length === 1 ? 'long' : 'short';
  const names = orderedWeekdays.map((weekday) => getWeekdayName(weekday, length).toLowerCase());
  const isConsecutive = WEEKDAYS_FROM_MONDAY.join().includes(orderedWeekdays.join());
  return isConsecutive && names.length > 2
    ? t('prices:weekdayRange', { first: names[0] ?? '', last: names.at(-1) ?? '' })
    : joinWords(names);
}

export function formatRuleHours({ start, end }: { start: string; end: string }): string {
  return start === '00:00' && end === '00:00' ? t('prices:allDay') : `${start} – ${end}`;
}

export function formatRuleSport(sport: string | null): string {
  return sport === null ? t('prices:anySport') : getSportLabel(sport);
}

/** `'Areia 1 e 2 · domingo'`, then the hours on a line of their own, where they cannot wrap. */
export function describeGap(gap: PriceGap, courts: readonly Court[]): string {
  const courtNames = coversActiveCourts(gap.courtIds, courts)
    ? t('prices:allCourts')
    : joinCourtNames(courts.filter(({ id }) => gap.courtIds.includes(id)).map(({ name }) => name));
  const scope = [
    courtNames,
    ...(gap.sport === null ? [] : [getSportLabel(gap.sport)]),
    formatWeekdays(gap.weekdays),
  ];
  return joinLines(scope.join(' · '), `${gap.start}–${gap.end}`);
}
