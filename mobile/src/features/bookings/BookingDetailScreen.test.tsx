import { screen, userEvent } from '@testing-library/react-native';

import type { Booking } from '@/api/types';
import { buildBooking, buildBookingDetail } from '@test/builders';
import { createProblem, type RenderOptions, renderScreen } from '@test/render';

import { BookingDetailScreen } from './BookingDetailScreen';

const AFTER_THE_GAME = '2027-01-13T23:00:00.000Z';
const STATUS_ACTIONS = [
  'Confirmar reserva',
  'Concluir',
  'Marcar falta',
  'Cancelar reserva',
  'Editar',
];

function renderDetail(overrides: Partial<Booking> = {}, options: RenderOptions = {}) {
  const detail = buildBookingDetail(overrides);
  return renderScreen(<BookingDetailScreen />, {
    params: { id: detail.id },
    bookings: [buildBooking(overrides)],
    handlers: { 'GET /bookings/{id}': () => detail, 'PATCH /bookings/{id}': () => detail },
    ...options,
  });
}

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

describe('BookingDetailScreen', () => {
  it.each([
    ['pending', ['Confirmar reserva', 'Marcar falta', 'Cancelar reserva', 'Editar']],
    ['confirmed', ['Concluir', 'Marcar falta', 'Cancelar reserva', 'Editar']],
    ['completed', []],
    ['no_show', []],
    ['cancelled', []],
  ] as const)('offers exactly the actions of a %s booking', async (status, expected) => {
    await renderDetail({ status });

    const offered = STATUS_ACTIONS.filter((name) => screen.queryByRole('button', { name }));

    expect(offered).toEqual(expected);
  });

  it('shows the cached booking while offline', async () => {
    await renderDetail({}, { isOffline: true });

    expect(await screen.findByText(/histórico aparece quando/)).toBeOnTheScreen();
    expect(screen.getByText('19:00 – 20:00')).toBeOnTheScreen();
  });

  it('asks for the outcome of an ended confirmed booking', async () => {
    await renderDetail({}, { now: AFTER_THE_GAME });

    expect(screen.getByText(/Concluída ou falta\?/)).toBeOnTheScreen();
  });

  it('asks before completing a game that has not started', async () => {
    const { server } = await renderDetail();

    await pressButton('Concluir');

    expect(screen.getByText(/O jogo ainda não começou/)).toBeOnTheScreen();
    expect(server.getRequests('PATCH /bookings/{id}')).toEqual([]);
  });

  it('completes and collects an ended game in one request', async () => {
    const { server } = await renderDetail({}, { now: AFTER_THE_GAME });

    await pressButton('Concluir e receber');

    expect(server.getRequests('PATCH /bookings/{id}')).toMatchObject([
      { body: { status: 'completed', paid: true, paymentMethod: 'pix', version: 1 } },
    ]);
  });

  it('names what changed after a version conflict', async () => {
    const { server } = await renderDetail({ status: 'pending' });
    const change = {
      type: 'price_changed',
      fromCents: 10_000,
      toCents: 12_000,
      isManualPrice: false,
      calculatedPriceCents: 12_000,
    } as const;
    const history = [{ id: 2, createdAt: '2027-01-13T10:01:00Z', userId: 'user-2', change }];
    server.on('GET /bookings/{id}', () => buildBookingDetail({ version: 2, history }));
    server.on('PATCH /bookings/{id}', () => {
      throw createProblem(409, 'version_conflict');
    });

    await pressButton('Confirmar reserva');

    expect(
      await screen.findByText(/acabou de mudar. Preço alterado de R\$ 100,00/),
    ).toBeOnTheScreen();
  });

  it('offers deletion to the owner', async () => {
    await renderDetail();

    expect(screen.getByText('Excluir reserva')).toBeOnTheScreen();
  });

  it('offers no deletion to a manager', async () => {
    await renderDetail({}, { role: 'manager' });

    expect(screen.queryByText('Excluir reserva')).toBeNull();
  });

  it('offers no deletion once there is a payment', async () => {
    await renderDetail({ paidCents: 3000 });

    expect(screen.queryByText('Excluir reserva')).toBeNull();
  });

  it('says that a booking was deleted when the server no longer has it', async () => {
    const handlers = {
      'GET /bookings/{id}': () => {
        throw createProblem(404, 'not_found');
      },
    };

    await renderDetail({}, { handlers });

    expect(await screen.findByText('Esta reserva foi excluída')).toBeOnTheScreen();
  });

  it('dials the customer', async () => {
    const { services } = await renderDetail();

    await pressButton('Ligar para Marina Costa');

    expect(services.urlOpener.openUrl).toHaveBeenCalledWith('tel:+5511987654321');
  });
});
