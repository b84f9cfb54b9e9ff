import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { toInstant } from '../support/time';

test.use({ hasDemoData: true, startTime: toInstant('18:20') });

test('availability', async ({ page, context, owner, signIn }) => {
  await signIn(owner.email);
  await page.goto('/availability');
  await page.getByRole('radio', { name: '3h', exact: true }).click();
  await page.getByText('Nenhum horário livre').waitFor();
  await captureScreen(page, 'availability-full');

  await page.getByRole('button', { name: 'Ver o dia seguinte' }).click();
  await page.getByRole('radio', { name: '1h', exact: true }).click();
  await page.getByRole('button', { name: /^Enviar/ }).waitFor();
  await captureScreen(page, 'availability-slots');

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Tarde' }).click();
  await page
    .getByText(/Sem conexão/)
    .last()
    .waitFor();
  await captureScreen(page, 'availability-offline');

  await page.getByRole('button', { name: /Escolher outro dia/ }).click();
  await page.getByRole('button', { name: 'Próximo mês' }).click({ clickCount: 2 });
  await page.getByRole('button', { name: 'Quarta, 17/03/2027' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByText('Este dia não está no aparelho').waitFor();
  await captureScreen(page, 'availability-not-cached');
});
