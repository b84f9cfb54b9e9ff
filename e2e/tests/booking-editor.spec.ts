import type { Page } from '@playwright/test';

import type { ApiUser } from '../support/apiUser';
import {
  bookSlot,
  getBookingCell,
  getFreeSlot,
  pickCustomer,
  saveBooking,
} from '../support/calendar';
import { expect, test } from '../support/fixtures';

async function createArena(owner: ApiUser, facilityFields = {}) {
  await owner.createFacility(facilityFields);
  return { court: await owner.createCourt(), customer: await owner.createCustomer() };
}

async function openEditForm(page: Page, customerName: string) {
  await getBookingCell(page, customerName).click();
  await page.getByRole('button', { name: 'Editar' }).click();
}

async function pickTime(page: Page, time: string) {
  await page.getByRole('button', { name: /^Data e horário/ }).click();
  await page.getByRole('radio', { name: time }).click();
}

test('a known customer is booked in three taps', async ({ page, owner, signIn }) => {
  await createArena(owner);
  await owner.createPriceRule();
  await signIn(owner.email);

  await getFreeSlot(page, '10:00').tap();
  await page.getByRole('button', { name: 'Ana Lima' }).tap();
  await page.getByRole('button', { name: 'Salvar reserva' }).tap();

  await expect(getBookingCell(page, 'Ana Lima')).toHaveAccessibleName(
    'Ana Lima, Quadra 1, 10:00–11:00, Pendente',
  );
  expect((await owner.getSchedule()).bookings).toMatchObject([{ priceCents: 10_000 }]);
});

test('ninety minutes at R$ 120 an hour cost R$ 180,00', async ({ page, owner, signIn }) => {
  await createArena(owner, { slotMinutes: 30 });
  await owner.createPriceRule({ pricePerHourCents: 12_000 });
  await signIn(owner.email);

  await getFreeSlot(page, '19:00').click();
  await pickCustomer(page, 'Ana Lima');
  await page.getByRole('radio', { name: '1h30' }).click();

  await expect(page.getByText('R$ 180,00')).toBeVisible();
  await saveBooking(page);
  await expect(page.getByText('Reserva salva')).toBeVisible();
  expect((await owner.getSchedule()).bookings).toMatchObject([{ priceCents: 18_000 }]);
});

test('a rule for the court and sport wins over a generic rule', async ({ page, owner, signIn }) => {
  const { court } = await createArena(owner);
  await owner.createPriceRule({
    courtId: court.id,
    sport: 'beach_tennis',
    pricePerHourCents: 15_000,
  });
  await owner.createPriceRule({ pricePerHourCents: 10_000 });
  await signIn(owner.email);

  await getFreeSlot(page, '19:00').click();
  await pickCustomer(page, 'Ana Lima');

  await expect(page.getByText('R$ 150,00', { exact: true })).toBeVisible();
  await saveBooking(page);
  await expect(page.getByText('Reserva salva')).toBeVisible();
  expect((await owner.getSchedule()).bookings).toMatchObject([{ priceCents: 15_000 }]);
});

test('a customer with two late cancellations has a warning badge', async ({
  page,
  owner,
  signIn,
}) => {
  const arena = await createArena(owner);
  await owner.createPriceRule();
  for (const [start, end] of [
    ['12:00', '13:00'],
    ['14:00', '15:00'],
  ] as const) {
    const booking = await owner.createBooking({ ...arena, start, end });
    await owner.updateBooking(booking, { status: 'cancelled', cancelReason: 'Imprevisto' });
  }
  await signIn(owner.email);

  await getFreeSlot(page, '19:00').click();
  await pickCustomer(page, 'Ana Lima');

  await expect(page.getByText(/faltas ou cancelamentos tardios em 90 dias/)).toBeVisible();
});

test('a new customer is added and booked at a manual price when no rule exists', async ({
  page,
  owner,
  signIn,
}) => {
  await owner.createFacility();
  await owner.createCourt();
  await signIn(owner.email);

  await getFreeSlot(page, '10:00').click();
  await page.getByRole('textbox', { name: 'Nome' }).fill('João Conceição');
  await page.getByRole('textbox', { name: /telefone|celular/i }).fill('011987654321');
  await page.getByRole('button', { name: 'Adicionar cliente' }).click();
  await page.getByRole('textbox', { name: 'Valor da reserva' }).fill('87,5');
  await saveBooking(page);

  await expect(page.getByText('Reserva salva')).toBeVisible();
  await expect(getBookingCell(page, 'João Conceição')).toBeVisible();
  expect((await owner.getSchedule()).bookings).toMatchObject([{ priceCents: 8750 }]);
});

test('moving a booking recalculates its price and frees its old slot', async ({
  page,
  owner,
  signIn,
}) => {
  const arena = await createArena(owner);
  await owner.createPriceRule();
  await owner.createPriceRule({ start: '18:00', end: '22:00', pricePerHourCents: 14_000 });
  await owner.createBooking({ ...arena, start: '10:00', end: '11:00' });
  await signIn(owner.email);

  await openEditForm(page, 'Ana Lima');
  await pickTime(page, '20:00');
  await saveBooking(page);
  await expect(page.getByText('Reserva salva')).toBeVisible();
  await page.getByRole('button', { name: 'Voltar' }).click();

  await expect(getBookingCell(page, 'Ana Lima')).toHaveAccessibleName(/20:00–21:00/);
  await expect(getFreeSlot(page, '10:00')).toBeVisible();
  expect((await owner.getSchedule()).bookings).toMatchObject([{ priceCents: 14_000 }]);
});

test('a stale edit shows what changed and keeps the input', async ({ page, owner, signIn }) => {
  const arena = await createArena(owner);
  await owner.createPriceRule();
  const booking = await owner.createBooking({
    ...arena,
    start: '10:00',
    end: '11:00',
    status: 'pending',
  });
  await signIn(owner.email);
  await openEditForm(page, 'Ana Lima');
  await page.getByRole('textbox', { name: 'Observação' }).fill('Levar raquetes');
  await owner.updateBooking(booking, { status: 'confirmed' });

  await saveBooking(page);

  await expect(page.getByText('Situação: de Pendente para Confirmada')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Observação' })).toHaveValue('Levar raquetes');
  await saveBooking(page);
  await expect(page.getByText('Reserva salva')).toBeVisible();
  expect((await owner.getSchedule()).bookings).toMatchObject([
    { status: 'confirmed', note: 'Levar raquetes' },
  ]);
});

test('an offline booking that lost its slot opens for rescheduling', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  const { court } = await createArena(owner);
  await owner.createPriceRule();
  const otherCustomer = await owner.createCustomer({ name: 'Rui Matos', phone: '11900000150' });
  await signIn(owner.email);
  await expect(getFreeSlot(page, '19:00')).toBeVisible();
  await context.setOffline(true);
  await bookSlot(page, '19:00', 'Ana Lima');
  await expect(getBookingCell(page, 'Ana Lima')).toHaveAccessibleName(/Aguardando envio/);
  await owner.createBooking({ court, customer: otherCustomer, start: '19:00', end: '20:00' });

  await context.setOffline(false);

  await expect(page.getByText('Esse horário acabou de ser reservado')).toBeVisible();
  await page.getByRole('button', { name: '20:00 · Quadra 1' }).click();
  await saveBooking(page);
  await expect(getBookingCell(page, 'Ana Lima')).toHaveAccessibleName(
    'Ana Lima, Quadra 1, 20:00–21:00, Pendente',
  );
  expect((await owner.getSchedule()).bookings).toHaveLength(2);
});

test('a booking moves to another month and court through the time sheet', async ({
  page,
  owner,
  signIn,
}) => {
  const arena = await createArena(owner);
  const otherCourt = await owner.createCourt({ name: 'Society', sports: ['soccer'] });
  await owner.createPriceRule();
  await owner.createBooking({ ...arena, start: '10:00', end: '11:00' });
  await signIn(owner.email);
  await openEditForm(page, 'Ana Lima');

  await page.getByRole('button', { name: /^Data e horário/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Escolher data/ })
    .click();
  await page.getByRole('button', { name: 'Próximo mês' }).click();
  await page.getByRole('button', { name: '26/02/2027' }).click();
  await page.getByRole('radio', { name: 'Society' }).click();
  await page.getByRole('radio', { name: '09:00' }).click();
  await saveBooking(page);

  await expect(page.getByText('Reserva salva')).toBeVisible();
  expect((await owner.getSchedule('2027-02-26')).bookings).toMatchObject([
    { courtId: otherCourt.id, sport: 'soccer' },
  ]);
});

test('closing the editor with a half-typed customer asks before discarding', async ({
  page,
  owner,
  signIn,
}) => {
  await createArena(owner);
  await signIn(owner.email);
  await getFreeSlot(page, '10:00').click();
  await page.getByRole('button', { name: 'Novo cliente' }).click();
  await page.getByRole('textbox', { name: 'Nome' }).fill('João');

  await page.getByRole('button', { name: 'Fechar' }).click();
  await page.getByRole('button', { name: 'Continuar editando' }).click();

  await expect(page.getByRole('textbox', { name: 'Nome' })).toHaveValue('João');
});

test('closing the editor with a chosen customer asks before discarding', async ({
  page,
  owner,
  signIn,
}) => {
  await createArena(owner);
  await signIn(owner.email);
  await getFreeSlot(page, '10:00').click();
  await pickCustomer(page, 'Ana Lima');

  await page.getByRole('button', { name: 'Fechar' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Descartar' }).click();

  await expect(page.getByRole('button', { name: 'Salvar reserva' })).toBeHidden();
  await expect(getFreeSlot(page, '10:00')).toBeVisible();
});
