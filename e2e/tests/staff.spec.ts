import { expect, test } from '../support/fixtures';
import { openMoreItem, pressDialogButton } from '../support/navigation';

const MANAGER_EMAIL = 'marcos@example.com';

test.beforeEach(async ({ owner }) => {
  await owner.createFacility();
});

test("a manager's menu has no reports, prices or staff", async ({ page, owner, signIn }) => {
  await owner.addManager(MANAGER_EMAIL);
  await signIn(MANAGER_EMAIL);

  await page.getByRole('tab', { name: 'Mais' }).click();

  await expect(page.getByText('Santos · você é gerente')).toBeVisible();
  await expect(page.getByRole('tab')).toContainText(['Agenda', 'Pendências', 'Clientes', 'Mais']);
  await expect(page.getByRole('tab', { name: 'Relatórios' })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^(Preços|Equipe|Relatórios)/ })).toHaveCount(0);
});

test("a manager's link to an owner screen opens the calendar", async ({ page, owner, signIn }) => {
  await owner.addManager(MANAGER_EMAIL);
  await signIn(MANAGER_EMAIL);

  for (const route of ['/reports', '/prices', '/staff']) {
    await page.goto(route);
    await expect(page.getByRole('tab', { name: 'Agenda', selected: true })).toBeVisible();
  }
});

test('an invited person accepts at sign-in and joins the facility', async ({
  page,
  owner,
  signIn,
  openDevice,
}) => {
  await signIn(owner.email);
  await openMoreItem(page, 'Equipe');
  await page.getByRole('button', { name: 'Convidar gerente' }).click();
  await page.getByRole('textbox', { name: 'E-mail do gerente' }).fill(MANAGER_EMAIL);
  await page.getByRole('button', { name: 'Enviar convite' }).click();
  await expect(page.getByText('Aguardando resposta')).toBeVisible();

  const managerDevice = await openDevice();
  await signIn(MANAGER_EMAIL, managerDevice);
  await managerDevice.getByRole('textbox', { name: 'Seu nome' }).fill('Marcos');
  await managerDevice.getByRole('button', { name: 'Aceitar convite' }).click();

  await expect(
    managerDevice.getByRole('heading', { name: 'Arena Teste', exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /Marcos.*Gerente/ })).toBeVisible();
});

test('declining an invitation leads to the facility setup', async ({ page, owner, signIn }) => {
  await owner.create('/staff/invites', { email: MANAGER_EMAIL });
  await signIn(MANAGER_EMAIL);

  await page.getByRole('button', { name: 'Recusar' }).click();
  await pressDialogButton(page, 'Recusar convite');

  await expect(page.getByRole('button', { name: 'Criar espaço' })).toBeVisible();
});

test('a removed manager loses access', async ({ page, owner, signIn }) => {
  const manager = await owner.addManager(MANAGER_EMAIL);
  await signIn(owner.email);
  await openMoreItem(page, 'Equipe');

  await page.getByRole('button', { name: /^Marcos/ }).click();
  await page.getByRole('button', { name: 'Remover da equipe' }).click();
  await pressDialogButton(page, 'Remover da equipe');

  await expect(page.getByText('Acesso removido')).toBeVisible();
  await expect(manager.getSchedule()).rejects.toThrow('membership_required');
});
