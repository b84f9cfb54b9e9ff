import type { Page } from '@playwright/test';

import type { ApiUser } from '../support/apiUser';
import {
  bookSlot,
  getBookingCell,
  getFreeSlot,
  getFreeSlots,
  pickCustomer,
  saveBooking,
} from '../support/calendar';
import { expect, test as base } from '../support/fixtures';

const LIVE_UPDATE_TIMEOUT_MS = 3000;
/** Covers the 8 s request timeout and the 10 s poll that follows it. */
const RETRY_TIMEOUT_MS = 40_000;

async function createArena(owner: ApiUser) {
  await owner.createFacility();
  await owner.createPriceRule();
  return {
    court: await owner.createCourt(),
    ana: await owner.createCustomer(),
    bruno: await owner.createCustomer({ name: 'Bruno Reis', phone: '(11) 90000-0114' }),
    manager: await owner.addManager(),
  };
}

/** The owner is signed in on `page`, looking at today's empty calendar. */
const test = base.extend<{ arena: Awaited<ReturnType<typeof createArena>> }>({
  arena: [
    async ({ owner, page, signIn }, provide) => {
      const arena = await createArena(owner);
      await signIn(owner.email);
      await expect(getFreeSlots(page)).toHaveCount(14);
      await provide(arena);
    },
    { auto: true },
  ],
});

function listStoredKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage));
}

async function waitForStoredCache(page: Page) {
  await expect.poll(() => listStoredKeys(page)).toContain('quadrario.data.cache.0');
}

async function blockEventStream(page: Page) {
  await page.route('**/events', (route) => route.abort());
  await Promise.all([page.waitForResponse('**/sync*'), page.reload()]);
}

async function expectQueued(page: Page, customerName: string) {
  await expect(getBookingCell(page, customerName)).toHaveAccessibleName(/Aguardando envio/);
}

async function expectSaved(page: Page, customerName: string) {
  await expect(getBookingCell(page, customerName)).toHaveAccessibleName(/, Pendente$/, {
    timeout: RETRY_TIMEOUT_MS,
  });
}

test("one device's booking appears on another within 3 seconds, where that slot is then refused", async ({
  arena,
  openDevice,
  owner,
  page,
  signIn,
}) => {
  const otherDevice = await openDevice();
  await Promise.all([
    otherDevice.waitForResponse('**/events', { timeout: RETRY_TIMEOUT_MS }),
    signIn(arena.manager.email, otherDevice),
  ]);
  await getFreeSlot(otherDevice, '20:00').click();
  await pickCustomer(otherDevice, 'Bruno Reis');

  await bookSlot(page, '20:00', 'Ana Lima');
  await expectSaved(page, 'Ana Lima');

  // The calendar stays mounted behind the editor.
  await expect(otherDevice.getByLabel(/^Ana Lima, Quadra 1, 20:00/)).toBeAttached({
    timeout: LIVE_UPDATE_TIMEOUT_MS,
  });
  await saveBooking(otherDevice);
  await expect(otherDevice.getByText('Esse horário acabou de ser reservado').first()).toBeVisible();
  expect((await owner.getSchedule()).bookings).toMatchObject([{ customerId: arena.ana.id }]);
});

test('a device that missed the change loses the slot to the server and refreshes', async ({
  arena: { court, bruno },
  owner,
  page,
}) => {
  await blockEventStream(page);
  await getFreeSlot(page, '20:00').click();
  await pickCustomer(page, 'Ana Lima');
  await owner.createBooking({ court, customer: bruno, start: '20:00', end: '21:00' });

  await saveBooking(page);

  await expect(page.getByText('Esse horário acabou de ser reservado').first()).toBeVisible();
  await expect(page.getByLabel(/^Bruno Reis, Quadra 1, 20:00/)).toBeAttached({
    timeout: RETRY_TIMEOUT_MS,
  });
});

test('changes arrive by polling when the event stream is blocked', async ({
  arena: { court, ana },
  owner,
  page,
}) => {
  await blockEventStream(page);

  await owner.createBooking({ court, customer: ana, start: '20:00', end: '21:00' });

  await expect(getBookingCell(page, 'Ana Lima')).toBeVisible({ timeout: RETRY_TIMEOUT_MS });
});

test('an offline booking shows as queued, then syncs to both devices on reconnection', async ({
  arena,
  context,
  openDevice,
  owner,
  page,
  signIn,
}) => {
  const otherDevice = await openDevice();
  await signIn(arena.manager.email, otherDevice);
  await context.setOffline(true);

  await bookSlot(page, '20:00', 'Ana Lima');
  await expectQueued(page, 'Ana Lima');
  await expect(
    page.getByText(/Sem conexão\. Atualizado às 07:0\d · 1 reserva na fila/),
  ).toBeVisible();
  await context.setOffline(false);

  await expectSaved(page, 'Ana Lima');
  await expect(page.getByText(/Sem conexão/)).toBeHidden();
  await expect(getBookingCell(otherDevice, 'Ana Lima')).toBeVisible();
  expect((await owner.getSchedule()).bookings).toHaveLength(1);
});

test('an offline booking whose slot was taken opens for rescheduling', async ({
  arena: { court, bruno },
  context,
  owner,
  page,
}) => {
  await context.setOffline(true);
  await bookSlot(page, '20:00', 'Ana Lima');
  await expectQueued(page, 'Ana Lima');
  await owner.createBooking({ court, customer: bruno, start: '20:00', end: '21:00' });

  await context.setOffline(false);
  await page
    .getByRole('button', { name: /^19:00/ })
    .first()
    .click();
  await saveBooking(page);

  await expectSaved(page, 'Ana Lima');
  expect((await owner.getSchedule()).bookings).toHaveLength(2);
});

test('a queued booking survives a restart while the server is unreachable', async ({
  context,
  owner,
  page,
  server,
}) => {
  await waitForStoredCache(page);
  await context.route(`${server.url}/**`, (route) => route.abort());
  await bookSlot(page, '20:00', 'Ana Lima');
  await expectQueued(page, 'Ana Lima');

  await page.reload();
  await expectQueued(page, 'Ana Lima');
  await expect(page.getByText(/Servidor sem resposta\. Atualizado às 07:0\d/)).toBeVisible();
  await context.unroute(`${server.url}/**`);

  await expectSaved(page, 'Ana Lima');
  expect((await owner.getSchedule()).bookings).toHaveLength(1);
});

test('a booking whose response is lost is stored once', async ({ context, owner, page }) => {
  // Without the stream, only a repeated request or a poll can tell the app about the commit.
  await blockEventStream(page);
  await context.route(
    '**/bookings',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await bookSlot(page, '20:00', 'Ana Lima');

  await expectSaved(page, 'Ana Lima');
  expect((await owner.getSchedule()).bookings).toHaveLength(1);
});

test('a server that does not answer within the timeout leaves the booking queued', async ({
  context,
  page,
  server,
}) => {
  await context.route(`${server.url}/**`, () => undefined);

  await bookSlot(page, '20:00', 'Ana Lima');

  await expectQueued(page, 'Ana Lima');
  await expect(page.getByText(/Servidor sem resposta.*1 reserva na fila/)).toBeVisible();
});

test('a booking queued three days ago is recorded although its game has ended', async ({
  context,
  owner,
  page,
  setTime,
}) => {
  await context.setOffline(true);
  await bookSlot(page, '20:00', 'Ana Lima');
  await expectQueued(page, 'Ana Lima');
  await page.goto('about:blank');

  await setTime('2027-01-16T12:00:00Z');
  await context.setOffline(false);
  await page.goto('/');

  await expect.poll(async () => (await owner.getSchedule()).bookings).toHaveLength(1);
});

test("the device's storage holds no readable name or phone", async ({ page }) => {
  await waitForStoredCache(page);

  const storedText = await page.evaluate(() => JSON.stringify(localStorage));

  expect(storedText).not.toMatch(/Ana Lima|Bruno Reis|900000113|Arena Teste/);
});

test("a removed manager's device leaves the calendar and erases its cache", async ({
  arena,
  openDevice,
  owner,
  signIn,
}) => {
  const device = await openDevice();
  await signIn(arena.manager.email, device);
  await waitForStoredCache(device);
  const staff = await owner.send<{ id: string; role: string }[]>('GET', '/staff');

  await owner.send('DELETE', `/staff/${staff.find(({ role }) => role === 'manager')?.id}`);

  await expect(device).toHaveURL(/\/setup$/);
  await expect.poll(() => listStoredKeys(device)).not.toContain('quadrario.data.cache.0');
});
