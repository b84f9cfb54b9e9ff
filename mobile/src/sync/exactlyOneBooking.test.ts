import { flushPromises, restartApp, startApp, type TestApp } from '@test/app';
import { buildSubmission } from '@test/builders';
import { createTokenPair } from '@test/fakeBackend';
import { createProblem, NetworkFailure } from '@test/fakeServer';
import { getDay, getQueue, saveCache, setNetwork, syncApp } from '@test/syncState';

function submitBooking(app: TestApp) {
  return app.runtime.syncEngine.queue.submitBooking(buildSubmission(19));
}

/** What the calendar would draw: saved bookings and queue entries. */
function countVisibleBookings(app: TestApp) {
  return (getDay(app)?.bookings.length ?? 0) + getQueue(app).length;
}

function expectOneSavedBooking(app: TestApp) {
  expect(app.backend.listRows('booking')).toMatchObject([{ id: 'booking-at-19' }]);
  expect(getDay(app)?.bookings).toMatchObject([{ id: 'booking-at-19' }]);
  expect(getQueue(app)).toEqual([]);
}

function restoreBookingRoute(app: TestApp) {
  app.server.on('POST /bookings', ({ body }) => app.backend.createBooking(body));
}

it('saves one booking when the app is killed while it is queued', async () => {
  const app = await startApp({ isOffline: true });
  await submitBooking(app);

  expectOneSavedBooking(await restartApp(app));
});

it.each([
  ['before', false],
  ['after', true],
])(
  'saves one booking when the app is killed mid-request, %s the commit',
  async (_name, isStored) => {
    const app = await startApp();
    app.server.on('POST /bookings', ({ body }) => {
      if (isStored) app.backend.createBooking(body);
      return new Promise(() => undefined);
    });
    void submitBooking(app);
    await flushPromises();
    restoreBookingRoute(app);

    expectOneSavedBooking(await restartApp(app));
  },
);

it('saves one booking when the response is lost after the commit', async () => {
  const app = await startApp();
  app.server.on('POST /bookings', ({ body }) => {
    app.backend.createBooking(body);
    throw new NetworkFailure();
  });
  await submitBooking(app);

  await syncApp(app);

  expectOneSavedBooking(app);
});

it('saves one booking when the server is down while the phone is online', async () => {
  const app = await startApp();
  app.server.isDown = true;
  await submitBooking(app);
  await syncApp(app);

  app.server.isDown = false;
  await syncApp(app);

  expectOneSavedBooking(app);
});

it('saves one booking when the sign-in expires while it is queued', async () => {
  const app = await startApp({ isOffline: true });
  await submitBooking(app);
  app.server.on('POST /auth/refresh', () => Promise.reject(createProblem(401, 'unauthenticated')));
  const expiredApp = await restartApp(app);
  expect(expiredApp.runtime.session.state.getState().status).toBe('signedOut');

  app.server.on('POST /auth/refresh', () => createTokenPair('user-1'));
  await expiredApp.runtime.session.verifyCode('renata@example.com', '123456');
  await flushPromises();

  expectOneSavedBooking(expiredApp);
});

it('saves one booking when the app reopens after three days', async () => {
  const app = await startApp({ isOffline: true });
  await submitBooking(app);

  expectOneSavedBooking(await restartApp(app, { now: '2027-01-16T10:00:00Z' }));
});

it('shows the booking once after a kill between the response and the cache write', async () => {
  const app = await startApp();
  await saveCache(app);
  await submitBooking(app);

  const restartedApp = await restartApp(app, { isOffline: true });

  expect(countVisibleBookings(restartedApp)).toBe(1);
  await setNetwork(restartedApp, true);
  expectOneSavedBooking(restartedApp);
});

it('drops the queue entry from disk once the cache on disk holds the booking', async () => {
  const app = await startApp();
  await submitBooking(app);
  await saveCache(app);
  app.backend.deleteRow('booking', 'booking-at-19');
  await syncApp(app);
  await saveCache(app);

  expect(countVisibleBookings(await restartApp(app, { isOffline: true }))).toBe(0);
});

it('shows the booking once when a sync delivers it before its response', async () => {
  const app = await startApp();
  app.server.on('POST /bookings', ({ body }) => {
    app.backend.createBooking(body);
    return new Promise(() => undefined);
  });
  void submitBooking(app);
  await flushPromises();

  await syncApp(app);

  expect(countVisibleBookings(app)).toBe(1);
});
