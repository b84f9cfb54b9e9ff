import { buildBooking } from '@test/builders';
import { createProblem, type RenderOptions, renderScreen } from '@test/render';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Booking } from '@/api/types';

import { EditBookingScreen } from './EditBookingScreen';

const UPDATE_ROUTE = 'PATCH /bookings/{id}';

function toDetail(booking: Booking) {
  return { ...booking, history: [], payments: [] };
}

function renderEditor(booking: Booking, options: RenderOptions = {}) {
  return renderScreen(<EditBookingScreen />, {
    params: { id: booking.id },
    bookings: [booking],
    handlers: {
      'GET /bookings/{id}': () => toDetail(booking),
      [UPDATE_ROUTE]: () => toDetail(booking),
    },
    ...options,
  });
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

async function saveAndGetChanges({ server }: Awaited<ReturnType<typeof renderEditor>>) {
  await pressButton('Salvar reserva');
  await waitFor(() => expect(router.back).toHaveBeenCalled());
  const { requestId, ...changes } = server.getRequests(UPDATE_ROUTE).at(-1)?.body ?? {};
  return changes;
}

it('keeps the stored price when only the note changes', async () => {
  const app = await renderEditor(buildBooking({ priceCents: 7000 }));

  await userEvent.paste(screen.getByLabelText('Observação'), ' Duas raquetes ');

  expect(screen.getByText('R$ 70,00')).toBeOnTheScreen();
  expect(await saveAndGetChanges(app)).toEqual({ version: 1, note: 'Duas raquetes' });
});

it('drops a manual price when the time changes', async () => {
  const app = await renderEditor(buildBooking({ priceCents: 7000, priceOverridden: true }));

  await userEvent.press(screen.getByRole('radio', { name: '2h' }));

  expect(await saveAndGetChanges(app)).toMatchObject({ expectedPriceCents: 20_000 });
});

it('lets the owner keep a dropped manual price', async () => {
  const app = await renderEditor(buildBooking({ priceCents: 7000, priceOverridden: true }));
  await userEvent.press(screen.getByRole('radio', { name: '2h' }));

  await pressButton('Manter');

  expect(await saveAndGetChanges(app)).toMatchObject({ priceCents: 7000 });
});

it('returns to the calculated price when the owner types it', async () => {
  const app = await renderEditor(buildBooking({ priceCents: 7000, priceOverridden: true }));

  await pressButton('Alterar valor');
  await userEvent.paste(screen.getByLabelText('Valor da reserva'), '100');

  expect(await saveAndGetChanges(app)).toEqual({
    version: 1,
    priceCents: null,
    expectedPriceCents: 10_000,
  });
});

it('does not offer a manager to keep a manual price', async () => {
  await renderEditor(buildBooking({ priceOverridden: true }), { role: 'manager' });

  await userEvent.press(screen.getByRole('radio', { name: '2h' }));

  expect(screen.queryByRole('button', { name: 'Manter' })).toBeNull();
});

it('does not offer to move a completed booking', async () => {
  await renderEditor(buildBooking({ status: 'completed' }));

  expect(screen.queryByRole('button', { name: /^Data e horário/ })).toBeNull();
  expect(screen.queryByRole('radio', { name: '2h' })).toBeNull();
});

it('asks for the scope before moving an occurrence of a series', async () => {
  const { server } = await renderEditor(buildBooking({ seriesId: 'series-1' }));
  await userEvent.press(screen.getByRole('radio', { name: '2h' }));

  await pressButton('Salvar reserva');
  expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
  await userEvent.press(await screen.findByText(/^Só esta/));

  await waitFor(() => expect(server.getRequests(UPDATE_ROUTE)).toHaveLength(1));
});

it("applies a stale edit to the latest version without undoing the other person's move", async () => {
  const app = await renderEditor(buildBooking());
  const latest = buildBooking({
    version: 2,
    startsAt: '2027-01-13T20:00:00-03:00',
    endsAt: '2027-01-13T21:00:00-03:00',
  });
  app.server.on('GET /bookings/{id}', () => toDetail(latest));
  app.server.on(UPDATE_ROUTE, ({ body }) => {
    if (body.version !== latest.version) throw createProblem(409, 'version_conflict');
    return toDetail(latest);
  });
  await userEvent.paste(screen.getByLabelText('Observação'), 'Duas raquetes');

  await pressButton('Salvar reserva');

  expect(await screen.findByText(/Horário: de 19:00–20:00 para 20:00–21:00/)).toBeOnTheScreen();
  expect(await saveAndGetChanges(app)).toEqual({ version: 2, note: 'Duas raquetes' });
});
