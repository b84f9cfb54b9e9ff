import { expect, test } from '../support/fixtures';
import { createPricedArena, getButton, openTasks } from '../support/frontDesk';
import { pressDialogButton } from '../support/navigation';
import { toInstant } from '../support/time';

test('bookings to confirm are listed soonest first and leave once confirmed', async ({
  page,
  owner,
  signIn,
}) => {
  const arena = await createPricedArena(owner);
  await owner.createBooking({ ...arena, start: '20:00', end: '21:00', status: 'pending' });
  await owner.createBooking({ ...arena, start: '09:00', end: '10:00', status: 'pending' });
  await signIn(owner.email);
  await openTasks(page, 'Confirmar · 2');

  await getButton(page, 'Confirmar').first().click();

  await expect(page.getByRole('tab', { name: 'Confirmar · 1' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Ana Lima/ })).toHaveText(/20:00–21:00/);
});

test('one tap completes a game and receives it by the chosen method', async ({
  page,
  owner,
  signIn,
  setTime,
}) => {
  const booking = await owner.createBooking({
    ...(await createPricedArena(owner)),
    start: '08:00',
    end: '09:00',
  });
  await setTime(toInstant('09:00'));
  await signIn(owner.email);
  await openTasks(page, 'Concluir · 1');
  await getButton(page, 'Receber em: Pix').click();
  await page.getByRole('radio', { name: 'Cartão' }).click();

  await getButton(page, 'Concluir e receber').click();

  await expect(page.getByText('Nenhum jogo para concluir')).toBeVisible();
  expect(await owner.send('GET', `/bookings/${booking.id}`)).toMatchObject({
    status: 'completed',
    payments: [{ amountCents: 10_000, method: 'card' }],
  });
});

test('completing a whole day moves its unpaid games to the collect list', async ({
  page,
  owner,
  signIn,
  setTime,
}) => {
  const arena = await createPricedArena(owner);
  const paidBooking = await owner.createBooking({ ...arena, start: '08:00', end: '09:00' });
  await owner.updateBooking(paidBooking, { paid: true });
  await owner.createBooking({ ...arena, start: '09:00', end: '10:00' });
  await setTime(toInstant('12:00'));
  await signIn(owner.email);
  await openTasks(page, 'Concluir · 2');

  await getButton(page, 'Concluir todas').click();
  await pressDialogButton(page, 'Sim, concluir');

  await expect(page.getByText('2 reservas concluídas')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Receber · 1' })).toBeVisible();
});

test('a balance from months ago is still collected', async ({ page, owner, signIn, setTime }) => {
  const booking = await owner.createBooking({
    ...(await createPricedArena(owner)),
    start: '08:00',
    end: '09:00',
  });
  await owner.updateBooking(booking, { status: 'completed' });
  await owner.create(`/bookings/${booking.id}/payments`, { amountCents: 4000, method: 'cash' });
  await setTime(toInstant('10:00', '2027-06-01'));
  await signIn(owner.email);
  await openTasks(page, 'Receber · 1');
  await expect(page.getByRole('group', { name: /^Ana Lima/ })).toContainText('R$ 60,00');

  await getButton(page, 'Receber').click();

  await expect(page.getByText('Ninguém devendo')).toBeVisible();
});

test('the tasks are still listed after a restart while the server is unreachable', async ({
  context,
  page,
  owner,
  server,
  signIn,
}) => {
  const readStoredCache = () => page.evaluate(() => localStorage.getItem('quadrario.data.cache.0'));
  const arena = await createPricedArena(owner);
  await owner.createBooking({ ...arena, start: '20:00', end: '21:00', status: 'pending' });
  await signIn(owner.email);
  await openTasks(page, 'Confirmar · 1');
  // Any change makes the app write its cache again, now with the tasks in it.
  const previousCache = await readStoredCache();
  await owner.createBooking({ ...arena, start: '09:00', end: '10:00', status: 'confirmed' });
  await expect.poll(readStoredCache, { timeout: 15_000 }).not.toBe(previousCache);
  await context.route(`${server.url}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByRole('group', { name: /^Ana Lima/ })).toHaveText(/20:00–21:00/);
});
