import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '@test/render';

import { ConnectionBanner } from './ConnectionBanner';

it('shows nothing while online', async () => {
  await renderScreen(<ConnectionBanner />);

  expect(screen.queryByText(/Atualizado/)).toBeNull();
});

it('shows the time of the last sync while the device is offline', async () => {
  await renderScreen(<ConnectionBanner />, { isOffline: true });

  expect(screen.getByText('Sem conexão. Atualizado às 07:00')).toBeOnTheScreen();
});

it('shows the time of the last sync when the server does not answer', async () => {
  const { runtime, server } = await renderScreen(<ConnectionBanner />);

  server.isDown = true;
  await act(() => runtime.syncEngine.syncNow());

  expect(screen.getByText('Servidor sem resposta. Atualizado às 07:00')).toBeOnTheScreen();
});

it('adds the date when the last sync was on another day', async () => {
  const { services } = await renderScreen(<ConnectionBanner />, { isOffline: true });

  services.setNow('2027-01-15T10:00:00Z');
  await act(async () => services.foreground.emit(true));

  expect(screen.getByText(/Atualizado em 13\/01 às 07:00/)).toBeOnTheScreen();
});

it('shows when an on-demand result was loaded, if that was before the last sync', async () => {
  await renderScreen(<ConnectionBanner loadedAt={Date.parse('2027-01-11T21:30:00Z')} />, {
    isOffline: true,
  });

  expect(screen.getByText(/Atualizado em 11\/01 às 18:30/)).toBeOnTheScreen();
});

it('disappears on reconnection', async () => {
  const { services } = await renderScreen(<ConnectionBanner />, { isOffline: true });

  await act(async () => services.network.emit(true));

  expect(screen.queryByText(/Atualizado/)).toBeNull();
});
