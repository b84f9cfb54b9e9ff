import { getBookingCell, getFreeSlot } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { createPricedArena, getButton, getVisibleText } from '../support/frontDesk';
import { pressDialogButton } from '../support/navigation';
import { toInstant } from '../support/time';

test('cancelling five hours before the start is late and frees the slot', async ({
  page,
  owner,
  signIn,
}) => {
  await owner.createBooking({ ...(await createPricedArena(owner)), start: '12:00', end: '13:00' });
  await signIn(owner.email);
  await getBookingCell(page, 'Ana Lima').click();

  await getButton(page, 'Cancelar reserva').click();
  await expect(page.getByText(/O prazo era de 24 h/)).toBeVisible();
  await page.getByRole('radio', { name: 'Imprevisto' }).click();
  await getButton(page, 'Confirmar cancelamento').click();

  await expect(getVisibleText(page, 'Cancelada')).toBeVisible();
  await expect(getVisibleText(page, 'Cancelamento tardio')).toBeVisible();
  expect((await owner.getSchedule()).bookings).toMatchObject([
    { status: 'cancelled', lateCancel: true, cancelReason: 'Imprevisto' },
  ]);
  await getButton(page, 'Voltar').click();
  await expect(getFreeSlot(page, '12:00')).toBeVisible();
});

test('a cancellation by the facility does not count against the customer', async ({
  page,
  owner,
  signIn,
}) => {
  await owner.createBooking({ ...(await createPricedArena(owner)), start: '12:00', end: '13:00' });
  await signIn(owner.email);
  await getBookingCell(page, 'Ana Lima').click();

  await getButton(page, 'Cancelar reserva').click();
  await page.getByRole('radio', { name: 'O espaço' }).click();
  await page.getByRole('radio', { name: 'Chuva' }).click();
  await getButton(page, 'Confirmar cancelamento').click();

  await expect(getVisibleText(page, 'Pelo espaço · Chuva')).toBeVisible();
  await getButton(page, 'Ver cliente Ana Lima').click();
  await expect(page.getByRole('group', { name: 'Cancelamentos: 0' })).toBeVisible();
});

test('the history says who moved a booking, when, and from what to what', async ({
  page,
  owner,
  signIn,
}) => {
  const arena = await createPricedArena(owner);
  const booking = await owner.createBooking({ ...arena, start: '09:00', end: '10:00' });
  const manager = await owner.addManager();
  await manager.updateBooking(booking, {
    startsAt: toInstant('10:00'),
    endsAt: toInstant('11:00'),
  });
  await signIn(owner.email);

  await getBookingCell(page, 'Ana Lima').click();

  await expect(page.getByText('Horário alterado de 09:00–10:00 para 10:00–11:00')).toBeVisible();
  await expect(page.getByText(/Hoje às 07:0\d · Marcos/)).toBeVisible();
});

test('a pending booking is confirmed, then marked as a no-show', async ({
  page,
  owner,
  signIn,
}) => {
  const arena = await createPricedArena(owner);
  await owner.createBooking({ ...arena, start: '09:00', end: '10:00', status: 'pending' });
  await signIn(owner.email);
  await getBookingCell(page, 'Ana Lima').click();

  await getButton(page, 'Confirmar reserva').click();
  await expect(getVisibleText(page, 'Confirmada')).toBeVisible();
  await getButton(page, 'Marcar falta').click();
  await pressDialogButton(page, 'Marcar falta');

  await expect(page.getByText('Situação alterada de confirmada para falta')).toBeVisible();
});

test('the owner deletes a booking entered by mistake', async ({ page, owner, signIn }) => {
  await owner.createBooking({ ...(await createPricedArena(owner)), start: '09:00', end: '10:00' });
  await signIn(owner.email);
  await getBookingCell(page, 'Ana Lima').click();

  await getButton(page, /^Excluir reserva/).click();
  await pressDialogButton(page, 'Excluir');

  await expect(getFreeSlot(page, '09:00')).toBeVisible();
  expect((await owner.getSchedule()).bookings).toEqual([]);
});
