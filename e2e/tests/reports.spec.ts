import type { Locator, Page } from '@playwright/test';

import { buildOpeningHours, type ApiUser } from '../support/apiUser';
import { expect, test } from '../support/fixtures';
import { toInstant } from '../support/time';

const WEEK_DATES = [11, 12, 13, 14, 15, 16, 17].map((day) => `2027-01-${day}`);

test.use({ startTime: toInstant('07:00', WEEK_DATES[0]) });

/** One court open 10 hours a day, with two hours booked each day, one of them completed. */
async function createBookedWeek(owner: ApiUser): Promise<void> {
  await owner.createFacility({ openingHours: buildOpeningHours('10:00', '20:00') });
  const court = await owner.createCourt();
  const customer = await owner.createCustomer();
  await owner.createPriceRule({ pricePerHourCents: 10_000 });
  for (const date of WEEK_DATES) {
    const game = await owner.createBooking({ court, customer, date, start: '18:00', end: '19:00' });
    await owner.updateBooking(game, { status: 'completed' });
    await owner.createBooking({ court, customer, date, start: '19:00', end: '20:00' });
  }
}

async function openReports(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Relatórios' }).click();
}

/** Taps `chart` at the given shares of its width and height. */
async function tapChart(chart: Locator, widthShare: number, heightShare: number): Promise<void> {
  const box = await chart.boundingBox();
  if (!box) throw new Error('the chart has no bounding box');
  await chart.tap({ position: { x: box.width * widthShare, y: box.height * heightShare } });
}

test.beforeEach(async ({ owner, signIn, setTime }) => {
  await createBookedWeek(owner);
  await setTime(toInstant('21:00', WEEK_DATES[6]));
  await signIn(owner.email);
});

test('a week with 14 of 70 hours booked and 7 completed shows 20,0% and R$ 700,00', async ({
  page,
}) => {
  await openReports(page);

  await expect(page.getByRole('button', { name: /^Ocupação: 20,0%/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Faturamento' })).toContainText('R$ 700,00');
});

test('tapping a chart shows the exact value', async ({ page }) => {
  await openReports(page);

  await tapChart(page.getByRole('img', { name: /^Gráfico de faturamento/ }), 0.5, 0.5);
  await tapChart(page.getByRole('img', { name: /^Mapa de ocupação/ }), 0.98, 0.7);

  await expect(page.getByText('Quinta, 14/01/2027 · ocupação 20%')).toBeVisible();
  await expect(page.getByText('Sábado, 19:00')).toBeVisible();
});

test('revenue of unmarked games enters the report once they are completed', async ({ page }) => {
  await openReports(page);
  await expect(page.getByText('R$ 700,00 fora do faturamento')).toBeVisible();

  await page.getByRole('button', { name: 'Resolver' }).click();
  await page
    .getByRole('button', { name: /^Concluir e receber/ })
    .first()
    .click();
  await openReports(page);

  await expect(page.getByRole('group', { name: 'Faturamento' })).toContainText('R$ 800,00');
  await expect(page.getByText('R$ 600,00 fora do faturamento')).toBeVisible();
});

test('an empty hour opens a price rule for that hour', async ({ page }) => {
  await openReports(page);

  await page.getByRole('button', { name: 'Criar preço para Domingo, 11:00' }).click();

  await expect(page.getByRole('checkbox', { name: 'Domingo' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Segunda' })).not.toBeChecked();
  await expect(page.getByRole('button', { name: /: 11:00$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /: 12:00$/ })).toBeVisible();
});
