import { expect, test } from '../support/fixtures';
import { getButton } from '../support/frontDesk';
import { openMoreItem, pressDialogButton } from '../support/navigation';

const PRICE_FIELD = { name: 'Preço por hora' };

test.beforeEach(async ({ owner }) => {
  await owner.createFacility();
  await owner.createCourt();
});

test('the first rule needs only an amount to cover all opening hours', async ({
  page,
  owner,
  signIn,
}) => {
  await signIn(owner.email);
  await openMoreItem(page, 'Preços');

  await getButton(page, 'Novo preço').click();
  await page.getByRole('textbox', PRICE_FIELD).fill('R$ 1.200');
  await getButton(page, 'Salvar preço').click();

  await expect(getButton(page, /todos os dias, 08:00 – 22:00: R\$\s1\.200,00/)).toBeVisible();
  await expect(page.getByText('Há horários sem preço')).toBeHidden();
});

test('the warning names the hours without a price and opens a rule that covers them', async ({
  page,
  owner,
  signIn,
}) => {
  await owner.createCourt({ name: 'Quadra 2' });
  await owner.createPriceRule({ start: '08:00', end: '18:00' });
  await signIn(owner.email);
  await openMoreItem(page, 'Preços');
  await expect(page.getByText('Todas as quadras · todos os dias 18:00–22:00')).toBeVisible();

  await getButton(page, 'Definir').click();
  await page.getByRole('textbox', PRICE_FIELD).fill('120');
  await getButton(page, 'Salvar preço').click();

  await expect(getButton(page, /^Todas as quadras.*18:00 – 22:00: R\$\s120,00/)).toBeVisible();
  await expect(page.getByText('Há horários sem preço')).toBeHidden();
});

test('editing the days of a rule leaves its amount unchanged', async ({ page, owner, signIn }) => {
  await owner.createPriceRule({ pricePerHourCents: 120_050 });
  await signIn(owner.email);
  await openMoreItem(page, 'Preços');

  await getButton(page, /por hora$/).click();
  await page.getByRole('checkbox', { name: 'Domingo' }).click();
  await getButton(page, 'Salvar preço').click();

  await expect(getButton(page, /seg a sáb.*R\$\s1\.200,50/)).toBeVisible();
  await expect(page.getByText(/domingo\s08:00–22:00/)).toBeVisible();
});

test('deleting the last rule shows the empty list', async ({ page, owner, signIn }) => {
  await owner.createPriceRule();
  await signIn(owner.email);
  await openMoreItem(page, 'Preços');
  await getButton(page, /por hora$/).click();

  await getButton(page, 'Excluir preço').click();
  await pressDialogButton(page, 'Excluir');

  await expect(page.getByText('Defina o preço da hora')).toBeVisible();
});
