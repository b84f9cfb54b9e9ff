import { t } from '@/i18n';
import { joinLines, joinParagraphs } from '@/utils/messageText';
import { formatMoney } from '@/utils/money';
import { getSportLabel } from '@/utils/sports';
import { formatDuration, formatTimeRange, formatWeekdayDate, type LocalDate } from '@/utils/time';

import { type AvailableSlot, DAY_PARTS } from './findAvailability';

export interface AvailabilityTextInput {
  facility: { name: string; timezone: string };
  date: LocalDate;
  sport: string;
  durationMinutes: number;
  slots: readonly AvailableSlot[];
  /** The line that states the last sync time, or null while the app is online. */
  staleDataNotice: string | null;
}

export function formatOfferPrice(priceCents: number | null): string {
  return priceCents === null ? t('availability:noPrice') : formatMoney(priceCents);
}

/** Returns one line for each distinct price of `slot`. */
function formatSlotLines(slot: AvailableSlot, timezone: string): string[] {
  const timeRange = formatTimeRange(slot.start, slot.end, timezone);
  return [...new Set(slot.offers.map((offer) => offer.priceCents))].map((priceCents) => {
    const courtNames = slot.offers
      .filter((offer) => offer.priceCents === priceCents)
      .map((offer) => offer.courtName);
    return `${timeRange} · ${formatOfferPrice(priceCents)} · ${courtNames.join(', ')}`;
  });
}

/** Builds the list of free slots as a message. Asterisks are WhatsApp's bold markup. */
export function buildAvailabilityText(input: AvailabilityTextInput): string {
  const { facility, slots, staleDataNotice } = input;
  const heading = [
    `*${facility.name}*`,
    t('availability:text.heading', {
      sport: getSportLabel(input.sport),
      duration: formatDuration(input.durationMinutes),
    }),
    formatWeekdayDate(input.date),
  ];
  const sections = DAY_PARTS.map((dayPart) => {
    const lines = slots
      .filter((slot) => slot.dayPart === dayPart)
      .flatMap((slot) => formatSlotLines(slot, facility.timezone));
    return lines.length > 0 && joinLines(`*${t(`availability:dayParts.${dayPart}`)}*`, ...lines);
  });
  const closing = joinLines(staleDataNotice, t('availability:text.closing'));
  return joinParagraphs(joinLines(...heading), ...sections, closing);
}
