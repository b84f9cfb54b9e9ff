import { buildOpeningHours } from '../support/apiUser';
import {
  bookSlot,
  getBlockCell,
  getBookingCell,
  getFreeSlot,
  getFreeSlots,
  longPress,
  selectDay,
} from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { TODAY, toInstant, TOMORROW } from '../support/time';

test('changing to a cached day shows its bookings without a request', async ({
  page,
  owner,
  signIn,
}) => {
  await owner.createFacility();
  const court = await owner.createCourt();
  await owner.createPriceRule();
  const customer = await owner.createCustomer();
  await owner.createBooking({ court, customer, date: TOMORROW, start: '19:00', end: '20:00' });
  await signIn(owner.email);
  await expect(page.getByRole('radio', { name: '14/01/2027, 7% reservado' })).toBeVisible();
  const scheduleRequests: string[] = [];
  page.on('request', (request) => {
    // Other weeks may still be loading in the background.
    if (request.url().includes('/schedule?from=2027-01-1')) scheduleRequests.push(request.url());
  });

  await selectDay(page, '14/01/2027');

  await expect(getBookingCell(page, 'Ana Lima')).toBeVisible();
  expect(scheduleRequests).toEqual([]);
});

test('swiping the week strip shows the next week, and "Hoje" returns', async ({
  page,
  owner,
  signIn,
}) => {
  await owner.createFacility();
  await owner.createCourt();
  await signIn(owner.email);

  await page.getByRole('radio', { name: '16/01/2027' }).hover();
  await page.mouse.down();
  const monday = await page.getByRole('radio', { name: '11/01/2027' }).boundingBox();
  await page.mouse.move(monday!.x, monday!.y + 20, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('radio', { name: '20/01/2027' })).toBeChecked();
  await page.getByRole('button', { name: 'Hoje', exact: true }).click();
  await expect(page.getByRole('radio', { name: '13/01/2027' })).toBeChecked();
});

test('a booking after midnight stays on the day when the opening hours began', async ({
  page,
  owner,
  signIn,
}) => {
  await owner.createFacility({ openingHours: buildOpeningHours('16:00', '02:00') });
  await owner.createCourt();
  await owner.createPriceRule();
  await owner.createCustomer();
  await signIn(owner.email);

  await bookSlot(page, '01:00', 'Ana Lima');

  await expect(page.getByText('Reserva salva')).toBeVisible();
  await expect(getBookingCell(page, 'Ana Lima')).toBeVisible();
  const [booking] = (await owner.getSchedule(TODAY)).bookings;
  expect(Date.parse(booking!.startsAt)).toBe(Date.parse(toInstant('01:00', TOMORROW)));
});

test('the court header follows the columns when they scroll sideways', async ({
  page,
  owner,
  signIn,
}) => {
  await owner.createFacility();
  for (let number = 1; number <= 12; number++)
    await owner.createCourt({ name: `Quadra ${number}` });
  await signIn(owner.email);
  await getFreeSlot(page, '09:00').hover();

  await page.mouse.wheel(2000, 0);

  await expect(getFreeSlot(page, '09:00', 'Quadra 12')).toBeInViewport();
  await expect(page.getByText('Quadra 12', { exact: true })).toBeInViewport();
  await expect(page.getByText('09:00', { exact: true })).toBeInViewport();
});

test.describe('in the evening', () => {
  test.use({ startTime: toInstant('20:20') });

  test('the calendar opens scrolled to the current time', async ({ page, owner, signIn }) => {
    await owner.createFacility();
    await owner.createCourt();

    await signIn(owner.email);

    await expect(page.getByTestId('current-time-line')).toBeInViewport();
  });
});

test.describe('blocks', () => {
  test('a long press blocks a free slot, and undo frees it', async ({ page, owner, signIn }) => {
    await owner.createFacility();
    await owner.createCourt();
    await signIn(owner.email);

    await longPress(getFreeSlot(page, '10:00'));
    await expect(getBlockCell(page)).toHaveAccessibleName('Bloqueado, Quadra 1, 10:00–11:00');
    await page.getByRole('button', { name: 'Desfazer' }).click();

    await expect(getFreeSlot(page, '10:00')).toBeVisible();
    expect((await owner.getSchedule()).blocks).toEqual([]);
  });

  test('a long press removes a block, and undo restores it with its reason', async ({
    page,
    owner,
    signIn,
  }) => {
    await owner.createFacility();
    const court = await owner.createCourt();
    const period = { startsAt: toInstant('09:00'), endsAt: toInstant('11:00') };
    await owner.create('/blocks', { courtId: court.id, ...period, reason: 'Aula' });
    await signIn(owner.email);

    await longPress(getBlockCell(page));
    await expect(getFreeSlots(page)).toHaveCount(14);
    await page.getByRole('button', { name: 'Desfazer' }).click();

    await expect(getBlockCell(page)).toHaveAccessibleName('Bloqueado, Quadra 1, 09:00–11:00, Aula');
  });

  test('the block editor blocks a court for several days', async ({ page, owner, signIn }) => {
    await owner.createFacility();
    await owner.createCourt();
    await signIn(owner.email);

    await getFreeSlot(page, '10:00').click();
    await page.getByRole('button', { name: 'Bloquear este horário' }).click();
    await page.getByRole('button', { name: '7 dias' }).click();
    await page.getByRole('radio', { name: 'Manutenção' }).click();
    await page.getByRole('button', { name: 'Salvar bloqueio' }).click();
    await selectDay(page, '16/01/2027');

    await expect(getBlockCell(page)).toHaveAccessibleName(
      'Bloqueado, Quadra 1, 08:00–22:00, Manutenção',
    );
    await expect(getFreeSlots(page)).toHaveCount(0);
  });
});
