import { expect, test } from '../support/fixtures';
import { openMoreItem, pressDialogButton } from '../support/navigation';
import { TOMORROW } from '../support/time';

test.beforeEach(async ({ owner }) => {
  await owner.createFacility();
});

test('deleting a court with a future booking is refused, and deactivation is offered', async ({
  page,
  owner,
  signIn,
}) => {
  const court = await owner.createCourt();
  const customer = await owner.createCustomer();
  await owner.createBooking({
    court,
    customer,
    date: TOMORROW,
    start: '19:00',
    end: '20:00',
    priceCents: 10_000,
  });
  await signIn(owner.email);
  await openMoreItem(page, 'Quadras');
  await page.getByRole('button', { name: /^Quadra 1/ }).click();

  await page.getByRole('button', { name: 'Excluir quadra' }).click();
  await pressDialogButton(page, 'Excluir quadra');
  await expect(page.getByRole('alertdialog')).toContainText('Esta quadra tem reservas futuras');
  await pressDialogButton(page, 'Desativar quadra');

  await expect(page.getByRole('button', { name: /^Quadra 1.*Inativa/ })).toBeVisible();
  expect((await owner.getSchedule(TOMORROW)).bookings).toMatchObject([{ status: 'confirmed' }]);
});

test('deleting the only court, which has no bookings, shows the empty list', async ({
  page,
  owner,
  signIn,
}) => {
  await owner.createCourt();
  await signIn(owner.email);
  await openMoreItem(page, 'Quadras');
  await page.getByRole('button', { name: /^Quadra 1/ }).click();

  await page.getByRole('button', { name: 'Excluir quadra' }).click();
  await pressDialogButton(page, 'Excluir quadra');

  await expect(page.getByRole('heading', { name: 'Cadastre sua primeira quadra' })).toBeVisible();
});

test('the list shows the courts in their saved order', async ({ page, owner, signIn }) => {
  await owner.createCourt({ name: 'Areia 1' });
  await owner.createCourt({ name: 'Areia 2' });
  await signIn(owner.email);
  await openMoreItem(page, 'Quadras');

  await page.getByRole('button', { name: 'Ordenar' }).click();
  await page.getByRole('button', { name: 'Subir Areia 2' }).click();
  await page.getByRole('button', { name: 'Salvar ordem' }).click();

  await expect(page.getByRole('button', { name: /^Areia/ })).toContainText(['Areia 2', 'Areia 1']);
});

test('closing the editor with unsaved text asks first and keeps the text', async ({
  page,
  owner,
  signIn,
}) => {
  await signIn(owner.email);
  await openMoreItem(page, 'Quadras');
  await page.getByRole('button', { name: 'Cadastrar quadra' }).click();
  const nameField = page.getByRole('textbox', { name: 'Nome da quadra' });
  await nameField.fill('Society');

  await page.getByRole('button', { name: 'Fechar' }).click();
  await pressDialogButton(page, 'Continuar editando');

  await expect(nameField).toHaveValue('Society');
});
