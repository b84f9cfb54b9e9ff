import { getFreeSlot, pickCustomer, saveBooking } from '../support/calendar';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createSmallArena, createThursdaySeries } from '../support/series';
import { toInstant } from '../support/time';

test.describe('demo arena', () => {
  test.use({ hasDemoData: true, startTime: toInstant('18:20') });

  test('series list and detail', async ({ page, context, owner, signIn }) => {
    await signIn(owner.email);
    await page.goto('/series');
    await page.getByText('6 mensalistas').waitFor();
    await captureScreen(page, 'series-list');

    await page.getByRole('button', { name: /Veteranos.*quinzenal/ }).click();
    await page.getByText(/por jogo/).waitFor();
    await captureScreen(page, 'series-detail');

    await page.getByRole('button', { name: 'Encerrar mensalista' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'series-detail-actions');

    await page.getByRole('button', { name: 'Voltar' }).last().click();
    await context.setOffline(true);
    await page.getByRole('button', { name: 'Próximo mês' }).click();
    await page.getByRole('button', { name: 'Tentar de novo' }).waitFor();
    await captureScreen(page, 'series-offline');
  });
});

test('creating a series', async ({ page, owner, signIn }) => {
  const arena = await createSmallArena(owner);
  for (const date of ['2027-01-20', '2027-02-03']) {
    await owner.createBooking({ ...arena, date, start: '10:00', end: '11:00' });
  }
  await signIn(owner.email);
  await page.goto('/series');
  await page.getByText('Nenhum mensalista neste mês').waitFor();
  await captureScreen(page, 'series-empty');

  await page.goto('/');
  await getFreeSlot(page, '10:00').click();
  await pickCustomer(page, 'Ana Lima');
  await page.getByRole('button', { name: /^Repetir/ }).click();
  await expect(page.getByRole('button', { name: 'Pronto' })).toBeInViewport();
  await page.getByRole('radio', { name: 'Semanal' }).click();
  await expect(page.getByRole('radio', { name: '8 jogos' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: '8 jogos' }).click();
  await expect(page.getByRole('button', { name: 'Pronto' })).toBeInViewport();
  await captureScreen(page, 'series-repeat');

  await page.getByRole('button', { name: 'Pronto' }).click();
  await saveBooking(page);
  await expect(page.getByRole('button', { name: 'Escolher outro horário' })).toBeInViewport();
  await captureScreen(page, 'series-conflicts');
});

test('changing a series', async ({ page, owner, signIn }) => {
  const { court, customer: otherCustomer } = await createSmallArena(owner);
  const customer = await owner.createCustomer({
    name: 'Associação dos Veteranos de Beach Tennis da Ponta da Praia e Amigos do Canal 7',
  });
  await owner.createBooking({
    court,
    customer: otherCustomer,
    date: '2027-01-21',
    start: '19:00',
    end: '20:00',
  });
  const series = await createThursdaySeries(owner, { court, customer });
  const [game] = (await owner.getSchedule('2027-01-28')).bookings;
  await owner.create(`/bookings/${game?.id}/payments`, { amountCents: 3000, method: 'pix' });
  await owner.createPriceRule({ pricePerHourCents: 12_000 });
  await signIn(owner.email);
  await page.goto(`/series/${series.id}`);
  await page.getByText('Data pulada').waitFor();
  await captureScreen(page, 'series-price-changed');

  await page.getByRole('button', { name: 'Reajustar o preço' }).click();
  await page.getByRole('radio', { name: 'Combinado' }).click();
  await captureScreen(page, 'series-reprice');

  await page.getByRole('button', { name: 'Fechar' }).click();
  await page.getByRole('button', { name: 'Encerrar mensalista' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('28/01');
  await captureScreen(page, 'series-end');

  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancelar' }).click();
  await page.getByRole('button', { name: 'Mudar dia, horário ou quadra' }).click();
  await page.getByRole('radio', { name: '2h', exact: true }).click();
  await saveBooking(page);
  await expect(page.getByRole('button', { name: /^Esta e as próximas/ })).toBeInViewport();
  await captureScreen(page, 'series-scope');
});
