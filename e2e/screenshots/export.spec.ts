import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const PARTS_URL = /\/export\/parts/;
const LONG_HISTORY = [
  { from: null, to: '2025-11-08', bookingCount: 9_984 },
  { from: '2025-11-09', to: '2026-08-21', bookingCount: 9_971 },
  { from: '2026-08-22', to: null, bookingCount: 5_312 },
];

test.use({ hasDemoData: true });

test('export', async ({ page, context, owner, signIn, server }) => {
  await signIn(owner.email);
  await page.goto('/export');
  const exportButton = page.getByRole('button', { name: 'Exportar planilha' });
  await expect(exportButton).toBeVisible();
  await captureScreen(page, 'export');

  await page.route(PARTS_URL, (route) => route.fulfill({ json: LONG_HISTORY }));
  await page.getByRole('radio', { name: 'Este ano' }).click();
  await expect(page.getByText('Planilha 3')).toBeAttached();
  await captureScreen(page, 'export-long-history');
  await page.unroute(PARTS_URL);

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Mês passado' }).click();
  await expect(page.getByText(/A exportação precisa de conexão/)).toBeAttached();
  await captureScreen(page, 'export-offline');
  await context.setOffline(false);

  await page.getByRole('radio', { name: 'Escolher datas' }).click();
  // The request is never answered, so the export stays on its first step.
  await page.route(`${server.url}/export?*`, () => undefined);
  await exportButton.click();
  await expect(page.getByText('Baixando os dados…')).toBeVisible();
  await captureScreen(page, 'export-progress');
});
