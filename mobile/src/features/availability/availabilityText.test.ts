import { createInterval } from '@/utils/interval';

import { buildAvailabilityText } from './availabilityText';
import type { AvailableSlot } from './findAvailability';

function buildSlot(
  time: string,
  dayPart: AvailableSlot['dayPart'],
  prices: (number | null)[],
): AvailableSlot {
  return {
    ...createInterval(Date.parse(`2027-01-13T${time}:00-03:00`), 60),
    dayPart,
    offers: prices.map((priceCents, index) => ({
      courtId: `court-${index}`,
      courtName: `Areia ${index + 1}`,
      priceCents,
    })),
  };
}

const input = {
  facility: { name: 'Arena Maré Alta', timezone: 'America/Sao_Paulo' },
  date: '2027-01-13',
  sport: 'beach_tennis',
  durationMinutes: 60,
  slots: [
    buildSlot('09:00', 'morning', [null]),
    buildSlot('19:00', 'evening', [12_000, 15_000, 12_000]),
  ],
  staleDataNotice: null,
};

describe('buildAvailabilityText', () => {
  it('groups slots by part of the day and courts by price', () => {
    expect(buildAvailabilityText(input).replaceAll('\u00a0', ' ').split('\n')).toEqual([
      '*Arena Maré Alta*',
      'Horários livres · Beach tennis · 1h',
      'Quarta, 13/01/2027',
      '',
      '*Manhã*',
      '09:00–10:00 · A combinar · Areia 1',
      '',
      '*Noite*',
      '19:00–20:00 · R$ 120,00 · Areia 1, Areia 3',
      '19:00–20:00 · R$ 150,00 · Areia 2',
      '',
      'Quer reservar? É só responder com o horário.',
    ]);
  });
});
