import type { Page } from '@playwright/test';

import type { ApiUser } from '../support/apiUser';
import { captureScreen } from '../support/captureScreen';
import { DEMO_OWNER_EMAIL, test } from '../support/fixtures';
import { getButton, getVisibleText, openCustomer, openTasks } from '../support/frontDesk';
import { openMoreItem, pressDialogButton } from '../support/navigation';
import { toInstant, TOMORROW } from '../support/time';

const LONG_NAME = 'Associação Recreativa dos Amigos do Beach Tennis de São Sebastião e Ilhabela';
const LONG_COURT_NAME = 'Quadra coberta de areia do fundo (nova)';

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, name);
}

/** Returns bookings of a flagged customer with a long name, as of the morning of the test day. */
async function createLongNameArena(owner: ApiUser) {
  await owner.createFacility();
  const court = await owner.createCourt({ name: LONG_COURT_NAME });
  await owner.createPriceRule({ pricePerHourCents: 125_000 });
  const customer = await owner.createCustomer({
    name: LONG_NAME,
    email: 'secretaria.associacao.recreativa@example.com',
    preferredSports: ['beach_tennis', 'footvolley'],
    preferredTimes: 'Terças e quintas, depois das 19h',
    notes: 'Pede nota fiscal no fim do mês e costuma trazer a própria rede.',
  });
  const book = (start: string, end: string, fields = {}) =>
    owner.createBooking({ court, customer, start, end, ...fields });

  await owner.updateBooking(await book('08:00', '09:00'), { status: 'completed' });
  await owner.updateBooking(await book('09:00', '10:00'), { status: 'no_show' });
  const cancelled = await book('10:00', '11:00');
  await owner.updateBooking(cancelled, { status: 'cancelled', cancelReason: 'Faltou gente' });
  const ended = await book('11:00', '12:00', { note: 'Vai precisar de duas raquetes.' });
  await owner.create(`/bookings/${ended.id}/payments`, { amountCents: 25_000, method: 'cash' });
  await book('08:00', '09:00', { date: TOMORROW, status: 'pending' });
  return { cancelled, ended };
}

test.describe('demo arena', () => {
  test.use({ hasDemoData: true, startTime: toInstant('18:20') });
  test.beforeEach(({ signIn }) => signIn(DEMO_OWNER_EMAIL));

  test('tasks and a pending booking', async ({ page }) => {
    await openTasks(page, 'Concluir');
    await captureWithText(page, 'Faltou', 'tasks-complete');
    await openTasks(page, 'Receber');
    await captureWithText(page, 'Cobrar', 'tasks-collect');
    await openTasks(page, 'Confirmar');
    await captureWithText(page, 'Mensagem', 'tasks-confirm');
    await getButton(page, /R\$/).first().click();
    await captureWithText(page, /^Reserva criada/, 'booking-pending');
    await getButton(page, /^Enviar mensagem/).click();
    await captureWithText(page, 'Mensagem pronta', 'booking-message');
  });

  test('customers and prices', async ({ page }) => {
    await openMoreItem(page, 'Preços');
    await captureWithText(page, 'Qualquer esporte', 'prices-list');
    await getButton(page, /por hora$/)
      .first()
      .click();
    await captureWithText(page, 'Editar preço', 'prices-editor');
    await getButton(page, 'Fechar').click();
    await getButton(page, 'Voltar').click();
    await page.getByRole('tab', { name: 'Clientes' }).click();
    await captureWithText(page, /\d+ clientes/, 'customers-list');
    await page.getByRole('searchbox').fill('Xisto');
    await captureWithText(page, 'Nenhum cliente encontrado', 'customers-no-results');
    await getButton(page, 'Cadastrar agora').click();
    await page.getByRole('textbox', { name: 'Telefone' }).fill('98765-4321');
    await getButton(page, 'Salvar cliente').click();
    await captureWithText(page, /Falta o DDD/, 'customers-editor-error');
    await getButton(page, 'Fechar').click();
    await pressDialogButton(page, 'Descartar');
    await openCustomer(page, 'Lima');
    await captureWithText(page, /^(Concluída|Confirmada)$/, 'customers-detail');
  });
});

test('long names', async ({ page, context, owner, signIn, setTime }) => {
  const { cancelled, ended } = await createLongNameArena(owner);
  await setTime(toInstant('18:20'));
  await signIn(owner.email);
  await openTasks(page, 'Confirmar');
  await captureWithText(page, 'Mensagem', 'tasks-long-names');
  await page.getByRole('tab', { name: 'Clientes' }).click();
  await captureWithText(page, '1 cliente', 'customers-list-long-names');
  await openCustomer(page, 'Associação');
  await captureWithText(page, /a receber/, 'customers-detail-long-names');
  await getButton(page, 'Mais opções').click();
  await getButton(page, 'Excluir cliente').click();
  await captureWithText(page, /reserva futura/, 'customers-deletion');

  await page.goto(`/bookings/${cancelled.id}`);
  await captureWithText(page, /^Reserva criada/, 'booking-cancelled');
  await page.goto(`/bookings/${ended.id}`);
  await captureWithText(page, /^Reserva criada/, 'booking-ended');
  await getButton(page, 'Receber parte').click();
  await page.getByRole('radio', { name: /^Metade/ }).click();
  await captureScreen(page, 'booking-payment');
  await getButton(page, 'Fechar').click();
  await pressDialogButton(page, 'Descartar');
  await getButton(page, 'Cancelar reserva').click();
  await captureWithText(page, 'Quem cancelou', 'booking-cancel');
  await context.setOffline(true);
  await getButton(page, 'Fechar').click();
  await captureWithText(page, 'Sem conexão.', 'booking-offline');
});

test('empty, loading, error and offline states', async ({
  page,
  context,
  owner,
  server,
  signIn,
}) => {
  await owner.createFacility();
  await owner.createCourt();
  await signIn(owner.email);
  await page.getByRole('tab', { name: 'Clientes' }).click();
  await captureWithText(page, 'Cadastre seu primeiro cliente', 'customers-empty');

  const tasksUrl = `${server.url}/booking-tasks*`;
  await page.route(tasksUrl, () => {});
  await openTasks(page, 'Confirmar');
  await captureScreen(page, 'tasks-loading');
  await page.route(tasksUrl, (route) =>
    route.fulfill({ status: 500, json: { status: 500, code: 'internal_error' } }),
  );
  await page.reload();
  await captureWithText(page, 'Não deu para carregar', 'tasks-error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(page, 'Tentar de novo').click();
  await captureWithText(page, 'Tudo confirmado', 'tasks-empty');

  await page.getByRole('tab', { name: 'Mais' }).click();
  await context.setOffline(true);
  await openMoreItem(page, 'Preços');
  await captureWithText(page, 'Sem conexão', 'prices-offline');
  await context.setOffline(false);
  await captureWithText(page, 'Defina o preço da hora', 'prices-empty');
  await owner.createPriceRule({ weekdays: [1, 2, 3, 4, 5], start: '08:00', end: '18:00' });
  await captureWithText(page, 'Há horários sem preço', 'prices-gaps');
});
