import { getBookingCell } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { createPricedArena, getButton, getHandoffs } from '../support/frontDesk';

test.beforeEach(async ({ page, owner, signIn }) => {
  const arena = await createPricedArena(owner, { cancelNoticeHours: 2 });
  await owner.send('PATCH', '/facility', { pixKey: 'pix@example.com' });
  await owner.createBooking({ ...arena, start: '12:00', end: '13:00' });
  await signIn(owner.email);
  await getBookingCell(page, 'Ana Lima').click();
});

test("the amount due opens in the customer's WhatsApp with the Pix key", async ({ page }) => {
  await getButton(page, 'Enviar mensagem para Ana Lima').click();

  await page.getByRole('tab', { name: 'Cobrança' }).click();
  await getButton(page, 'Enviar no WhatsApp').click();

  const url = new URL((await getHandoffs(page, 'openedUrls')).join());
  expect(url.origin + url.pathname).toBe('https://wa.me/5511900000113');
  expect(url.searchParams.get('text')).toContain(
    'Falta pagar: R$ 100,00\nChave Pix: pix@example.com',
  );
});

test('a reminder shared offline states the deadline and the last sync time', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await getButton(page, 'Enviar mensagem para Ana Lima').click();

  await page.getByRole('tab', { name: 'Lembrete' }).click();
  await getButton(page, 'Compartilhar').click();

  const [text] = await getHandoffs(page, 'sharedTexts');
  expect(text).toContain('é sem custo até 13/01/2027 às 10:00');
  expect(text).toMatch(/Informações atualizadas em 13\/01\/2027 às 07:0\d/);
});
