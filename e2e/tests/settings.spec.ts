import { expect, test } from '../support/fixtures';
import { openMoreItem, pressDialogButton } from '../support/navigation';

test.beforeEach(async ({ owner }) => {
  await owner.createFacility();
});

test('closing earlier names the booking left outside the hours, months ahead, before saving', async ({
  page,
  owner,
  signIn,
}) => {
  const court = await owner.createCourt();
  const customer = await owner.createCustomer();
  await owner.createBooking({
    court,
    customer,
    date: '2027-06-10',
    start: '21:00',
    end: '22:00',
    priceCents: 10_000,
  });
  await signIn(owner.email);
  await openMoreItem(page, 'Dados e horários');

  await page.getByRole('button', { name: /^Quinta/ }).click();
  await page.getByRole('button', { name: /^Fecha às/ }).click();
  await page.getByRole('radio', { name: '20:00' }).click();
  await page.getByRole('button', { name: 'Salvar', exact: true }).click();
  await expect(page.getByRole('dialog', { name: '1 reserva fica fora do horário' })).toContainText(
    'Ana Lima',
  );
  await page.getByRole('button', { name: 'Salvar mesmo assim' }).click();

  await page.getByRole('button', { name: 'Dados e horários' }).click();
  await expect(page.getByRole('button', { name: /^Quinta.*08:00–20:00/ })).toBeVisible();
});

test('the owner schedules the deletion of the facility and then cancels it', async ({
  page,
  owner,
  signIn,
}) => {
  await signIn(owner.email);
  await openMoreItem(page, 'Privacidade e dados');
  await page.getByRole('button', { name: 'Excluir conta' }).click();

  await page.getByRole('textbox', { name: 'Nome do espaço' }).fill('Arena Teste');
  await page.getByRole('button', { name: 'Excluir conta e espaço' }).click();
  await expect(page.getByText(/Arena Teste serão apagados em 20\/01\/2027/)).toBeVisible();
  await page.getByRole('button', { name: 'Cancelar exclusão' }).click();

  await expect(page.getByRole('heading', { name: 'Arena Teste' })).toBeVisible();
});

test('a manager deletes only their own account', async ({ page, owner, signIn }) => {
  const manager = await owner.addManager();
  await signIn(manager.email);
  await openMoreItem(page, 'Privacidade e dados');
  await page.getByRole('button', { name: 'Excluir conta' }).click();

  await page.getByRole('button', { name: 'Excluir minha conta' }).click();
  await pressDialogButton(page, 'Excluir conta');

  await expect(page).toHaveURL(/sign-in/);
  expect(await owner.send('GET', '/staff')).toMatchObject([{ role: 'owner' }]);
});
