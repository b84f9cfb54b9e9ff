import { getFreeSlots } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { openMoreItem, pressDialogButton } from '../support/navigation';

test('a new owner sets up a facility and a court, and sees 14 free one-hour slots', async ({
  page,
  signIn,
}) => {
  await signIn('nova@example.com');

  await page.getByRole('textbox', { name: 'Seu nome' }).fill('Renata');
  await page.getByRole('textbox', { name: 'Nome do espaço' }).fill('Arena Nova');
  await page.getByRole('textbox', { name: 'Cidade' }).fill('Santos');
  await expect(page.getByRole('button', { name: /08:00–22:00/ })).toHaveCount(7);
  await page.getByRole('button', { name: 'Criar espaço' }).click();
  await page.getByRole('textbox', { name: 'Nome da quadra' }).fill('Quadra 1');
  await page.getByRole('checkbox', { name: 'Beach tennis' }).click();
  await page.getByRole('button', { name: 'Salvar quadra' }).click();
  await page.getByRole('button', { name: 'Ver agenda' }).click();

  await expect(getFreeSlots(page)).toHaveCount(14);
});

test('a wrong code is refused, and the right one then signs in', async ({ page, server }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Seu e-mail' }).fill(' Nova@Example.com ');
  await page.getByRole('button', { name: 'Entrar', exact: true }).click();
  const codeField = page.getByRole('textbox', { name: /código/i });
  await codeField.waitFor();
  const code = await server.getSignInCode('nova@example.com');

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(/código/i);
  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('button', { name: 'Criar espaço' })).toBeVisible();
});

test('a guide opens before sign-in and without a connection', async ({ page, context }) => {
  await page.goto('/');
  const helpButton = page.getByRole('button', { name: 'Precisa de ajuda?' });
  await helpButton.waitFor();
  await context.setOffline(true);

  await helpButton.click();
  await page.getByRole('button', { name: /Fazer uma reserva/ }).click();

  await expect(page.getByText('Passo 1')).toBeVisible();
});

test('signing out returns to sign-in, also after a restart', async ({ page, owner, signIn }) => {
  await owner.createFacility();
  await signIn(owner.email);

  await openMoreItem(page, 'Sair da conta');
  await pressDialogButton(page, 'Sair');
  await expect(page).toHaveURL(/sign-in/);
  await page.goto('/more');

  await expect(page.getByRole('button', { name: 'Entrar', exact: true })).toBeVisible();
});
