import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildFacility, buildMe } from '@test/builders';
import { renderScreen } from '@test/render';

import { AlertSettingsScreen } from './AlertSettingsScreen';

it('saves a toggle', async () => {
  const { backend, server } = await renderScreen(<AlertSettingsScreen />);
  server.on('PUT /me/notification-settings', ({ body }) => {
    backend.me = buildMe({ notificationSettings: body });
    return body;
  });

  await userEvent.press(screen.getByRole('switch', { name: /Cancelamentos/ }));

  await waitFor(() => expect(screen.getByRole('switch', { name: /Cancel/ })).not.toBeChecked());
  expect(backend.me.notificationSettings).toEqual({
    newBooking: true,
    cancellation: false,
    reminder: true,
  });
});

it('leaves a toggle on and says why when offline', async () => {
  await renderScreen(<AlertSettingsScreen />, { isOffline: true });

  await userEvent.press(screen.getByRole('switch', { name: /Cancelamentos/ }));

  expect(await screen.findByText(/precisa de conexão/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch', { name: /Cancel/ })).toBeChecked());
});

it('lets the owner change the lead time', async () => {
  const { server } = await renderScreen(<AlertSettingsScreen />, {
    handlers: { 'PATCH /facility': ({ body }) => buildFacility(body) },
  });

  await userEvent.press(screen.getByRole('radio', { name: '30 min' }));

  expect(await screen.findByText('Lembrete 30 min antes do jogo')).toBeOnTheScreen();
  expect(server.getRequests('PATCH /facility')).toMatchObject([{ body: { reminderMinutes: 30 } }]);
});

it('shows a manager the lead time without a way to change it', async () => {
  await renderScreen(<AlertSettingsScreen />, { role: 'manager' });

  expect(await screen.findByText(/O lembrete chega 2h antes/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});
