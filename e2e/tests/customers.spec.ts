import { getBookingCell } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { createPricedArena, getButton, getVisibleText, openCustomer } from '../support/frontDesk';
import { pressDialogButton } from '../support/navigation';
import { toInstant, TOMORROW } from '../support/time';

test('a deleted customer\'s booking shows "Cliente removido" without the phone', async ({
  page,
  owner,
  signIn,
  setTime,
}) => {
  const arena = await createPricedArena(owner);
  const pastBooking = await owner.createBooking({
    ...arena,
    start: '08:00',
    end: '09:00',
    note: 'Raquete da Ana',
  });
  await owner.createBooking({ ...arena, date: TOMORROW, start: '08:00', end: '09:00' });
  await setTime(toInstant('09:30'));
  await owner.updateBooking(pastBooking, { status: 'completed' });
  await signIn(owner.email);
  await openCustomer(page, 'Ana Lima');

  await getButton(page, 'Mais opções').click();
  await getButton(page, 'Excluir cliente').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 reserva futura será cancelada');
  await pressDialogButton(page, 'Excluir');
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await getBookingCell(page, 'Cliente removido').click();

  await expect(getVisibleText(page, 'Cliente removido')).toBeVisible();
  await expect(getVisibleText(page, 'R$ 100,00')).toBeVisible();
  await expect(page.getByText(/Ana|90000-0113/)).toHaveCount(0);
});

test('search ignores accents and phone punctuation while offline', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  await createPricedArena(owner);
  await owner.createCustomer({ name: 'Maria da Conceição', phone: '(11) 98765-4321' });
  await signIn(owner.email);
  await page.getByRole('tab', { name: 'Clientes' }).click();
  await expect(page.getByText('2 clientes')).toBeVisible();
  await context.setOffline(true);

  for (const query of ['conceicao', '4321']) {
    await page.getByRole('searchbox').fill(query);

    await expect(getButton(page, /Maria da Conceição/)).toBeVisible();
    await expect(getButton(page, /Ana Lima/)).toBeHidden();
  }
});

test('a search without results leads to a saved customer', async ({ page, owner, signIn }) => {
  await createPricedArena(owner);
  await signIn(owner.email);
  await page.getByRole('tab', { name: 'Clientes' }).click();
  await page.getByRole('searchbox').fill('Rui Matos');

  await getButton(page, 'Cadastrar agora').click();
  await page.getByRole('textbox', { name: 'Telefone' }).pressSequentially('+55 31 8765 4321');
  await page.getByRole('checkbox', { name: 'Beach tennis' }).click();
  await getButton(page, 'Salvar cliente').click();

  await expect(page.getByRole('heading', { name: 'Rui Matos' })).toBeVisible();
  await expect(getVisibleText(page, '(31) 98765-4321')).toBeVisible();
  await expect(getVisibleText(page, 'Beach tennis')).toBeVisible();
});

test('an edit clears the e-mail and updates the list', async ({ page, owner, signIn }) => {
  await owner.createFacility();
  await owner.createCustomer({ email: 'ana@example.com' });
  await signIn(owner.email);
  await openCustomer(page, 'Ana');

  await getButton(page, 'Editar').click();
  await page.getByRole('textbox', { name: 'Nome' }).fill('Ana Souza');
  await page.getByRole('textbox', { name: 'E-mail' }).clear();
  await getButton(page, 'Salvar cliente').click();

  await expect(page.getByRole('heading', { name: 'Ana Souza' })).toBeVisible();
  await expect(page.getByText('ana@example.com')).toHaveCount(0);
  await getButton(page, 'Voltar').click();
  await expect(getButton(page, /Ana Souza/)).toBeVisible();
});

test("scrolling a customer's history loads its older pages", async ({ page, owner, signIn }) => {
  const arena = await createPricedArena(owner);
  await owner.createBooking({ ...arena, start: '08:00', end: '09:00' });
  for (const date of ['2027-01-14', '2027-01-15', '2027-01-16', '2027-01-17', '2027-01-18']) {
    for (let hour = 10; hour < 21; hour += 1) {
      await owner.createBooking({ ...arena, date, start: `${hour}:00`, end: `${hour + 1}:00` });
    }
  }
  await signIn(owner.email);
  await openCustomer(page, 'Ana Lima');
  await getButton(page, /18\/01\/2027/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, /Qua, 13\/01\/2027/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("a new booking from the customer's screen starts with that customer", async ({
  page,
  owner,
  signIn,
}) => {
  await createPricedArena(owner);
  await signIn(owner.email);
  await openCustomer(page, 'Ana Lima');

  await getButton(page, 'Nova reserva').click();

  await expect(getButton(page, 'Trocar cliente')).toBeVisible();
  await expect(getVisibleText(page, '(11) 90000-0113').last()).toBeVisible();
});
