import { restartApp, startApp, type TestApp } from '@test/app';
import { getQueue } from '@test/syncState';

import { EncryptedStore } from './encryptedStore';

const QUEUE_ROW_KEY = 'quadrario.data.queue.0';

/** What installed phones hold. Every release must send it, so it is never edited. */
const VERSION_1_QUEUE = [
  {
    id: 'booking-7',
    booking: {
      id: 'booking-7',
      courtId: 'court-1',
      customerId: 'customer-7',
      sport: 'beach_tennis',
      startsAt: '2027-01-13T22:00:00.000Z',
      endsAt: '2027-01-13T23:00:00.000Z',
      expectedPriceCents: 10000,
      note: 'Traz a rede',
      status: 'confirmed',
    },
    newCustomer: { id: 'customer-7', name: 'Bia Souza', phone: '+5513991234567' },
    businessDate: '2027-01-13',
    priceCents: 10000,
    createdAt: '2027-01-12T18:00:00.000Z',
    status: 'queued',
    rejection: null,
  },
] as const;

async function startWithStoredQueue(formatVersion: number) {
  const app = await startApp();
  await new EncryptedStore(app.services).writeValue(
    { name: 'queue', formatVersion },
    VERSION_1_QUEUE,
  );
  return app;
}

function getStatus({ runtime }: TestApp) {
  return runtime.session.state.getState().status;
}

it('sends a queue stored in format version 1', async () => {
  const [{ booking, newCustomer, createdAt }] = VERSION_1_QUEUE;

  const { server } = await restartApp(await startWithStoredQueue(1));

  expect(server.getRequests('POST /customers')[0]?.body).toEqual(newCustomer);
  expect(server.getRequests('POST /bookings')[0]?.body).toEqual({
    ...booking,
    clientCreatedAt: createdAt,
  });
});

it('refuses to open over a queue of a newer format, and leaves it intact', async () => {
  const app = await startWithStoredQueue(2);

  const restartedApp = await restartApp(app);

  expect(getStatus(restartedApp)).toBe('restoreFailed');
  expect(restartedApp.services.disk.rows.get(QUEUE_ROW_KEY)).toBe(
    app.services.disk.rows.get(QUEUE_ROW_KEY),
  );
});

describe('a corrupt queue', () => {
  async function restartWithCorruptQueue() {
    const app = await startApp();
    app.services.disk.rows.set(QUEUE_ROW_KEY, '1:AAAA');
    return restartApp(app);
  }

  it('fails the start instead of looking empty', async () => {
    const app = await restartWithCorruptQueue();

    expect(getStatus(app)).toBe('restoreFailed');
  });

  it('is discarded by signing out', async () => {
    const app = await restartWithCorruptQueue();

    await app.runtime.session.signOut();
    await app.runtime.session.verifyCode('renata@example.com', '123456');

    expect(getStatus(app)).toBe('signedIn');
    expect(getQueue(app)).toEqual([]);
  });
});
