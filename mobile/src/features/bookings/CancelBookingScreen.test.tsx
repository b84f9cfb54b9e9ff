import { screen, userEvent } from '@testing-library/react-native';

import type { Booking } from '@/api/types';
import { buildBooking, buildBookingDetail } from '@test/builders';
import { renderScreen } from '@test/render';

import { CancelBookingScreen } from './CancelBookingScreen';

function renderCancellation(overrides: Partial<Booking> = {}) {
  const detail = buildBookingDetail(overrides);
  return renderScreen(<CancelBookingScreen />, {
    params: { id: detail.id },
    bookings: [buildBooking(overrides)],
    handlers: { 'GET /bookings/{id}': () => detail, 'PATCH /bookings/{id}': () => detail },
  });
}

function selectChip(name: string) {
  return userEvent.press(screen.getByRole('radio', { name }));
}

function pressSubmit() {
  return userEvent.press(screen.getByRole('button', { name: 'Confirmar cancelamento' }));
}

describe('CancelBookingScreen', () => {
  it('warns that a cancellation inside the notice period is late', async () => {
    await renderCancellation();

    expect(screen.getByText('Cancelamento tardio')).toBeOnTheScreen();
  });

  it('does not warn when the facility cancels', async () => {
    await renderCancellation();

    await selectChip('O espaço');

    expect(screen.queryByText('Cancelamento tardio')).toBeNull();
  });

  it('clears a quick reason that belongs to the other party', async () => {
    await renderCancellation();
    await selectChip('Imprevisto');

    await selectChip('O espaço');

    expect(screen.getByLabelText('Motivo')).toHaveDisplayValue('');
  });

  it('requires a reason', async () => {
    await renderCancellation();

    await pressSubmit();

    expect(screen.getByText('Escolha ou escreva o motivo.')).toBeOnTheScreen();
  });

  it('requires the outcome of a deposit', async () => {
    const { server } = await renderCancellation({ paidCents: 3000 });
    await selectChip('Imprevisto');

    await pressSubmit();

    expect(screen.getByText(/Diga se o valor foi devolvido/)).toBeOnTheScreen();
    expect(server.getRequests('PATCH /bookings/{id}')).toEqual([]);
  });

  it('shows no form for a booking that is already completed', async () => {
    await renderCancellation({ status: 'completed' });

    expect(screen.getByText('A situação dela agora é: concluída.')).toBeOnTheScreen();
  });
});
