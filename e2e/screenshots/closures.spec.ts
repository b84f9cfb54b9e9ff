import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createSmallArena } from '../support/series';
import { toInstant } from '../support/time';

test.use({ startTime: toInstant('18:20') });

test.describe('demo arena', () => {
  test.use({ hasDemoData: true });

  test('closing the courts for rain', async ({ page, owner, signIn }) => {
    await signIn(owner.email);
    await page.goto('/closures');
    await page.getByRole('button', { name: 'Fechar quadras' }).click();
    const submitButton = page.getByRole('button', { name: /^Fechar e cancelar/ });
    await submitButton.waitFor();
    await captureScreen(page, 'closures-new');

    await page.getByText('Lia Prado').last().scrollIntoViewIfNeeded();
    await captureScreen(page, 'closures-affected');

    await submitButton.click();
    await page.getByRole('alertdialog').waitFor();
    await captureScreen(page, 'closures-confirm');

    await page.getByRole('alertdialog').getByRole('button', { name: 'Fechar quadras' }).click();
    await page
      .getByRole('button', { name: /^Avisar/ })
      .first()
      .click();
    await page.getByText(/^Clientes avisados: 1/).waitFor();
    await captureScreen(page, 'closures-detail');

    await page.getByRole('button', { name: 'Voltar' }).last().click();
    await page.getByText('Agora e próximos').waitFor();
    await captureScreen(page, 'closures-list');
  });
});

test('no closures, and an invalid form', async ({ page, owner, signIn }) => {
  await createSmallArena(owner);
  await signIn(owner.email);
  await page.goto('/closures');
  await page.getByText('Choveu? Vai ter feriado?').waitFor();
  await captureScreen(page, 'closures-empty');

  await page.getByRole('button', { name: 'Fechar quadras' }).click();
  await page.getByRole('radio', { name: 'Outro' }).click();
  await page.getByRole('checkbox', { name: 'Quadra 1' }).click();
  await page.getByRole('button', { name: /^Fim/ }).click();
  await page.getByRole('radio', { name: '17:00' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByText('O fim precisa ser depois do início.').waitFor();
  await captureScreen(page, 'closures-errors');
});
