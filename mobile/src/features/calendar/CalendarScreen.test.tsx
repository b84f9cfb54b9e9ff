import {
  buildBlock,
  buildBooking,
  buildCourt,
  buildFacility,
  buildFacilityConfig,
} from '@test/builders';
import { createProblem, renderScreen } from '@test/render';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CalendarScreen } from './CalendarScreen';

const AFTERNOON = '2027-01-13T15:10:00-03:00';

function queryFreeSlots() {
  return screen.queryAllByLabelText(/^Horário livre,/);
}

function getFreeSlot(time: string) {
  return screen.getByLabelText(`Horário livre, Quadra 1, ${time}`);
}

function buildConfigWithHours(openingHours: { weekday: number; open: string; close: string }[]) {
  return buildFacilityConfig({ facility: buildFacility({ openingHours }) });
}

describe('grid', () => {
  it('shows 14 free slots from 08:00 to 22:00', async () => {
    await renderScreen(<CalendarScreen />);

    expect(queryFreeSlots()).toHaveLength(14);
  });

  it('opens the editor with the court and time of a tapped slot', async () => {
    await renderScreen(<CalendarScreen />);

    await userEvent.press(getFreeSlot('19:00'));

    expect(router.push).toHaveBeenCalledWith({
      pathname: '/bookings/new',
      params: { courtId: 'court-1', startsAt: '2027-01-13T22:00:00.000Z' },
    });
  });

  it('speaks the status and markers of a booking', async () => {
    const bookings = [buildBooking({ seriesId: 'series-1', paid: true })];

    await renderScreen(<CalendarScreen />, { bookings });

    expect(
      screen.getByLabelText('Marina Costa, Quadra 1, 19:00–20:00, Confirmada, Mensalista, Paga'),
    ).toBeOnTheScreen();
  });

  it('offers a manager only the slots that have not ended', async () => {
    await renderScreen(<CalendarScreen />, { role: 'manager', now: AFTERNOON });

    expect(queryFreeSlots()).toHaveLength(7);
  });

  it("offers the owner today's ended slots for walk-ins", async () => {
    await renderScreen(<CalendarScreen />, { now: AFTERNOON });

    expect(queryFreeSlots()).toHaveLength(14);
  });

  it('offers no slot on a past date', async () => {
    await renderScreen(<CalendarScreen />, { params: { date: '2027-01-12' } });

    expect(screen.getByText(/^Dia encerrado/)).toBeOnTheScreen();
    expect(queryFreeSlots()).toEqual([]);
  });

  it('shows a booking on a weekday that is now closed', async () => {
    const config = buildConfigWithHours([{ weekday: 4, open: '08:00', close: '22:00' }]);

    await renderScreen(<CalendarScreen />, { config, bookings: [buildBooking()] });

    expect(screen.getByLabelText(/^Marina Costa,/)).toBeOnTheScreen();
    expect(queryFreeSlots()).toEqual([]);
  });

  it('shows an inactive court only where it has bookings, with no free slot', async () => {
    const courts = [
      buildCourt({ active: false }),
      buildCourt({ id: 'court-2', name: 'Quadra 2', active: false }),
    ];

    await renderScreen(<CalendarScreen />, {
      config: buildFacilityConfig({ courts }),
      bookings: [buildBooking()],
    });

    expect(screen.getByText('Quadra 1')).toBeOnTheScreen();
    expect(screen.queryByText('Quadra 2')).toBeNull();
    expect(queryFreeSlots()).toEqual([]);
  });

  it("lists the day's cancelled bookings, whose slots are free", async () => {
    await renderScreen(<CalendarScreen />, { bookings: [buildBooking({ status: 'cancelled' })] });
    expect(getFreeSlot('19:00')).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('button', { name: '1 reserva cancelada' }));
    await userEvent.press(screen.getByText('Marina Costa'));

    expect(router.push).toHaveBeenCalledWith('/bookings/booking-1');
  });
});

describe('states without a grid', () => {
  it('asks the owner for a first court', async () => {
    await renderScreen(<CalendarScreen />, { config: buildFacilityConfig({ courts: [] }) });

    await userEvent.press(screen.getByRole('button', { name: 'Cadastrar quadra' }));

    expect(router.push).toHaveBeenCalledWith('/courts/new');
  });

  it('leads from a closed day to the next open one', async () => {
    const config = buildConfigWithHours([{ weekday: 5, open: '08:00', close: '22:00' }]);
    await renderScreen(<CalendarScreen />, { config });

    await userEvent.press(screen.getByRole('button', { name: 'Ver o próximo dia aberto' }));

    expect(screen.getByRole('radio', { name: /15\/01\/2027/ })).toBeChecked();
  });

  it('never shows a day that is not cached as free', async () => {
    await renderScreen(<CalendarScreen />, { isOffline: true, params: { date: '2027-06-09' } });

    expect(await screen.findByText('Este dia não está no aparelho')).toBeOnTheScreen();
    expect(queryFreeSlots()).toEqual([]);
  });
});

describe('blocking', () => {
  it('blocks a slot through its accessibility action, with a haptic', async () => {
    const { services } = await renderScreen(<CalendarScreen />, {
      handlers: { 'POST /blocks': ({ body }) => buildBlock(body) },
    });

    fireEvent(getFreeSlot('10:00'), 'accessibilityAction', {
      nativeEvent: { actionName: 'block' },
    });

    expect(await screen.findByLabelText('Bloqueado, Quadra 1, 10:00–11:00')).toBeOnTheScreen();
    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  it('restores a removed block under a new id', async () => {
    const block = buildBlock({ reason: 'Aula' });
    const { server } = await renderScreen(<CalendarScreen />, {
      blocks: [block],
      handlers: {
        'DELETE /blocks/{id}': () => undefined,
        'POST /blocks': ({ body }) => buildBlock(body),
      },
    });
    fireEvent(screen.getByLabelText(/^Bloqueado,/), 'longPress');

    await userEvent.press(await screen.findByRole('button', { name: 'Desfazer' }));

    await waitFor(() => expect(server.getRequests('POST /blocks')).toHaveLength(1));
    const [request] = server.getRequests('POST /blocks');
    expect(request?.body).toMatchObject({ startsAt: block.startsAt, reason: 'Aula' });
    expect(request?.body.id).not.toBe(block.id);
  });

  it("opens the editor instead of removing a closure's block", async () => {
    await renderScreen(<CalendarScreen />, { blocks: [buildBlock({ closureId: 'closure-1' })] });

    fireEvent(screen.getByLabelText(/^Bloqueado,/), 'longPress');

    expect(router.push).toHaveBeenCalledWith('/blocks/block-1');
  });

  it('says so when the slot was taken meanwhile', async () => {
    await renderScreen(<CalendarScreen />, {
      handlers: {
        'POST /blocks': () => {
          throw createProblem(409, 'slot_conflict');
        },
      },
    });

    fireEvent(getFreeSlot('10:00'), 'longPress');

    expect(await screen.findByText('Esse horário acabou de ser reservado')).toBeOnTheScreen();
  });
});
