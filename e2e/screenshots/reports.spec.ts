import type { Page, Route } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { toInstant } from '../support/time';

const REPORTS_URL = /\/reports\?from=/;
const SERVER_ERROR = { status: 500, json: { status: 500, code: 'internal_error' } };

test.use({ hasDemoData: true, startTime: toInstant('18:20') });

async function captureReport(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('img', { name: /^Gráfico de faturamento/ })).toBeVisible();
  await captureScreen(page, `reports-${name}`);
}

async function captureSection(page: Page, heading: string, name: string): Promise<void> {
  await page.getByRole('heading', { name: heading }).evaluate((element) => {
    element.parentElement?.parentElement?.parentElement?.scrollIntoView();
  });
  await captureScreen(page, `reports-${name}`);
}

test.beforeEach(async ({ page, owner, signIn }) => {
  await signIn(owner.email);
  await page.getByRole('tab', { name: 'Relatórios' }).click();
});

test('reports with data', async ({ page }) => {
  await captureReport(page, 'week-in-progress');

  await page.getByRole('button', { name: /^Ocupação:/ }).click();
  await expect(page.getByText(/a comparação vai só até este ponto/)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'reports-explanation');
  await page.getByRole('button', { name: 'Fechar' }).click();

  await page.getByRole('button', { name: 'Período anterior' }).click();
  await captureReport(page, 'week');
  await page.getByRole('img', { name: /^Mapa de ocupação/ }).tap();
  await captureSection(page, 'Ocupação por horário', 'heatmap');
  await captureSection(page, 'Horários mais vazios', 'emptiest-hours');
  await captureSection(page, 'Por esporte', 'sports');
  await captureSection(page, 'Dinheiro recebido', 'payments');

  await page.getByRole('tab', { name: 'Dia' }).click();
  await captureReport(page, 'day');
  await page.getByRole('tab', { name: 'Mês' }).click();
  await captureReport(page, 'month');

  await page.getByRole('tab', { name: 'Período' }).click();
  await page.getByRole('button', { name: 'Quadras: todas' }).click();
  await page.getByRole('radio', { name: 'Society' }).click();
  await expect(page.getByText('Filtrar por quadra')).toBeHidden();
  await captureReport(page, 'custom-period');
});

test('reports without data', async ({ page, context }) => {
  const previousButton = page.getByRole('button', { name: 'Período anterior' });
  await page.getByRole('tab', { name: 'Mês' }).click();
  await previousButton.click();
  await previousButton.click();
  await expect(page.getByText('Período sem reservas')).toBeVisible();
  await captureScreen(page, 'reports-empty');

  const heldRoute = new Promise<Route>((resolve) => void page.route(REPORTS_URL, resolve));
  await previousButton.click();
  await captureScreen(page, 'reports-loading');
  await page.route(REPORTS_URL, (route) => route.fulfill(SERVER_ERROR));
  await (await heldRoute).fulfill(SERVER_ERROR);
  await expect(page.getByText('Não deu para carregar o relatório')).toBeVisible();
  await captureScreen(page, 'reports-error');

  await page.unroute(REPORTS_URL);
  await context.setOffline(true);
  await previousButton.click();
  await expect(page.getByText(/precisam de conexão com a internet/)).toBeVisible();
  await captureScreen(page, 'reports-offline');
});
