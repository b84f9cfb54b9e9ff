import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openMoreItem, pressDialogButton } from '../support/navigation';
import { TOMORROW } from '../support/time';

const LONG_FACILITY_NAME =
  'Complexo Esportivo e Recreativo Nossa Senhora dos Navegantes da Praia do Gonzaga';
const LONG_EMAIL = 'maria.aparecida.albuquerque.vasconcelos@example.com';

test('courts and opening hours', async ({ page, owner, signIn }) => {
  await owner.createFacility({ name: 'Arena Maré Alta' });
  const court = await owner.createCourt({ name: 'Areia 1' });
  await owner.createCourt({
    name: 'Quadra poliesportiva coberta dos fundos',
    sports: ['futsal', 'volleyball', 'basketball', 'Peteca'],
  });
  await owner.createCourt({ name: 'Society', sports: ['soccer'], active: false });
  await owner.createPriceRule();
  const customer = await owner.createCustomer();
  await owner.createBooking({ court, customer, date: TOMORROW, start: '21:00', end: '22:00' });
  await signIn(owner.email);

  await page.getByRole('tab', { name: 'Mais' }).click();
  await captureScreen(page, 'more');
  await openMoreItem(page, 'Sair da conta');
  await captureScreen(page, 'more-sign-out');
  await pressDialogButton(page, 'Cancelar');

  await openMoreItem(page, 'Quadras');
  await captureScreen(page, 'courts');
  await page.getByRole('button', { name: 'Ordenar' }).click();
  await captureScreen(page, 'courts-order');
  await page.getByRole('button', { name: 'Fechar' }).click();
  await page.getByRole('button', { name: /^Areia 1/ }).click();
  await page.getByRole('button', { name: 'Excluir quadra' }).click();
  await pressDialogButton(page, 'Excluir quadra');
  await page.getByRole('button', { name: 'Desativar quadra' }).waitFor();
  await captureScreen(page, 'court-deletion-refused');

  await page.goto('/settings/facility');
  await page.getByRole('button', { name: /^Quinta/ }).waitFor();
  await captureScreen(page, 'facility');
  await page.getByRole('button', { name: /^Quinta/ }).click();
  await page.getByRole('switch', { name: 'Aberto neste dia' }).click();
  await page.getByRole('button', { name: 'Salvar', exact: true }).click();
  await page.getByRole('button', { name: 'Salvar mesmo assim' }).waitFor();
  await captureScreen(page, 'facility-bookings-outside');
});

test('staff, profile and account deletion', async ({ page, context, owner, signIn }) => {
  await owner.createFacility({ name: LONG_FACILITY_NAME });
  await signIn(owner.email);
  const backButton = page.getByRole('button', { name: 'Voltar' });

  await context.setOffline(true);
  await openMoreItem(page, 'Equipe');
  await page.getByRole('button', { name: 'Tentar de novo' }).waitFor();
  await captureScreen(page, 'staff-offline');
  await context.setOffline(false);
  await page.getByText('Com acesso').waitFor();
  await captureScreen(page, 'staff-empty');
  await owner.addManager();
  await page.getByRole('button', { name: 'Convidar gerente' }).click();
  await page.getByRole('textbox', { name: 'E-mail do gerente' }).fill(LONG_EMAIL);
  await captureScreen(page, 'staff-invite');
  await page.getByRole('button', { name: 'Enviar convite' }).click();
  await page.getByRole('button', { name: /Aguardando resposta/ }).waitFor();
  await captureScreen(page, 'staff');
  await page.getByRole('button', { name: /Aguardando resposta/ }).click();
  await captureScreen(page, 'staff-invitation-actions');
  await page.getByRole('button', { name: 'Fechar' }).click();
  await backButton.click();

  await openMoreItem(page, 'Meu perfil');
  await captureScreen(page, 'profile');
  await backButton.click();

  await openMoreItem(page, 'Privacidade e dados');
  await captureScreen(page, 'privacy');
  await page.getByRole('button', { name: 'Excluir conta' }).click();
  await captureScreen(page, 'account-deletion');
  await page.getByRole('textbox', { name: 'Nome do espaço' }).fill(LONG_FACILITY_NAME);
  await page.getByRole('button', { name: 'Excluir conta e espaço' }).click();
  await page.getByRole('button', { name: 'Cancelar exclusão' }).waitFor();
  await captureScreen(page, 'account-deletion-pending');
});

test('an invited manager', async ({ page, owner, signIn }) => {
  await owner.createFacility({ name: LONG_FACILITY_NAME });
  await owner.create('/staff/invites', { email: LONG_EMAIL });
  await signIn(LONG_EMAIL);
  const nameField = page.getByRole('textbox', { name: 'Seu nome' });
  await nameField.waitFor();
  await captureScreen(page, 'invitation');

  await nameField.fill('Cida');
  await page.getByRole('button', { name: 'Aceitar convite' }).click();
  await page.getByRole('tab', { name: 'Mais' }).click();
  await captureScreen(page, 'more-manager');
});
