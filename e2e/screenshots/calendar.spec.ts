import { buildOpeningHours } from '../support/apiUser';
import {
  bookSlot,
  getBlockCell,
  getBookingCell,
  getFreeSlot,
  getFreeSlots,
  pickCustomer,
  saveBooking,
  selectDay,
} from '../support/calendar';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { toInstant } from '../support/time';

const LONG_NAME =
  'Maria Auxiliadora da Conceição Albuquerque de Vasconcelos e Figueiredo Nascimento';

test.use({ startTime: toInstant('18:20') });

test.describe('demo arena', () => {
  test.use({ hasDemoData: true });

  test('calendar and a new booking', async ({ page, owner, signIn }) => {
    await signIn(owner.email);
    await expect(page.getByTestId('current-time-line')).toBeInViewport();
    await captureScreen(page, 'calendar-today');

    await page.getByRole('button', { name: /^Resumo do dia/ }).click();
    await expect(page.getByText('Legenda')).toBeInViewport();
    await captureScreen(page, 'calendar-summary');
    await page.getByRole('button', { name: 'Fechar' }).click();

    await selectDay(page, '11/01/2027');
    await captureScreen(page, 'calendar-past-day');
    await page.getByRole('button', { name: /Escolher data/ }).click();
    await expect(page.getByText('Janeiro de 2027')).toBeInViewport();
    await captureScreen(page, 'calendar-month-sheet');
    await page.getByRole('button', { name: 'Quinta, 14/01/2027', exact: true }).click();

    await getFreeSlots(page).last().click();
    await expect(page.getByText('Sugestões')).toBeVisible();
    await captureScreen(page, 'booking-editor-customers');
    await page.getByPlaceholder('Buscar por nome ou telefone').fill('Zuleica');
    await captureScreen(page, 'booking-editor-no-results');
    await page.getByPlaceholder('Buscar por nome ou telefone').fill('Caio Nunes');
    await pickCustomer(page, 'Caio Nunes');
    await captureScreen(page, 'booking-editor-form');
    await page.getByRole('button', { name: 'Alterar valor' }).click();
    await captureScreen(page, 'booking-editor-override');
    await page.getByRole('button', { name: /^Quadra:/ }).click();
    await expect(page.getByRole('radio', { name: 'Areia 1' })).toBeInViewport();
    await captureScreen(page, 'booking-editor-court-sheet');
    await page.getByRole('radio', { name: /^Society/ }).click();

    await page.getByRole('button', { name: /^Data e horário/ }).click();
    await expect(page.getByText(/^Horários livres para/)).toBeInViewport();
    await captureScreen(page, 'booking-editor-time-sheet');
  });
});

test('one court, from empty to a rejected offline booking', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  await owner.createFacility({ openingHours: buildOpeningHours('08:00', '23:00').slice(1) });
  await signIn(owner.email);
  await expect(page.getByText('Cadastre sua primeira quadra')).toBeVisible();
  await captureScreen(page, 'calendar-no-courts');

  const court = await owner.createCourt();
  await getFreeSlot(page, '19:00').click();
  await captureScreen(page, 'booking-editor-quick-add');
  await page.getByRole('textbox', { name: 'Nome' }).fill('Ana Lima');
  await page.getByRole('textbox', { name: /telefone|celular/i }).fill('11900000113');
  await page.getByRole('button', { name: 'Adicionar cliente' }).click();
  await saveBooking(page);
  await captureScreen(page, 'booking-editor-manual-price');
  await page.getByRole('textbox', { name: 'Valor da reserva' }).fill('120');
  await saveBooking(page);
  await expect(page.getByText('Reserva salva')).toBeVisible();
  await captureScreen(page, 'calendar-one-court');

  await owner.createPriceRule();
  const customer = await owner.createCustomer({ name: 'Bia Souza', phone: '11900000128' });
  await selectDay(page, '17/01/2027');
  await captureScreen(page, 'calendar-closed-day');
  await selectDay(page, '13/01/2027');

  await context.setOffline(true);
  await bookSlot(page, '20:00', 'Ana Lima');
  await expect(page.getByText(/^Reserva na fila/)).toBeVisible();
  await captureScreen(page, 'calendar-offline');
  await page.getByRole('button', { name: /Escolher data/ }).click();
  await page.getByRole('button', { name: 'Mês anterior' }).click();
  await page.getByRole('button', { name: '01/12/2026' }).click();
  await expect(page.getByText('Este dia não está no aparelho')).toBeVisible();
  await expect(page.getByText('Dezembro de 2026')).toBeHidden();
  await captureScreen(page, 'calendar-not-cached');
  await page.getByRole('button', { name: 'Hoje', exact: true }).click();

  await owner.createBooking({ court, customer, start: '20:00', end: '21:00' });
  await context.setOffline(false);
  await expect(page.getByText('Esse horário acabou de ser reservado')).toBeVisible();
  await captureScreen(page, 'booking-editor-rejected');
  await page.getByRole('button', { name: 'Fechar' }).click();
  await expect(getBookingCell(page, 'Bia Souza')).toBeVisible();
  await captureScreen(page, 'calendar-rejected');
});

test('twelve courts with long names', async ({ page, owner, signIn }) => {
  await owner.createFacility({
    name: 'Complexo Esportivo e Recreativo Vale do Paranapanema',
    slotMinutes: 30,
    openingHours: buildOpeningHours('16:00', '02:00'),
  });
  const court = await owner.createCourt({
    name: 'Quadra Coberta Central do Pavilhão Norte',
    sports: ['beach_volleyball', 'footvolley', 'beach_tennis'],
  });
  const courts = [];
  for (let number = 2; number <= 12; number++) {
    courts.push(await owner.createCourt({ name: `Quadra ${number}` }));
  }
  await owner.createPriceRule();
  await owner.createPriceRule({ start: '20:00', end: '02:00', pricePerHourCents: 125_000 });
  const customer = await owner.createCustomer({ name: LONG_NAME.slice(0, 80) });
  const booking = await owner.createBooking({ court, customer, start: '19:00', end: '20:30' });
  await owner.createBooking({ court: courts[0]!, customer, start: '18:30', end: '19:00' });
  await owner.createBooking({ court: courts[0]!, customer, start: '19:00', end: '20:00' });
  await owner.create('/blocks', {
    courtId: courts[1]!.id,
    startsAt: toInstant('18:00'),
    endsAt: toInstant('20:00'),
    reason: 'Troca da areia e manutenção dos refletores',
  });
  await signIn(owner.email);
  await expect(getBlockCell(page)).toBeVisible();
  await captureScreen(page, 'calendar-twelve-courts');

  await getBlockCell(page).click();
  await captureScreen(page, 'block-editor');
  await page.getByRole('button', { name: 'Fechar', exact: true }).click();

  await getBookingCell(page, customer.name).first().click();
  await page.getByRole('button', { name: 'Editar' }).click();
  await page.getByRole('textbox', { name: 'Observação' }).fill('Vai precisar de duas raquetes.');
  await captureScreen(page, 'booking-editor-long-names');
  await owner.updateBooking(booking, { priceCents: 50_000 });
  await saveBooking(page);
  await expect(page.getByText('Esta reserva mudou enquanto você editava')).toBeVisible();
  await page.getByRole('radio', { name: '2h', exact: true }).click();
  await captureScreen(page, 'booking-editor-stale');
});
