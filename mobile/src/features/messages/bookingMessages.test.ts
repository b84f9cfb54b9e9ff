import { buildBooking, buildFacility, NOW } from '@test/builders';

import {
  type BookingMessageInput,
  buildBookingMessage,
  listMessageKinds,
  type MessageKind,
} from './bookingMessages';

function buildMessage(kind: MessageKind, overrides: Partial<BookingMessageInput> = {}) {
  return buildBookingMessage(kind, {
    booking: buildBooking(),
    customerName: 'Marina Costa',
    courtName: 'Quadra 1',
    facility: buildFacility(),
    now: NOW,
    ...overrides,
  }).replaceAll('\u00a0', ' ');
}

describe('buildBookingMessage', () => {
  it('confirms the place, time and price', () => {
    expect(buildMessage('confirmation').split('\n')).toEqual([
      'Olá, Marina Costa! Sua reserva está confirmada:',
      '',
      'Arena Teste',
      'Quarta, 13/01/2027',
      '19:00–20:00',
      'Quadra 1 · Beach tennis',
      'Valor: R$ 100,00',
    ]);
  });

  it('asks for confirmation of a pending booking', () => {
    const booking = buildBooking({ status: 'pending' });

    expect(buildMessage('confirmation', { booking })).toMatch(/Podemos confirmar\?$/);
  });

  it('states the free-cancellation deadline in a reminder', () => {
    expect(buildMessage('reminder', { now: '2027-01-11T12:00:00Z' })).toContain(
      'é sem custo até 12/01/2027 às 19:00',
    );
  });

  it('does not offer a deadline that has passed', () => {
    expect(buildMessage('reminder')).toContain('terminou em 12/01/2027 às 19:00');
  });

  it('asks for the balance after a deposit, with the Pix key', () => {
    const booking = buildBooking({ paidCents: 3000 });
    const facility = buildFacility({ pixKey: 'pix@example.com' });

    expect(buildMessage('amountDue', { booking, facility })).toMatch(
      /Falta pagar: R\$ 70,00\nChave Pix: pix@example.com$/,
    );
  });

  it('omits the Pix line when the facility has no key', () => {
    expect(buildMessage('amountDue')).not.toContain('Pix');
  });

  it('states the calendar date of a game after midnight', () => {
    const booking = buildBooking({
      startsAt: '2027-01-14T03:30:00Z',
      endsAt: '2027-01-14T04:30:00Z',
    });

    expect(buildMessage('confirmation', { booking })).toContain('Quinta, 14/01/2027\n00:30–01:30');
  });
});

describe('listMessageKinds', () => {
  it.each([
    [{}, ['confirmation', 'reminder', 'amountDue']],
    [{ paidCents: 10_000 }, ['confirmation', 'reminder']],
    [{ status: 'completed' }, ['amountDue']],
    [{ status: 'cancelled' }, []],
  ] as const)('lists the messages of a booking with %j', (overrides, expected) => {
    expect(listMessageKinds(buildBooking(overrides), NOW)).toEqual(expected);
  });
});
