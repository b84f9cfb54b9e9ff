import type { Page } from '@playwright/test';

import type { devControls } from '../../mobile/dev/devControls';
import type { ApiUser } from '../support/apiUser';
import { expect, test } from '../support/fixtures';
import { setNotificationPermission } from '../support/notifications';
import { toInstant } from '../support/time';

declare const quadrarioDev: typeof devControls;

/** Ana Lima's confirmed booking at 19:00. */
async function createArenaWithBooking(owner: ApiUser) {
  await owner.createFacility();
  await owner.createPriceRule();
  const [court, customer] = [await owner.createCourt(), await owner.createCustomer()];
  const booking = await owner.createBooking({ court, customer, start: '19:00', end: '20:00' });
  return { court, customer, booking };
}

function getBell(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('a push and an inbox item appear two hours before a confirmed booking', async ({
  owner,
  page,
  server,
  setTime,
  signIn,
}) => {
  const { booking } = await createArenaWithBooking(owner);
  await Promise.all([page.waitForResponse('**/me/device-token'), signIn(owner.email)]);
  await setTime(toInstant('16:55'));
  await server.runJobs();
  expect(await server.getPushMessages()).toEqual([]);

  await setTime(toInstant('17:00'));
  await server.runJobs();

  await expect
    .poll(() => server.getPushMessages())
    .toMatchObject([
      { token: 'dev-device-token', payload: { type: 'reminder', bookingId: booking.id } },
    ]);
  await getBell(page, 'Avisos, 1 não lido').click();
  await page.getByRole('button', { name: /Não lido\. Lembrete de jogo\. Ana Lima/ }).click();
  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});

test('tapping a notification opens its booking', async ({ owner, page, signIn }) => {
  const { booking } = await createArenaWithBooking(owner);
  await signIn(owner.email);
  await expect(getBell(page, 'Avisos')).toBeVisible();

  await page.evaluate(
    (bookingId) => quadrarioDev.openNotification({ notificationId: null, bookingId }),
    booking.id,
  );

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});

test('a notification that launches the app opens its booking over the calendar', async ({
  owner,
  page,
  signIn,
}) => {
  const { booking } = await createArenaWithBooking(owner);
  await signIn(owner.email);
  await page.evaluate((bookingId) => {
    const target = { notificationId: null, bookingId };
    localStorage.setItem('quadrario.dev.launchNotification', JSON.stringify(target));
  }, booking.id);

  await page.reload();

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
  await page.getByRole('button', { name: 'Voltar' }).click();
  await expect(getBell(page, 'Avisos')).toBeVisible();
});

test('with permission denied, the inbox still fills and offers the system settings', async ({
  owner,
  page,
  signIn,
}) => {
  const { court, customer } = await createArenaWithBooking(owner);
  const manager = await owner.addManager();
  await setNotificationPermission(page, 'denied');
  await signIn(owner.email);

  await manager.createBooking({ court, customer, start: '20:00', end: '21:00' });

  await getBell(page, 'Avisos, 1 não lido').click();
  await expect(page.getByRole('button', { name: /Nova reserva.*por Marcos/ })).toBeVisible();
  await page.getByRole('button', { name: 'Abrir ajustes' }).click();
  expect(await page.evaluate(() => quadrarioDev.openedUrls)).toEqual(['app-settings:']);
});

test('a type that is turned off makes no inbox item', async ({ owner, page, signIn }) => {
  const { court, customer } = await createArenaWithBooking(owner);
  const manager = await owner.addManager();
  await signIn(owner.email);
  await page.goto('/settings/notifications');
  await Promise.all([
    page.waitForResponse('**/me/notification-settings'),
    page.getByRole('switch', { name: /Novas reservas/ }).click(),
  ]);

  const booking = await manager.createBooking({ court, customer, start: '20:00', end: '21:00' });
  await manager.updateBooking(booking, { status: 'cancelled', cancelReason: 'Imprevisto' });

  await page.goto('/notifications');
  await expect(page.getByRole('button', { name: /^Não lido/ })).toHaveText([/Reserva cancelada/]);
});
