import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { LocalReminder } from '@/services';
import { flushPromises, type TestApp } from '@test/app';
import { buildBooking, buildMe, buildNotification } from '@test/builders';
import { renderScreen } from '@test/render';
import { syncApp } from '@test/syncState';

import { AlertEffects } from './AlertEffects';

const bookings = [buildBooking()];
const pushOptions = {
  me: buildMe({ pushAvailable: true }),
  handlers: { 'PUT /me/device-token': () => undefined },
};

function getReminders({ services }: TestApp) {
  const calls: unknown[][] = services.systemNotifications.replaceReminders.mock.calls;
  return calls.at(-1)?.[0] as LocalReminder[] | undefined;
}

describe('local reminders', () => {
  it('fire at the lead time and state the last sync', async () => {
    const app = await renderScreen(<AlertEffects />, { bookings });

    await waitFor(() =>
      expect(getReminders(app)).toEqual([
        {
          bookingId: 'booking-1',
          firesAt: new Date('2027-01-13T20:00:00Z'),
          title: 'Jogo às 19:00 · Quadra 1',
          body: 'Marina Costa, 13/01. Conforme a agenda de 13/01/2027 às 07:00.',
        },
      ]),
    );
  });

  it.each([
    ['a pending booking', { bookings: [buildBooking({ status: 'pending' })] }],
    ['a reminder time that has passed', { bookings, now: '2027-01-13T21:00:00Z' }],
    ['a device that receives push', { bookings, ...pushOptions }],
    [
      'a user who turned reminders off',
      {
        bookings,
        me: buildMe({
          notificationSettings: { newBooking: true, cancellation: true, reminder: false },
        }),
      },
    ],
  ])('are not scheduled for %s', async (_name, options) => {
    const app = await renderScreen(<AlertEffects />, options);

    await waitFor(() => expect(getReminders(app)).toEqual([]));
  });

  it('are removed when the booking is cancelled on another device', async () => {
    const app = await renderScreen(<AlertEffects />, { bookings });
    await waitFor(() => expect(getReminders(app)).toHaveLength(1));
    app.backend.putRow('booking', buildBooking({ status: 'cancelled' }));

    await act(() => syncApp(app));

    await waitFor(() => expect(getReminders(app)).toEqual([]));
  });

  it('are limited to the 64 soonest', async () => {
    const manyBookings = Array.from({ length: 70 }, (_, index) =>
      buildBooking({ id: `${index}`, startsAt: `2027-01-13T22:00:00.${999 - index}Z` }),
    );

    const app = await renderScreen(<AlertEffects />, { bookings: manyBookings });

    await waitFor(() => expect(getReminders(app)).toHaveLength(64));
    expect(getReminders(app)?.[0]?.bookingId).toBe('69');
  });
});

describe('push', () => {
  it('registers the device token', async () => {
    const { server } = await renderScreen(<AlertEffects />, pushOptions);

    await waitFor(() =>
      expect(server.getRequests('PUT /me/device-token')).toMatchObject([
        { body: { token: 'test-device-token' } },
      ]),
    );
  });

  it('syncs when a message arrives', async () => {
    const { backend, runtime, services } = await renderScreen(<AlertEffects />);
    backend.putRow('notification', buildNotification());

    await act(async () => {
      services.emitPush({ notificationId: 'notification-1', bookingId: 'booking-1' });
      await flushPromises();
    });

    expect(runtime.syncEngine.cache.getCheckpoint()?.revision).toBe(backend.revision);
  });

  it('opens the booking of a tapped notification', async () => {
    const { services } = await renderScreen(<AlertEffects />);

    await act(async () => services.openNotification({ notificationId: null, bookingId: 'b-1' }));

    expect(router.push).toHaveBeenCalledWith('/bookings/b-1');
  });
});

describe('permission prompt', () => {
  it('explains the reason before the system asks', async () => {
    const options = { bookings, permission: 'undetermined' } as const;
    const { services } = await renderScreen(<AlertEffects />, options);
    await screen.findByText('Quer um aviso antes dos jogos?');
    expect(services.systemNotifications.requestPermission).not.toHaveBeenCalled();

    await userEvent.press(screen.getByRole('button', { name: 'Ativar avisos' }));

    expect(services.systemNotifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('waits for the first confirmed booking', async () => {
    const app = await renderScreen(<AlertEffects />, { permission: 'undetermined' });
    await act(() => syncApp(app));
    expect(screen.queryByText('Quer um aviso antes dos jogos?')).toBeNull();

    app.backend.putRow('booking', buildBooking());
    await act(() => syncApp(app));

    expect(await screen.findByText('Quer um aviso antes dos jogos?')).toBeOnTheScreen();
  });
});
