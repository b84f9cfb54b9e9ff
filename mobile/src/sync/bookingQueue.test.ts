import { flushPromises, startApp, type TestApp } from '@test/app';
import { buildBooking, buildSubmission, NOW } from '@test/builders';
import { createProblem, NetworkFailure } from '@test/fakeServer';
import { getCustomers, getDay, getQueue, setNetwork, syncApp } from '@test/syncState';

const newCustomer = { id: 'customer-new', name: 'Bia Souza', phone: '+5513991234567' };

function getQueueApi(app: TestApp) {
  return app.runtime.syncEngine.queue;
}

function listStoredIds(app: TestApp) {
  return app.backend.listRows('booking').map((booking) => booking.id);
}

/** Queues a booking at 19:00, which another device then takes, and reconnects. */
async function startWithRejectedBooking() {
  const app = await startApp({ isOffline: true });
  await getQueueApi(app).submitBooking(buildSubmission(19));
  app.backend.putRow('booking', buildBooking({ id: 'rival' }));
  await setNetwork(app, true);
  return app;
}

describe('online', () => {
  it('resolves with the saved booking, which is already in the cache', async () => {
    const app = await startApp();

    const result = await getQueueApi(app).submitBooking(buildSubmission(19));

    expect(result).toMatchObject({ status: 'saved', booking: { id: 'booking-at-19' } });
    expect(getDay(app)?.bookings).toMatchObject([{ id: 'booking-at-19' }]);
    expect(getQueue(app)).toEqual([]);
  });

  it('sends no clientCreatedAt', async () => {
    const app = await startApp();

    await getQueueApi(app).submitBooking(buildSubmission(19));

    expect(app.server.getRequests('POST /bookings')[0]?.body).not.toHaveProperty('clientCreatedAt');
  });

  it("throws the server's refusal and queues nothing", async () => {
    const app = await startApp({ bookings: [buildBooking()] });

    const submission = getQueueApi(app).submitBooking(buildSubmission(19));

    await expect(submission).rejects.toMatchObject({ code: 'slot_conflict' });
    expect(getQueue(app)).toEqual([]);
  });

  it('loads the booking that won the slot after a conflict', async () => {
    const app = await startApp();
    app.backend.putRow('booking', buildBooking({ id: 'rival' }));

    await getQueueApi(app)
      .submitBooking(buildSubmission(19))
      .catch(() => undefined);
    await flushPromises();

    expect(getDay(app)?.bookings).toMatchObject([{ id: 'rival' }]);
  });

  it('sends one request for a double tap', async () => {
    const app = await startApp();
    const submit = () => getQueueApi(app).submitBooking(buildSubmission(19));

    await Promise.allSettled([submit(), submit()]);

    expect(app.server.getRequests('POST /bookings')).toHaveLength(1);
  });

  it('fails without sending when the queue cannot be written to disk', async () => {
    const app = await startApp();
    jest
      .spyOn(app.services.keyValueStore, 'multiSet')
      .mockRejectedValueOnce(new Error('Disk full'));

    const submission = getQueueApi(app).submitBooking(buildSubmission(19));

    await expect(submission).rejects.toThrow('Disk full');
    expect(app.server.getRequests('POST /bookings')).toEqual([]);
  });
});

describe('offline', () => {
  it('sends the entries in order on reconnection', async () => {
    const app = await startApp({ isOffline: true });
    await getQueueApi(app).submitBooking(buildSubmission(20));
    await getQueueApi(app).submitBooking(buildSubmission(18));

    await setNetwork(app, true);

    expect(listStoredIds(app)).toEqual(['booking-at-20', 'booking-at-18']);
    expect(getQueue(app)).toEqual([]);
  });

  it('sends the time when the booking was made', async () => {
    const app = await startApp({ isOffline: true });
    await getQueueApi(app).submitBooking(buildSubmission(19));
    app.services.setNow('2027-01-14T10:00:00Z');

    await setNetwork(app, true);

    expect(app.server.getRequests('POST /bookings')[0]?.body.clientCreatedAt).toBe(NOW);
  });

  it('sends only the last version of an edited entry', async () => {
    const app = await startApp({ isOffline: true });
    await getQueueApi(app).submitBooking(buildSubmission(19));
    await getQueueApi(app).submitBooking(buildSubmission(19, { note: 'Traz a bola' }));

    await setNetwork(app, true);

    expect(app.server.getRequests('POST /bookings')).toMatchObject([
      { body: { note: 'Traz a bola' } },
    ]);
  });

  it('never sends a discarded entry', async () => {
    const app = await startApp({ isOffline: true });
    await getQueueApi(app).submitBooking(buildSubmission(19));

    await getQueueApi(app).discardBooking('booking-at-19');
    await setNetwork(app, true);

    expect(listStoredIds(app)).toEqual([]);
  });

  it('creates a quick-added customer whose first booking was discarded', async () => {
    const app = await startApp({ isOffline: true, customers: [] });
    const customerId = newCustomer.id;
    await getQueueApi(app).submitBooking({ ...buildSubmission(19, { customerId }), newCustomer });
    await getQueueApi(app).submitBooking(buildSubmission(20, { customerId }));

    await getQueueApi(app).discardBooking('booking-at-19');
    await setNetwork(app, true);

    expect(getCustomers(app)).toMatchObject([newCustomer]);
    expect(listStoredIds(app)).toEqual(['booking-at-20']);
  });

  it('keeps an entry editable while the server is known to be down', async () => {
    const app = await startApp();
    app.server.isDown = true;
    await syncApp(app);

    await getQueueApi(app).submitBooking(buildSubmission(19));
    await syncApp(app);

    expect(getQueue(app)).toMatchObject([{ status: 'queued' }]);
  });
});

describe('with an unknown outcome', () => {
  async function startWithSentBooking() {
    const app = await startApp();
    app.server.isDown = true;
    await getQueueApi(app).submitBooking(buildSubmission(19));
    return app;
  }

  it('refuses an edit', async () => {
    const app = await startWithSentBooking();

    const edit = getQueueApi(app).submitBooking(buildSubmission(20, { id: 'booking-at-19' }));

    await expect(edit).rejects.toMatchObject({ code: 'booking_being_sent' });
  });

  it('refuses a discard', async () => {
    const app = await startWithSentBooking();

    const discard = getQueueApi(app).discardBooking('booking-at-19');

    await expect(discard).rejects.toMatchObject({ code: 'booking_being_sent' });
  });

  it.each([
    ['a rate limit', createProblem(429, 'rate_limited')],
    ['a server fault', createProblem(500, 'internal_error')],
    ['an unavailable database', createProblem(503, 'service_unavailable')],
    ['a dropped connection', new NetworkFailure()],
  ])('keeps the entry for a retry after %s', async (_name, failure) => {
    const app = await startApp({ handlers: { 'POST /bookings': () => Promise.reject(failure) } });

    const result = await getQueueApi(app).submitBooking(buildSubmission(19));

    expect(result).toEqual({ status: 'queued' });
    expect(getQueue(app)).toMatchObject([{ status: 'sending' }]);
  });

  it('sends the later entries when one keeps causing a server fault', async () => {
    const app = await startApp({ isOffline: true });
    app.server.on('POST /bookings', ({ body }) => {
      if (body.id === 'booking-at-19') throw createProblem(500, 'internal_error');
      return app.backend.createBooking(body);
    });
    await getQueueApi(app).submitBooking(buildSubmission(19));
    await getQueueApi(app).submitBooking(buildSubmission(20));

    await setNetwork(app, true);

    expect(listStoredIds(app)).toEqual(['booking-at-20']);
  });
});

describe('rejected', () => {
  it('stays in the queue with the reason, and is not sent again', async () => {
    const app = await startWithRejectedBooking();

    await syncApp(app);

    expect(getQueue(app)).toMatchObject([
      { status: 'rejected', rejection: { code: 'slot_conflict' } },
    ]);
    expect(app.server.getRequests('POST /bookings')).toHaveLength(1);
  });

  it('does not block the entries after it', async () => {
    const app = await startApp({ isOffline: true });
    await getQueueApi(app).submitBooking(buildSubmission(19));
    await getQueueApi(app).submitBooking(buildSubmission(20));
    app.backend.putRow('booking', buildBooking({ id: 'rival' }));

    await setNetwork(app, true);

    expect(listStoredIds(app)).toEqual(['rival', 'booking-at-20']);
  });

  it('carries the new price after price_changed', async () => {
    const problem = createProblem(409, 'price_changed', { priceCents: 12_000 });
    const handlers = { 'POST /bookings': () => Promise.reject(problem) };
    const app = await startApp({ isOffline: true, handlers });
    await getQueueApi(app).submitBooking(buildSubmission(19));

    await setNetwork(app, true);

    expect(getQueue(app)[0]?.rejection).toEqual({ code: 'price_changed', priceCents: 12_000 });
  });

  it('leaves the queue when rescheduled to a free slot', async () => {
    const app = await startWithRejectedBooking();

    await getQueueApi(app).submitBooking(buildSubmission(20, { id: 'booking-at-19' }));

    expect(getQueue(app)).toEqual([]);
    expect(listStoredIds(app)).toEqual(['rival', 'booking-at-19']);
  });

  it('stays in the queue when the rescheduling is refused too', async () => {
    const app = await startWithRejectedBooking();

    const submission = getQueueApi(app).submitBooking(buildSubmission(19));

    await expect(submission).rejects.toMatchObject({ code: 'slot_conflict' });
    expect(getQueue(app)).toMatchObject([{ status: 'rejected' }]);
  });

  it('can be saved again after its stored copy was deleted on another device', async () => {
    const app = await startApp({ isOffline: true });
    await getQueueApi(app).submitBooking(buildSubmission(19));
    app.backend.deleteRow('booking', 'booking-at-19');
    await setNetwork(app, true);

    const result = await getQueueApi(app).submitBooking(buildSubmission(19));

    expect(result.status).toBe('saved');
  });
});
