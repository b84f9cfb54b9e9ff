import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sign-in and help', async ({ page }) => {
  await page.goto('/');
  const signInButton = page.getByRole('button', { name: 'Entrar', exact: true });
  await signInButton.waitFor();
  await captureScreen(page, 'sign-in');

  await page.getByRole('button', { name: 'Precisa de ajuda?' }).click();
  await captureScreen(page, 'help');
  await page.getByRole('button', { name: /O código não chegou/ }).click();
  await captureScreen(page, 'help-questions');
  await page.getByRole('button', { name: /Fazer uma reserva/ }).click();
  await captureScreen(page, 'help-guide');
  await page.getByRole('button', { name: 'Voltar' }).click();
  await page.getByRole('button', { name: 'Política de privacidade' }).click();
  await captureScreen(page, 'privacy-policy');

  await page.goto('/');
  await signInButton.click();
  await captureScreen(page, 'sign-in-error');
  await page.getByRole('textbox', { name: 'Seu e-mail' }).fill('renata.albuquerque@example.com');
  await signInButton.click();
  const codeField = page.getByRole('textbox', { name: /código/i });
  await codeField.fill('482');
  await captureScreen(page, 'sign-in-code');
  await codeField.fill('482000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-code-refused');
});

test('facility setup and the first court', async ({ page, signIn }) => {
  await signIn('renata@example.com');
  const submitButton = page.getByRole('button', { name: 'Criar espaço' });
  await submitButton.waitFor();
  await captureScreen(page, 'setup');
  await submitButton.click();
  await captureScreen(page, 'setup-errors');

  await page.getByRole('textbox', { name: 'Seu nome' }).fill('Renata');
  await page.getByRole('textbox', { name: 'Nome do espaço' }).fill('Arena Maré Alta');
  await page.getByRole('textbox', { name: 'Cidade' }).fill('Santos');
  await page.getByRole('button', { name: /^Fuso horário/ }).click();
  await captureScreen(page, 'setup-timezone');
  await page.getByRole('radio', { name: /^Brasília/ }).click();
  await page.getByRole('button', { name: /^Sexta/ }).click();
  await page.getByRole('button', { name: /^Fecha às/ }).click();
  await captureScreen(page, 'setup-time');
  await page.getByRole('radio', { name: '02:00' }).click();
  await page.getByRole('button', { name: /^Prazo para cancelar/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'setup-hours');
  await page.getByRole('button', { name: 'Copiar para outros dias' }).click();
  await captureScreen(page, 'setup-copy-hours');
  await page.getByRole('button', { name: 'Copiar horário' }).click();

  await submitButton.click();
  await page.getByRole('button', { name: 'Salvar quadra' }).click();
  await captureScreen(page, 'court-editor-errors');
  await page.getByRole('button', { name: 'Fechar' }).click();
  await captureScreen(page, 'courts-empty');
  await page.getByRole('button', { name: 'Cadastrar quadra' }).click();
  await page.getByRole('textbox', { name: 'Nome da quadra' }).fill('Areia 1');
  await page.getByRole('checkbox', { name: 'Beach tennis' }).click();
  await page.getByRole('button', { name: 'Outro' }).click();
  await captureScreen(page, 'court-editor');
  await page.getByRole('button', { name: 'Salvar quadra' }).click();
  await page.getByRole('button', { name: 'Ver agenda' }).waitFor();
  await captureScreen(page, 'courts-first');
  await page.goto('/help');
  await page.getByText(/Primeiros passos/).waitFor();
  await captureScreen(page, 'help-first-steps');
});
