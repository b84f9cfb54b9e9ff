import type { Page } from '@playwright/test';

import { getBookingCell } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { createPricedArena, getButton, getVisibleText } from '../support/frontDesk';
import { pressDialogButton } from '../support/navigation';

async function recordDeposit(page: Page, amount: string) {
  await getButton(page, 'Registrar sinal').click();
  await page.getByRole('textbox', { name: 'Valor recebido' }).fill(amount);
  await page.getByRole('radio', { name: 'Dinheiro' }).click();
  await getButton(page, 'Salvar pagamento').click();
}

test.beforeEach(async ({ page, owner, signIn }) => {
  await owner.createBooking({ ...(await createPricedArena(owner)), start: '09:00', end: '10:00' });
  await signIn(owner.email);
  await getBookingCell(page, 'Ana Lima').click();
});

test('a deposit leaves a balance, and marking as paid records the remainder', async ({
  page,
  owner,
}) => {
  await recordDeposit(page, 'R$ 37,5');
  await expect(getVisibleText(page, 'A receber de R$ 100,00')).toBeVisible();

  await getButton(page, 'Marcar como paga').click();

  await expect(getVisibleText(page, 'R$ 37,50 · Dinheiro')).toBeVisible();
  await expect(getVisibleText(page, 'R$ 62,50 · Pix')).toBeVisible();
  expect((await owner.getSchedule()).bookings).toMatchObject([{ paid: true, paidCents: 10_000 }]);
});

test('marking as paid is undone from the toast', async ({ page, owner }) => {
  await getButton(page, 'Marcar como paga').click();

  await getButton(page, 'Desfazer').click();

  await expect(page.getByText('Pagamento de R$ 100,00 removido (Pix)')).toBeVisible();
  expect((await owner.getSchedule()).bookings).toMatchObject([{ paid: false, paidCents: 0 }]);
});

test('a mistaken payment is removed and stays in the history', async ({ page }) => {
  await recordDeposit(page, '30');

  await getButton(page, 'Remover pagamento de R$ 30,00').click();
  await pressDialogButton(page, 'Remover');

  await expect(page.getByText('Pagamento de R$ 30,00 removido (Dinheiro)')).toBeVisible();
  await expect(getVisibleText(page, 'A receber')).toBeVisible();
});

for (const { choice, expectedHistory, paidCents } of [
  { choice: 'Devolver ao cliente', expectedHistory: 'devolvido ao cliente', paidCents: 0 },
  { choice: 'Ficar com o valor', expectedHistory: 'ficou com o espaço', paidCents: 3000 },
]) {
  test(`cancelling records the deposit's outcome "${choice}"`, async ({ page, owner }) => {
    await recordDeposit(page, '30');

    await getButton(page, 'Cancelar reserva').click();
    await page.getByRole('radio', { name: choice }).click();
    await page.getByRole('radio', { name: 'Imprevisto' }).click();
    await getButton(page, 'Confirmar cancelamento').click();

    await expect(page.getByText(`Valor de R$ 30,00 ${expectedHistory}`)).toBeVisible();
    expect((await owner.getSchedule()).bookings).toMatchObject([{ paidCents }]);
  });
}
