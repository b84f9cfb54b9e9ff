import { flushPromises, restartApp, startApp, type TestApp } from '@test/app';
import { buildMe, buildSubmission } from '@test/builders';
import { createProblem, NetworkFailure } from '@test/fakeServer';
import { createDeferred, getCustomers, getQueue, saveCache, syncApp } from '@test/syncState';

function getState(app: TestApp) {
  return app.runtime.session.state.getState();
}

function listStoredValues(app: TestApp) {
  return [...app.services.disk.rows.keys()].map((key) => key.split('.')[2]);
}

/** Signed in, with the cache on disk and one booking that the server has not received. */
async function startWithQueuedBooking() {
  const app = await startApp({ isOffline: true });
  await app.runtime.syncEngine.queue.submitBooking(buildSubmission());
  await saveCache(app);
  return app;
}

describe('signing in', () => {
  it('loads the facility before it resolves', async () => {
    const app = await startApp({ isSignedOut: true });

    await app.runtime.session.verifyCode('renata@example.com', '123456');

    expect(getState(app)).toMatchObject({ status: 'signedIn', me: app.backend.me });
    expect(app.runtime.syncEngine.cache.getFacilityConfig()).toBeDefined();
  });

  it('stays signed out after a wrong code', async () => {
    const problem = createProblem(401, 'invalid_code');
    const handlers = { 'POST /auth/verify': () => Promise.reject(problem) };
    const app = await startApp({ isSignedOut: true, handlers });

    const signIn = app.runtime.session.verifyCode('renata@example.com', '000000');

    await expect(signIn).rejects.toMatchObject({ code: 'invalid_code' });
    expect(getState(app).status).toBe('signedOut');
  });

  it('keeps the session when the connection drops after the code is accepted', async () => {
    const handlers = { 'GET /me': () => Promise.reject(new NetworkFailure()) };
    const app = await startApp({ isSignedOut: true, handlers });

    await app.runtime.session.verifyCode('renata@example.com', '123456');

    expect(getState(app)).toMatchObject({ status: 'signedIn', me: null });
  });

  it("never sends the previous user's queue as another user", async () => {
    const app = await startWithQueuedBooking();
    await app.runtime.session.expireSession();
    app.backend.me = buildMe({ user: { id: 'user-2', name: 'Caio', email: 'caio@example.com' } });
    app.services.network.emit(true);

    await app.runtime.session.verifyCode('caio@example.com', '123456');
    await flushPromises();

    expect(getQueue(app)).toEqual([]);
    expect(app.server.getRequests('POST /bookings')).toEqual([]);
  });
});

describe('signing out', () => {
  it('erases the cache, the queue, the keys and the reminders, even offline', async () => {
    const app = await startWithQueuedBooking();

    await app.runtime.session.signOut();

    expect(app.services.disk).toEqual({ rows: new Map(), secrets: new Map() });
    expect(getCustomers(app)).toBeUndefined();
    expect(getQueue(app)).toEqual([]);
    expect(app.services.systemNotifications.clearAll).toHaveBeenCalled();
  });

  it('revokes the refresh token and the device token', async () => {
    const app = await startApp({ handlers: { 'PUT /me/device-token': () => undefined } });
    await app.runtime.session.registerDeviceToken('device-1', 'ios');

    await app.runtime.session.signOut();

    expect(app.server.getRequests('POST /auth/sign-out')).toMatchObject([
      { body: { refreshToken: 'refresh-1', deviceToken: 'device-1' } },
    ]);
  });

  it('stops push messages that an earlier launch registered for', async () => {
    const app = await startApp({ handlers: { 'PUT /me/device-token': () => undefined } });
    await app.runtime.session.registerDeviceToken('device-1', 'ios');
    const restartedApp = await restartApp(app, { isOffline: true });

    await restartedApp.runtime.session.signOut();

    expect(restartedApp.services.pushGateway.unregister).toHaveBeenCalled();
  });

  it.each(['GET /me', 'GET /sync'])('ignores a %s response that arrives later', async (route) => {
    const app = await startApp();
    const delay = createDeferred();
    const body = route === 'GET /me' ? app.backend.me : app.backend.getSync();
    app.server.on(route, () => delay.promise.then(() => body));
    void app.runtime.session.reloadMeSilently();
    void app.runtime.syncEngine.syncNow();
    await flushPromises();

    await app.runtime.session.signOut();
    delay.resolve();
    await flushPromises();
    await saveCache(app);

    expect(getState(app).status).toBe('signedOut');
    expect(getCustomers(app)).toBeUndefined();
    expect(listStoredValues(app)).toEqual([]);
  });
});

describe('losing access', () => {
  it("erases a removed member's cache", async () => {
    const app = await startApp({ role: 'manager' });
    await saveCache(app);
    app.backend.me = buildMe({ membership: null });

    app.server.closeStreams();
    await flushPromises();

    expect(getState(app).me?.membership).toBeNull();
    expect(getCustomers(app)).toBeUndefined();
    expect(listStoredValues(app)).toEqual(['account']);
  });

  it("does not send one facility's queue to the member's next facility", async () => {
    const app = await startWithQueuedBooking();
    app.backend.me = buildMe({ membership: { facilityId: 'facility-2', role: 'manager' } });

    const restartedApp = await restartApp(app);

    expect(getQueue(restartedApp)).toEqual([]);
    expect(app.server.getRequests('POST /bookings')).toEqual([]);
  });

  it('returns to sign-in when the refresh token is refused, and keeps the data', async () => {
    const app = await startWithQueuedBooking();
    app.server.on('POST /auth/refresh', () =>
      Promise.reject(createProblem(401, 'unauthenticated')),
    );

    const restartedApp = await restartApp(app);

    expect(getState(restartedApp)).toMatchObject({ status: 'signedOut', wasExpired: true });
    expect(listStoredValues(restartedApp)).toEqual(expect.arrayContaining(['cache', 'queue']));
  });

  it('stays signed in when the refresh gets no response', async () => {
    const app = await startApp();
    app.server.isDown = true;

    const restartedApp = await restartApp(app);
    await syncApp(restartedApp);

    expect(getState(restartedApp).status).toBe('signedIn');
  });
});
