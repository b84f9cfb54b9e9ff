import { getFreeSlot, pickCustomer, saveBooking } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { createSmallArena, createThursdaySeries } from '../support/series';
import { TODAY, toInstant } from '../support/time';

test('a weekly series skips a taken date, and its month is received at once', async ({
  page,
  owner,
  signIn,
}) => {
  const { court } = await createSmallArena(owner);
  const customer = await owner.createCustomer({ name: 'Rui Matos', phone: '(11) 90000-0200' });
  await owner.createBooking({ court, customer, date: '2027-01-20', start: '10:00', end: '11:00' });
  await signIn(owner.email);

  await getFreeSlot(page, '10:00').click();
  await pickCustomer(page, 'Ana Lima');
  await page.getByRole('button', { name: /^Repetir/ }).click();
  await page.getByRole('radio', { name: 'Semanal' }).click();
  await page.getByRole('button', { name: 'Pronto' }).click();
  await saveBooking(page);
  await expect(page.getByText('20/01/2027', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Reservar as datas livres' }).click();
  await expect(page.getByText('Mensalista cadastrado, com 1 data pulada')).toBeVisible();

  await page.getByRole('tab', { name: 'Mais' }).click();
  await page.getByRole('button', { name: /^Mensalistas/ }).click();
  await expect(page.getByText('Falta R$ 200,00')).toBeVisible();
  await page.getByRole('button', { name: 'Receber o mês de Ana Lima' }).click();
  await page.getByRole('button', { name: 'Pix' }).click();

  await expect(page.getByText('Mês pago')).toBeVisible();
});

test('an edit applies to the chosen game and the following ones', async ({
  page,
  owner,
  signIn,
}) => {
  const series = await createThursdaySeries(owner, await createSmallArena(owner));
  await signIn(owner.email);
  await page.goto(`/series/${series.id}`);

  await page.getByRole('button', { name: /21\/01\/2027/ }).click();
  await page.getByRole('button', { name: 'Editar' }).click();
  await page.getByRole('radio', { name: '2h', exact: true }).click();
  await saveBooking(page);
  await page.getByRole('button', { name: /^Esta e as próximas/ }).click();
  await expect(page.getByText('Esta reserva e as próximas foram alteradas')).toBeVisible();

  const { bookings } = await owner.getSchedule(TODAY, '2027-01-31');
  expect(bookings.map((booking) => new Date(booking.endsAt).toISOString())).toEqual([
    toInstant('20:00', '2027-01-14'),
    toInstant('21:00', '2027-01-21'),
    toInstant('21:00', '2027-01-28'),
  ]);
});

test('cancelling a game and the following ones keeps the earlier game', async ({
  page,
  owner,
  signIn,
}) => {
  const series = await createThursdaySeries(owner, await createSmallArena(owner));
  await signIn(owner.email);
  await page.goto(`/series/${series.id}`);

  await page.getByRole('button', { name: /21\/01\/2027/ }).click();
  await page.getByRole('button', { name: 'Cancelar reserva' }).click();
  await page.getByRole('radio', { name: 'Esta e as próximas' }).click();
  await page.getByRole('button', { name: 'Encerrar mensalista' }).click();
  await expect(page.getByText('Horário fixo encerrado')).toBeVisible();

  const { bookings } = await owner.getSchedule(TODAY, '2027-02-28');
  expect(bookings.map((booking) => booking.businessDate)).toEqual(['2027-01-14']);
});

test('the owner reprices a series after the price rules change', async ({
  page,
  owner,
  signIn,
}) => {
  const series = await createThursdaySeries(owner, await createSmallArena(owner));
  await owner.createPriceRule({ pricePerHourCents: 12_000 });
  await signIn(owner.email);
  await page.goto(`/series/${series.id}`);

  await page.getByRole('button', { name: 'Reajustar', exact: true }).click();
  await page.getByRole('button', { name: 'Aplicar o novo preço' }).click();

  await expect(page.getByRole('button', { name: /^Receber o mês · R\$\s360,00/ })).toBeVisible();
});
