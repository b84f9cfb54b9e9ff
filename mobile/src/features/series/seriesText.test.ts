import { buildBooking, buildFacility } from '@test/builders';

import { buildMonthStatement, describeSeriesEnd } from './seriesText';

function buildGame(day: number, overrides = {}) {
  const businessDate = `2027-01-${day}`;
  return buildBooking({
    id: businessDate,
    businessDate,
    startsAt: `${businessDate}T22:00:00Z`,
    endsAt: `${businessDate}T23:00:00Z`,
    priceCents: 10_000,
    ...overrides,
  });
}

describe('describeSeriesEnd', () => {
  it('names the retained games after the chosen one only', () => {
    const text = describeSeriesEnd([buildGame(14), buildGame(28)], buildGame(21));

    expect(text).toContain('O jogo de 28/01 continua na agenda');
  });

  it('does not call the chosen game retained when it is an unpaid exception', () => {
    expect(describeSeriesEnd([buildGame(21)], buildGame(21))).not.toContain('continua');
  });

  it('calls the chosen game retained when it has a payment', () => {
    const game = buildGame(21, { paidCents: 3000 });

    expect(describeSeriesEnd([game], game)).toContain('O jogo de 21/01 continua na agenda');
  });
});

describe('buildMonthStatement', () => {
  const input = {
    facility: buildFacility({ pixKey: 'pix@example.com' }),
    customerName: 'Marina Costa',
    month: '2027-01-01',
    detail: {
      bookings: [
        buildGame(14, { paid: true }),
        buildGame(21, { status: 'cancelled' }),
        buildGame(28),
      ],
      totalCents: 20_000,
      balanceCents: 10_000,
    },
  };

  it('lists the games that count, the balance and the Pix key', () => {
    expect(buildMonthStatement(input).replaceAll('\u00a0', ' ').split('\n').slice(1)).toEqual([
      'Seus jogos de janeiro de 2027 (Arena Teste):',
      '',
      '14/01 · 19:00–20:00 · R$ 100,00 · pago',
      '28/01 · 19:00–20:00 · R$ 100,00',
      '',
      'Total: R$ 200,00',
      '*Falta pagar: R$ 100,00*',
      'Chave Pix: pix@example.com',
    ]);
  });

  it('states the calendar date of a game after midnight', () => {
    const bookings = [
      buildGame(14, { startsAt: '2027-01-15T03:30:00Z', endsAt: '2027-01-15T04:30:00Z' }),
    ];

    const text = buildMonthStatement({ ...input, detail: { ...input.detail, bookings } });

    expect(text).toContain('15/01 · 00:30–01:30');
  });

  it('asks for no payment when the month is settled', () => {
    const text = buildMonthStatement({ ...input, detail: { ...input.detail, balanceCents: 0 } });

    expect(text).toMatch(/Está tudo pago\. Obrigado!$/);
  });
});
