import { randomUUID } from 'node:crypto';

import { addDays, listDates } from '@/utils/time';
import { restartApp, startApp } from '@test/app';
import { buildBooking, buildCustomer, buildSubmission, NOW, TODAY } from '@test/builders';
import { FakeServer } from '@test/fakeServer';
import { createFakeServices } from '@test/fakeServices';
import { getCustomers, getDay, getQueue, saveCache } from '@test/syncState';

import { EncryptedStore } from './encryptedStore';

const VALUE = { name: 'value', formatVersion: 1 };

function createStore() {
  const services = createFakeServices({ http: new FakeServer().http, now: NOW });
  return { services, store: new EncryptedStore(services) };
}

it('reads back text outside ASCII', async () => {
  const { store } = createStore();

  await store.writeValue(VALUE, 'Conceição 🎾');

  expect(await store.readValue(VALUE)).toBe('Conceição 🎾');
});

it('returns null for a value of another format version', async () => {
  const { store } = createStore();
  await store.writeValue(VALUE, 'data');

  expect(await store.readValue({ ...VALUE, formatVersion: 2 })).toBeNull();
});

it('removes the rows that a smaller value no longer needs', async () => {
  const { services, store } = createStore();
  await store.writeValue(VALUE, 'x'.repeat(2_000_000));

  await store.writeValue(VALUE, 'x');

  expect(services.disk.rows.size).toBe(1);
});

it('rejects, instead of reporting no value, when the secret store fails', async () => {
  const { services, store } = createStore();
  await store.writeValue(VALUE, 'data');
  jest.spyOn(services.secretStore, 'getSecret').mockRejectedValueOnce(new Error('Locked'));

  await expect(new EncryptedStore(services).readValue(VALUE)).rejects.toThrow('Locked');
});

it('leaves no readable name, phone or e-mail on disk', async () => {
  const app = await startApp({ isOffline: true });
  const newCustomer = { id: 'customer-2', name: 'Bianca Souza', phone: '+5513991234567' };
  await app.runtime.syncEngine.queue.submitBooking({ ...buildSubmission(), newCustomer });
  await saveCache(app);

  const rows = [...app.services.disk.rows.values()];
  const decodedRows = rows.map((row) => Buffer.from(row.replace(/^\d+:/, ''), 'base64').toString());

  expect(rows).toHaveLength(3);
  expect([...rows, ...decodedRows].join()).not.toMatch(/Marina|Bianca|renata@|98765432|99123456/);
});

it('fetches a corrupt cache again and keeps the queue', async () => {
  const app = await startApp({ isOffline: true });
  await app.runtime.syncEngine.queue.submitBooking(buildSubmission());
  await saveCache(app);
  app.services.disk.rows.set('quadrario.data.cache.0', '1:AAAA');
  app.server.on('POST /bookings', () => new Promise(() => undefined));

  const restartedApp = await restartApp(app);

  expect(getCustomers(restartedApp)).toHaveLength(1);
  expect(getQueue(restartedApp)).toHaveLength(1);
});

it('stores 12 courts, 5,000 customers and 140 bookings a day in rows under 1 MB', async () => {
  const courtIds = Array.from({ length: 12 }, () => randomUUID());
  const customers = Array.from({ length: 5000 }, () => buildCustomer({ id: randomUUID() }));
  const bookings = listDates(addDays(TODAY, -14), addDays(TODAY, 42)).flatMap((businessDate) =>
    Array.from({ length: 140 }, (_, index) =>
      buildBooking({
        id: randomUUID(),
        courtId: courtIds[index % 12],
        customerId: customers[index]?.id,
        businessDate,
      }),
    ),
  );
  const app = await startApp({ customers, bookings });
  await saveCache(app);

  const rowSizes = [...app.services.disk.rows.values()].map((row) => Buffer.byteLength(row));
  const restartedApp = await restartApp(app, { isOffline: true });

  expect(Math.max(...rowSizes)).toBeLessThan(1_000_000);
  expect(getCustomers(restartedApp)).toHaveLength(5000);
  expect(getDay(restartedApp, addDays(TODAY, 35))?.bookings).toHaveLength(140);
});
