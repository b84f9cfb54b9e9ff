import { getBlockCell, getFreeSlot } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { createSmallArena } from '../support/series';
import { toInstant } from '../support/time';

test.use({ startTime: toInstant('18:20') });

test('rain cancels the evening in one step and gives each customer a message', async ({
  page,
  owner,
  signIn,
}) => {
  const { court, customer } = await createSmallArena(owner);
  const rui = await owner.createCustomer({ name: 'Rui Matos', phone: '(11) 90000-0200' });
  const booking = await owner.createBooking({ court, customer, start: '19:00', end: '20:00' });
  await owner.create(`/bookings/${booking.id}/payments`, { amountCents: 3000, method: 'pix' });
  await owner.createBooking({ court, customer: rui, start: '21:00', end: '22:00' });
  await signIn(owner.email);

  await page.getByRole('tab', { name: 'Mais' }).click();
  await page.getByRole('button', { name: /^Chuva/ }).click();
  await page.getByRole('button', { name: 'Fechar quadras' }).click();
  await page.getByRole('button', { name: 'Fechar e cancelar 2 reservas' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Fechar quadras' }).click();
  await page.getByRole('button', { name: 'Avisar Ana Lima pelo WhatsApp' }).click();

  await expect(page.getByText('Clientes avisados: 1 de 2')).toBeVisible();
  const url = new URL(await page.evaluate<string>('quadrarioDev.openedUrls[0]'));
  expect(url.pathname).toBe('/5511900000113');
  expect(url.searchParams.get('text')).toContain(
    'Quarta, 13/01/2027 · 19:00–20:00 · Quadra 1\n\nMotivo: Chuva.\nVamos devolver o valor já pago: R$ 30,00.',
  );
});

test('lifting a closure frees its slots on the calendar', async ({ page, owner, signIn }) => {
  const { court } = await createSmallArena(owner);
  const closure = await owner.create<{ id: string }>('/court-closures', {
    courtIds: [court.id],
    startsAt: toInstant('18:00'),
    endsAt: toInstant('22:00'),
    reason: 'Chuva',
  });
  await signIn(owner.email);
  await expect(getBlockCell(page)).toBeVisible();
  await page.goto(`/closures/${closure.id}`);

  await page.getByRole('button', { name: 'Reabrir quadras' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Reabrir' }).click();
  await expect(page.getByText('Reaberto', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Voltar' }).click();

  await expect(getFreeSlot(page, '20:00')).toBeVisible();
});
