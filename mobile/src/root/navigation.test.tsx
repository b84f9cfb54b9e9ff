import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { durations } from '@/constants/theme';
import { flushPromises, startApp, type TestAppOptions } from '@test/app';
import { buildBooking } from '@test/builders';

import { AppProviders } from './AppProviders';

// These tests run the real route files on the platform's native stack.
jest.unmock('expo-router');
jest.unmock('expo-router/react-navigation');
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// The first test also transforms every route, which is slow without Jest's cache.
jest.setTimeout(120_000);

async function launchApp(options: TestAppOptions = {}) {
  const app = await startApp(options);
  const routes = renderRouter('./app', {
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders runtime={app.runtime}>{children}</AppProviders>
    ),
  });
  await act(flushPromises);
  return { ...app, getPathname: routes.getPathname };
}

async function runAction(action: () => void) {
  await act(async () => {
    action();
    await flushPromises();
  });
}

afterEach(() => jest.useRealTimers());

it('starts on the sign-in screen when signed out', async () => {
  const { getPathname } = await launchApp({ isSignedOut: true });

  expect(getPathname()).toBe('/sign-in');
});

it('starts on the calendar when signed in', async () => {
  await launchApp();

  expect(screen.getByTestId('calendar-grid')).toBeOnTheScreen();
});

it('opens the booking of a tapped notification above the calendar', async () => {
  const booking = buildBooking();
  const { services, getPathname } = await launchApp({ bookings: [booking] });

  await runAction(() => services.openNotification({ notificationId: null, bookingId: booking.id }));

  expect(getPathname()).toBe(`/bookings/${booking.id}`);
  expect(router.canGoBack()).toBe(true);
});

it('hides an open sheet while a tapped notification covers its screen', async () => {
  const { services } = await launchApp();
  await runAction(() => fireEvent.press(screen.getByRole('button', { name: /resumo do dia/i })));
  const closeButton = screen.getByRole('button', { name: 'Fechar' });

  await runAction(() => services.openNotification({ notificationId: null, bookingId: null }));
  await runAction(() => jest.advanceTimersByTime(durations.transition));

  expect(closeButton).not.toBeOnTheScreen();
});

it('asks before a swipe back discards an edited form', async () => {
  await launchApp();
  await runAction(() => router.push('/settings/profile'));
  const nameInput = screen.getByLabelText(/nome/i);
  await runAction(() => fireEvent.changeText(nameInput, 'Marina'));

  await runAction(() =>
    fireEvent(nameInput, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } }),
  );

  expect(screen.getByRole('button', { name: 'Descartar' })).toBeOnTheScreen();
});
