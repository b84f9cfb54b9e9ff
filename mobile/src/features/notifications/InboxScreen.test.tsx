import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildNotification } from '@test/builders';
import { renderScreen } from '@test/render';

import { InboxScreen } from './InboxScreen';
import { NotificationBell } from './NotificationBell';

const handlers = {
  'PATCH /notifications/{id}': () => buildNotification({ read: true }),
  'POST /notifications/read-all': () => undefined,
};

it("groups alerts by the facility's local day", async () => {
  const notifications = [
    buildNotification({ id: '1', createdAt: '2027-01-13T09:00:00Z' }),
    buildNotification({ id: '2', createdAt: '2027-01-13T02:00:00Z' }),
  ];

  await renderScreen(<InboxScreen />, { notifications });

  expect(screen.getByRole('heading', { name: 'Hoje' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Ontem' })).toBeOnTheScreen();
});

it('names the customer, the court and the time', async () => {
  await renderScreen(<InboxScreen />, { notifications: [buildNotification()] });

  expect(screen.getByText('Marina Costa · Quadra 1')).toBeOnTheScreen();
  expect(screen.getByText('Hoje às 19:00 · por você')).toBeOnTheScreen();
});

it('shows a deleted customer as removed', async () => {
  await renderScreen(<InboxScreen />, { notifications: [buildNotification()], customers: [] });

  expect(screen.getByText('Cliente removido · Quadra 1')).toBeOnTheScreen();
});

it('opens the booking of a tapped alert and marks the alert as read', async () => {
  await renderScreen(<InboxScreen />, { notifications: [buildNotification()], handlers });

  await userEvent.press(screen.getByRole('button', { name: /^Não lido\. Nova reserva/ }));

  expect(router.push).toHaveBeenCalledWith('/bookings/booking-1');
  expect(await screen.findByRole('button', { name: /^Nova reserva/ })).toBeOnTheScreen();
});

it('opens the calendar for an alert about several bookings', async () => {
  const notification = buildNotification({
    type: 'cancellation',
    bookingId: null,
    bookingCount: 20,
  });
  await renderScreen(<InboxScreen />, { notifications: [{ ...notification, read: true }] });

  await userEvent.press(screen.getByRole('button', { name: /20 reservas canceladas/ }));

  expect(router.dismissTo).toHaveBeenCalledWith('/?date=2027-01-13');
});

it("clears the bell's count when all are marked as read", async () => {
  const notifications = [buildNotification({ id: '1' }), buildNotification({ id: '2' })];
  await renderScreen(
    <>
      <NotificationBell />
      <InboxScreen />
    </>,
    { notifications, handlers },
  );
  expect(screen.getByRole('button', { name: 'Avisos, 2 não lidos' })).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Marcar todas como lidas' }));

  expect(await screen.findByRole('button', { name: 'Avisos' })).toBeOnTheScreen();
});

it('lists alerts and offers the system settings when permission is denied', async () => {
  const notifications = [buildNotification()];
  const { services } = await renderScreen(<InboxScreen />, { notifications, permission: 'denied' });

  await userEvent.press(await screen.findByRole('button', { name: 'Abrir ajustes' }));

  expect(services.urlOpener.openSettings).toHaveBeenCalled();
  expect(screen.getByText('Nova reserva')).toBeOnTheScreen();
});
