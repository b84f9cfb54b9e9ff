import { expect, test } from '../support/fixtures';

for (const path of ['/', '/customers', '/bookings/new', '/prices', '/unknown']) {
  test(`${path} redirects a signed-out user to sign-in`, async ({ page }) => {
    await page.goto(path);

    await expect(page).toHaveURL(/\/sign-in$/);
  });
}

test("an owner's route redirects a manager to the calendar", async ({ owner, page, signIn }) => {
  await owner.createFacility();
  await signIn((await owner.addManager()).email);

  await page.goto('/prices');

  await expect(page.getByRole('tab', { name: 'Agenda' })).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a device with no cache says when the first sync fails, and recovers by itself', async ({
  context,
  owner,
  page,
  signIn,
}) => {
  await owner.createFacility();
  await signIn(owner.email);
  await context.route('**/sync*', (route) => route.abort());
  await context.addInitScript(() => localStorage.removeItem('quadrario.data.cache.0'));
  await page.reload();

  await expect(page.getByText('Não foi possível abrir seu espaço')).toBeVisible();
  await context.unroute('**/sync*');

  await expect(page.getByRole('tab', { name: 'Agenda' })).toBeVisible({ timeout: 30_000 });
});

test('going back from a deep link to the help leads a signed-out user to sign-in', async ({
  page,
}) => {
  await page.goto('/help');

  await page.getByRole('button', { name: 'Voltar' }).click();

  await expect(page).toHaveURL(/\/sign-in$/);
});

test('losing access on an open screen raises no error', async ({ owner, page, signIn }) => {
  const { name: facilityName } = await owner.createFacility();
  await owner.createCourt();
  await signIn(owner.email);
  await page.getByRole('button', { name: 'Nova reserva' }).click();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.text().startsWith('Error')) errors.push(message.text());
  });

  await owner.send('POST', '/me/deletion', { facilityName });

  await expect(page).toHaveURL(/\/deletion-pending$/);
  expect(errors).toEqual([]);
});
