import { buildBooking } from '@test/builders';

import { buildNoticeMessage, groupNotices } from './closureNotices';

const evening = { ...buildBooking(), refundedCents: 3000 };
const nextDay = {
  ...buildBooking({
    id: 'booking-2',
    businessDate: '2027-01-14',
    startsAt: '2027-01-14T11:00:00Z',
    endsAt: '2027-01-14T12:00:00Z',
  }),
  refundedCents: 2000,
};

describe('groupNotices', () => {
  it('makes one notice per customer, with their deposits summed', () => {
    const other = {
      ...buildBooking({ customerId: 'customer-2', paidCents: 4000 }),
      refundedCents: 0,
    };

    expect(groupNotices([evening, other, nextDay])).toEqual([
      { customerId: 'customer-1', bookings: [evening, nextDay], refundedCents: 5000, keptCents: 0 },
      { customerId: 'customer-2', bookings: [other], refundedCents: 0, keptCents: 4000 },
    ]);
  });
});

describe('buildNoticeMessage', () => {
  it('states the calendar date of a game after midnight', () => {
    const booking = {
      ...evening,
      startsAt: '2027-01-14T03:30:00Z',
      endsAt: '2027-01-14T04:30:00Z',
    };

    const message = buildNoticeMessage({
      facility: { name: 'Arena Teste', timezone: 'America/Sao_Paulo' },
      customerName: 'Marina Costa',
      reason: 'Chuva',
      notice: { customerId: 'customer-1', bookings: [booking], refundedCents: 0, keptCents: 0 },
      getCourtName: () => 'Areia 1',
    });

    expect(message).toContain('Quinta, 14/01/2027 · 00:30–01:30');
  });

  it('names every cancelled game, the reason and the refund', () => {
    const message = buildNoticeMessage({
      facility: { name: 'Arena Teste', timezone: 'America/Sao_Paulo' },
      customerName: 'Marina Costa',
      reason: 'Chuva',
      notice: {
        customerId: 'customer-1',
        bookings: [evening, nextDay],
        refundedCents: 5000,
        keptCents: 0,
      },
      getCourtName: () => 'Areia 1',
    });

    expect(message.split('\n').slice(1)).toEqual([
      'Precisamos cancelar suas reservas (Arena Teste):',
      '',
      'Quarta, 13/01/2027 · 19:00–20:00 · Areia 1',
      'Quinta, 14/01/2027 · 08:00–09:00 · Areia 1',
      '',
      'Motivo: Chuva.',
      'Vamos devolver o valor já pago: R$\u00a050,00.',
      '',
      'Desculpe o transtorno. Quer remarcar? É só responder por aqui.',
    ]);
  });
});
