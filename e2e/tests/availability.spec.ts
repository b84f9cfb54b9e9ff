import { pickCustomer, saveBooking } from '../support/calendar';
import { expect, test } from '../support/fixtures';
import { createSmallArena } from '../support/series';
import { toInstant } from '../support/time';

test.use({ startTime: toInstant('17:20') });

test('a free slot of the chosen duration is booked from the list', async ({
  page,
  owner,
  signIn,
}) => {
  const arena = await createSmallArena(owner);
  await owner.createBooking({ ...arena, start: '19:00', end: '20:00' });
  await signIn(owner.email);
  await page.goto('/availability');

  await page.getByRole('radio', { name: '2h', exact: true }).click();
  await expect(page.getByText('1 horário livre')).toBeVisible();
  await page.getByRole('button', { name: /^Reservar Quadra 1, 20:00–22:00, R\$\s200,00/ }).click();
  await pickCustomer(page, 'Ana Lima');
  await saveBooking(page);

  await expect(page.getByText('Nenhum horário livre', { exact: true })).toBeVisible();
});

test('the list is shared offline with prices and the last sync time', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  const arena = await createSmallArena(owner);
  await owner.createBooking({ ...arena, start: '19:00', end: '21:00' });
  await signIn(owner.email);
  await page.goto('/availability');
  const shareButton = page.getByRole('button', { name: 'Enviar 2 horários' });
  await shareButton.waitFor();

  await context.setOffline(true);
  await expect(page.getByText(/Sem conexão/).last()).toBeVisible();
  await shareButton.click();

  const text = await page.evaluate<string>('quadrarioDev.sharedTexts[0]');
  expect(text).toContain('18:00–19:00 · R$ 100,00 · Quadra 1\n21:00–22:00 · R$ 100,00 · Quadra 1');
  expect(text).toMatch(/Informações atualizadas em 13\/01\/2027 às 17:2\d/);
});
