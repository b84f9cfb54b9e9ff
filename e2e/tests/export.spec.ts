import type { Locator } from '@playwright/test';
import { Workbook, type CellValue } from 'exceljs';

import { expect, test } from '../support/fixtures';

/** Presses `button` and reads the shared file, which the browser preview downloads. */
async function exportWorkbook(button: Locator): Promise<Workbook> {
  const download = button.page().waitForEvent('download');
  await button.click();
  return new Workbook().xlsx.readFile(await (await download).path());
}

/** Returns the sheet's data rows, keyed by header. */
function readRows(workbook: Workbook, sheetName: string): Record<string, CellValue>[] {
  const [headers = [], ...rows] = workbook
    .getWorksheet(sheetName)!
    .getSheetValues()
    .slice(1) as CellValue[][];
  return rows.map((row) =>
    Object.fromEntries(headers.flatMap((header, index) => [[header, row[index]]])),
  );
}

test.beforeEach(async ({ owner, signIn }) => {
  await owner.createFacility({ slotMinutes: 30 });
  const court = await owner.createCourt();
  await owner.createPriceRule({ pricePerHourCents: 9_999 });
  const customer = await owner.createCustomer({ name: '=Ana Lima' });
  const otherCustomer = await owner.createCustomer({ name: 'Rui Matos' });
  const booking = await owner.createBooking({ court, customer, start: '20:30', end: '22:00' });
  await owner.create(`/bookings/${booking.id}/payments`, { amountCents: 5_050, method: 'cash' });
  await owner.createBooking({
    court,
    customer: otherCustomer,
    date: '2027-02-01',
    start: '08:00',
    end: '09:00',
  });
  await signIn(owner.email);
});

test("a period's workbook has the facility's local times and exact amounts", async ({ page }) => {
  await page.goto('/export');
  await expect(page.getByText('2 reservas')).toBeVisible();
  await page.getByRole('radio', { name: 'Este mês' }).click();
  await expect(page.getByText('1 reserva', { exact: true })).toBeVisible();

  const workbook = await exportWorkbook(page.getByRole('button', { name: 'Exportar planilha' }));

  // ExcelJS returns a cell's wall-clock time as a UTC date.
  expect(readRows(workbook, 'Reservas')).toMatchObject([
    {
      Início: new Date('2027-01-13T20:30:00Z'),
      Fim: new Date('2027-01-13T22:00:00Z'),
      Cliente: '=Ana Lima',
      Valor: 149.99,
      'Valor pago': 50.5,
    },
  ]);
  expect(readRows(workbook, 'Pagamentos')).toMatchObject([
    { Valor: 50.5, 'Forma de pagamento': 'Dinheiro', 'Registro feito por': 'Renata' },
  ]);
  expect(readRows(workbook, 'Clientes')).toHaveLength(2);
});

test("a customer's workbook has only their data", async ({ page }) => {
  await page.getByRole('tab', { name: 'Clientes' }).click();
  await page.getByRole('button', { name: /Rui Matos/ }).click();
  await page.getByRole('button', { name: 'Mais opções' }).click();

  const workbook = await exportWorkbook(
    page.getByRole('button', { name: /Exportar dados do cliente/ }),
  );

  expect(readRows(workbook, 'Cadastro')).toMatchObject([{ Nome: 'Rui Matos' }]);
  expect(readRows(workbook, 'Reservas')).toMatchObject([{ Cliente: 'Rui Matos', Valor: 99.99 }]);
  expect(readRows(workbook, 'Pagamentos')).toEqual([]);
});
