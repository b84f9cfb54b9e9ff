import { startApp } from '@test/app';
import {
  buildBooking,
  buildCourt,
  buildCustomer,
  buildFacility,
  buildFacilityConfig,
  buildSubmission,
} from '@test/builders';
import { createProblem, createWrapper, type RenderOptions, renderScreen } from '@test/render';
import { setSearchParams } from '@test/routerMock';
import { setNetwork } from '@test/syncState';
import { act, renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { NewBookingScreen } from './NewBookingScreen';

const SLOT_PARAMS = { courtId: 'court-1', startsAt: '2027-01-13T17:00:00-03:00' };
const WEDNESDAY_18H = (3 * 24 + 18) * 60;

function renderEditor(options: RenderOptions = {}) {
  const params = { ...SLOT_PARAMS, customerId: 'customer-1' };
  return renderScreen(<NewBookingScreen />, { params, ...options });
}

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function pressRadio(name: string) {
  return userEvent.press(screen.getByRole('radio', { name }));
}

async function saveAndGetRequest({ server }: Awaited<ReturnType<typeof renderEditor>>) {
  await pressButton('Salvar reserva');
  await waitFor(() => expect(router.back).toHaveBeenCalled());
  return server.getRequests('POST /bookings').at(-1)?.body;
}

describe('slot', () => {
  it('saves a pending hour at the shown price', async () => {
    const app = await renderEditor();

    expect(await saveAndGetRequest(app)).toEqual({
      id: expect.any(String),
      courtId: 'court-1',
      customerId: 'customer-1',
      sport: 'beach_tennis',
      startsAt: '2027-01-13T20:00:00.000Z',
      endsAt: '2027-01-13T21:00:00.000Z',
      status: 'pending',
      expectedPriceCents: 10_000,
      note: '',
    });
  });

  it('disables the durations that reach the next booking', async () => {
    await renderEditor({ bookings: [buildBooking()] });

    expect(screen.getByRole('radio', { name: '2h' })).toBeEnabled();
    expect(screen.getByRole('radio', { name: '3h' })).toBeDisabled();
  });

  it('disables occupied times in the time sheet', async () => {
    await renderEditor({ bookings: [buildBooking()] });

    await pressButton(/^Data e horário/);

    expect(screen.getByRole('radio', { name: '19:00' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: '20:00' })).toBeEnabled();
  });

  it("selects the customer's preferred sport", async () => {
    await renderEditor({
      params: SLOT_PARAMS,
      config: buildFacilityConfig({ courts: [buildCourt({ sports: ['tennis', 'padel'] })] }),
      customers: [buildCustomer({ preferredSports: ['padel'], bookingCount: 3 })],
    });

    await userEvent.press(screen.getByText('Marina Costa'));

    expect(screen.getByRole('radio', { name: 'Padel' })).toBeChecked();
  });

  it('offers the nearest free slots when the server reports a conflict', async () => {
    const app = await renderEditor();
    app.backend.putRow(
      'booking',
      buildBooking({ startsAt: SLOT_PARAMS.startsAt, endsAt: '2027-01-13T18:00:00-03:00' }),
    );

    await pressButton('Salvar reserva');
    expect(await screen.findByText('Esse horário acabou de ser reservado')).toBeOnTheScreen();
    await pressButton('18:00 · Quadra 1');

    expect(await saveAndGetRequest(app)).toMatchObject({ startsAt: '2027-01-13T21:00:00.000Z' });
  });

  it('remembers the "already confirmed" switch for the next booking', async () => {
    await renderEditor();
    await userEvent.press(screen.getByRole('switch', { name: 'Já confirmada' }));

    await screen.rerenderAsync(<NewBookingScreen key="next" />);

    expect(screen.getByRole('switch', { name: 'Já confirmada' })).toBeChecked();
  });
});

it('asks before leaving a half-typed customer for the search', async () => {
  await renderEditor({ params: SLOT_PARAMS });
  await pressButton('Novo cliente');
  await userEvent.paste(screen.getByLabelText('Nome'), 'Bia Souza');

  await pressButton('Buscar um cliente cadastrado');
  await pressButton('Continuar editando');

  expect(screen.getByLabelText('Nome')).toHaveDisplayValue('Bia Souza');
});

describe('price', () => {
  it('breaks the price down where the hourly rate changes', async () => {
    const price = { courtId: 'court-1', sport: 'beach_tennis' };
    const config = buildFacilityConfig({
      facility: buildFacility({ slotMinutes: 30 }),
      priceIntervals: [
        { ...price, startMinuteOfWeek: 0, endMinuteOfWeek: WEDNESDAY_18H, pricePerHourCents: 8000 },
        {
          ...price,
          startMinuteOfWeek: WEDNESDAY_18H,
          endMinuteOfWeek: 10_080,
          pricePerHourCents: 12_000,
        },
      ],
    });
    await renderEditor({ config });

    await pressRadio('1h30');

    expect(screen.getByText('17:00–18:00 · R$ 80,00/h')).toBeOnTheScreen();
    expect(screen.getByText('18:00–18:30 · R$ 120,00/h')).toBeOnTheScreen();
    expect(screen.getByText('R$ 140,00')).toBeOnTheScreen();
  });

  it('lets the owner override the price', async () => {
    const app = await renderEditor();

    await pressButton('Alterar valor');
    await userEvent.paste(screen.getByLabelText('Valor da reserva'), '1.200,00');

    const request = await saveAndGetRequest(app);
    expect(request.priceCents).toBe(120_000);
    expect(request).not.toHaveProperty('expectedPriceCents');
  });

  it('does not let a manager override a complete price', async () => {
    await renderEditor({ role: 'manager' });

    expect(screen.queryByRole('button', { name: 'Alterar valor' })).toBeNull();
  });

  it('requires a manual price, from a manager too, when no rule applies', async () => {
    const config = buildFacilityConfig({ priceIntervals: [] });
    const app = await renderEditor({ role: 'manager', config });

    await pressButton('Salvar reserva');
    expect(app.server.getRequests('POST /bookings')).toEqual([]);
    await userEvent.paste(screen.getByLabelText('Valor da reserva'), '87,5');

    expect(await saveAndGetRequest(app)).toMatchObject({ priceCents: 8750 });
  });

  it('shows the new price instead of saving when the price changed', async () => {
    const app = await renderEditor();
    app.server.on('POST /bookings', ({ body }) => {
      if (body.expectedPriceCents === 13_000) return app.backend.createBooking(body);
      throw createProblem(409, 'price_changed', { priceCents: 13_000 });
    });

    await pressButton('Salvar reserva');

    expect(await screen.findByText('R$ 130,00')).toBeOnTheScreen();
    expect(await saveAndGetRequest(app)).toMatchObject({ expectedPriceCents: 13_000 });
  });
});

describe('queue', () => {
  async function renderQueuedEditor() {
    const app = await renderEditor({ isOffline: true });
    await saveAndGetRequest(app);
    const [entry] = app.runtime.syncEngine.queue.listUnsent();
    jest.mocked(router.back).mockClear();
    setSearchParams({ queuedId: entry!.id });
    await screen.rerenderAsync(<NewBookingScreen key="queued" />);
    return app;
  }

  it('discards a queued booking after a confirmation', async () => {
    const { runtime } = await renderQueuedEditor();

    await pressButton('Descartar reserva');
    await pressButton('Descartar');

    await waitFor(() => expect(runtime.syncEngine.queue.listUnsent()).toEqual([]));
  });

  it('does not let a booking that was queued again under a new id conflict with itself', async () => {
    const app = await startApp({ isOffline: true });
    const { queue } = app.runtime.syncEngine;
    const submission = buildSubmission();
    app.backend.deleteRow('booking', submission.booking.id);
    await queue.submitBooking(submission);
    await setNetwork(app, true);
    await setNetwork(app, false);
    await queue.submitBooking(submission);
    setSearchParams({ queuedId: submission.booking.id });

    await renderAsync(<NewBookingScreen />, { wrapper: createWrapper(app) });

    expect(screen.getByRole('button', { name: 'Salvar reserva' })).toBeOnTheScreen();
    expect(screen.queryByText('Esse horário acabou de ser reservado')).toBeNull();
  });

  it('applies the edit to the stored booking when the queue sends it meanwhile', async () => {
    const { server, services } = await renderQueuedEditor();
    server.on('PATCH /bookings/{id}', ({ path }) => ({
      ...buildBooking({ id: path.id }),
      history: [],
      payments: [],
    }));
    await pressRadio('2h');

    await act(async () => services.network.emit(true));
    await waitFor(() => expect(screen.queryByText('Descartar reserva')).toBeNull());
    await pressButton('Salvar reserva');

    await waitFor(() => expect(router.back).toHaveBeenCalled());
    expect(server.getRequests('PATCH /bookings/{id}')[0]?.body).toMatchObject({
      endsAt: '2027-01-13T22:00:00.000Z',
    });
  });
});
