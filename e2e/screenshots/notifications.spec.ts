import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { setNotificationPermission } from '../support/notifications';
import { toInstant } from '../support/time';

const LONG_NAME = 'Associação Recreativa dos Amigos do Beach Tennis da Ponta da Praia de Santos';

test('inbox and alert settings', async ({ context, owner, page, server, setTime, signIn }) => {
  await owner.createFacility();
  await owner.createPriceRule();
  const court = await owner.createCourt();
  const ana = await owner.createCustomer();
  const group = await owner.createCustomer({ name: LONG_NAME });
  const manager = await owner.addManager();
  await setTime(toInstant('15:00', '2027-01-12'));
  await owner.createBooking({ court, customer: ana, start: '19:00', end: '20:00' });
  await setTime(toInstant('17:00'));
  await manager.signIn();
  const booking = await manager.createBooking({
    court,
    customer: ana,
    start: '21:00',
    end: '22:00',
  });
  await manager.updateBooking(booking, { status: 'cancelled', cancelReason: 'Imprevisto' });
  await manager.createBooking({ court, customer: group, start: '20:00', end: '21:00' });
  await server.runJobs();

  await signIn(owner.email);
  await page.getByRole('button', { name: /^Avisos/ }).click();
  await expect(page.getByText('Lembrete de jogo')).toBeVisible();
  await captureScreen(page, 'notifications-inbox');

  await page.getByRole('button', { name: 'Configurar avisos' }).click();
  await expect(page.getByRole('switch', { name: /Lembretes/ })).toBeVisible();
  await captureScreen(page, 'notifications-settings');

  await setNotificationPermission(page, 'denied');
  await page.goto('/notifications');
  await expect(page.getByText('Notificações desativadas.')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Sem conexão.')).toBeVisible();
  await captureScreen(page, 'notifications-inbox-denied-offline');
});

test('empty inbox, permission prompt and failed first sync', async ({
  context,
  owner,
  page,
  signIn,
}) => {
  await owner.createFacility();
  await owner.createPriceRule();
  const [court, customer] = [await owner.createCourt(), await owner.createCustomer()];
  await setNotificationPermission(page, 'undetermined');
  await signIn(owner.email);

  await page.goto('/notifications');
  await expect(page.getByText('Nenhum aviso por enquanto')).toBeVisible();
  await captureScreen(page, 'notifications-inbox-empty');

  await page.getByRole('button', { name: 'Ver agenda' }).click();
  await owner.createBooking({ court, customer, start: '09:00', end: '10:00' });
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'notifications-permission-prompt');

  await context.route('**/sync*', (route) => route.abort());
  await context.addInitScript(() => localStorage.removeItem('quadrario.data.cache.0'));
  await page.reload();
  await expect(page.getByText('Não foi possível abrir seu espaço')).toBeVisible();
  await captureScreen(page, 'sync-unavailable');
});
