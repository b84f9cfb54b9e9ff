import { restartApp, startApp } from '@test/app';
import { buildBooking, buildSubmission } from '@test/builders';
import { getQueue, setNetwork, syncApp } from '@test/syncState';

const newCustomer = { id: 'customer-2', name: 'Bia Souza', phone: '+5513991234567' };
const ERASED_ENTRY = { status: 'rejected', newCustomer: null, booking: { note: '' } };

async function startWithRejectedBooking() {
  const app = await startApp({ isOffline: true, bookings: [buildBooking()] });
  const submission = buildSubmission(19, { customerId: newCustomer.id, note: 'Irmã da Marina' });
  await app.runtime.syncEngine.queue.submitBooking({ ...submission, newCustomer });
  await setNetwork(app, true);
  return app;
}

it("erases a deleted customer's name, phone and note from a rejected booking", async () => {
  const app = await startWithRejectedBooking();
  app.backend.deleteRow('customer', newCustomer.id);

  await syncApp(app);

  expect(getQueue(await restartApp(app, { isOffline: true }))).toMatchObject([ERASED_ENTRY]);
});

it('erases them when the deletion arrives in a snapshot', async () => {
  const app = await startWithRejectedBooking();
  app.backend.deleteRow('customer', newCustomer.id);
  app.backend.epoch += 1;

  await syncApp(app);

  expect(getQueue(await restartApp(app, { isOffline: true }))).toMatchObject([ERASED_ENTRY]);
});

it('dismisses the displayed alerts, which may name the deleted customer', async () => {
  const app = await startApp();
  app.backend.deleteRow('customer', 'customer-1');

  await syncApp(app);

  expect(app.services.systemNotifications.dismissAll).toHaveBeenCalled();
});

it('keeps the displayed alerts when no customer was deleted', async () => {
  const app = await startApp();
  app.backend.putRow('booking', buildBooking());

  await syncApp(app);

  expect(app.services.systemNotifications.dismissAll).not.toHaveBeenCalled();
});
