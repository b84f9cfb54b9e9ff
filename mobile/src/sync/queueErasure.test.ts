import { restartApp, startApp } from '@test/app';
import { buildBooking, buildSubmission } from '@test/builders';
import { getQueue, setNetwork, syncApp } from '@test/syncState';

it("erases a deleted customer's name, phone and note from a rejected booking", async () => {
  const app = await startApp({ isOffline: true, bookings: [buildBooking()] });
  const newCustomer = { id: 'customer-2', name: 'Bia Souza', phone: '+5513991234567' };
  const submission = buildSubmission(19, { customerId: newCustomer.id, note: 'Irmã da Marina' });
  await app.runtime.syncEngine.queue.submitBooking({ ...submission, newCustomer });
  await setNetwork(app, true);
  app.backend.deleteRow('customer', newCustomer.id);

  await syncApp(app);

  expect(getQueue(await restartApp(app, { isOffline: true }))).toMatchObject([
    { status: 'rejected', newCustomer: null, booking: { note: '' } },
  ]);
});
