import { flushPromises, restartApp, startApp, type TestApp } from '@test/app';
import { buildBlock, buildBooking, buildCustomer, buildSubmission } from '@test/builders';
import { createProblem, NetworkFailure } from '@test/fakeServer';
import {
  createDeferred,
  getCustomers,
  getDay,
  getQueue,
  saveCache,
  setForeground,
  setNetwork,
  syncApp,
} from '@test/syncState';

import { SAVE_THROTTLE_MS } from './cachePersister';
import { getBackoffDelay, HEARTBEAT_TIMEOUT_MS } from './eventStream';
import { POLL_INTERVAL_MS } from './syncEngine';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

async function advanceTime(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

function countSyncs(app: TestApp) {
  return app.server.getRequests('GET /sync').length;
}

async function breakStream(app: TestApp) {
  app.server.on('GET /events', () => Promise.reject(new NetworkFailure()));
  app.server.closeStreams();
  await flushPromises();
}

describe('triggers', () => {
  it('applies a change when the stream announces it', async () => {
    const app = await startApp();
    const booking = app.backend.putRow('booking', buildBooking());

    app.server.emitEvent(app.backend.revision);
    await flushPromises();

    expect(getDay(app)?.bookings).toEqual([booking]);
  });

  it('makes no request while heartbeats carry the known revision', async () => {
    const app = await startApp();
    const requestCount = app.server.countRequests();

    for (let heartbeat = 0; heartbeat < 4; heartbeat++) {
      await advanceTime(15_000);
      app.server.emitEvent(app.backend.revision);
      await flushPromises();
    }

    expect(app.server.countRequests()).toBe(requestCount);
  });

  it('polls every 10 seconds while the stream is down', async () => {
    const app = await startApp();
    await breakStream(app);
    const syncCount = countSyncs(app);

    await advanceTime(3 * POLL_INTERVAL_MS);

    expect(countSyncs(app)).toBe(syncCount + 3);
  });

  it('retries the queue by polling although the stream stays open', async () => {
    const app = await startApp();
    app.server.isDown = true;
    await app.runtime.syncEngine.queue.submitBooking(buildSubmission());
    app.server.isDown = false;

    await advanceTime(POLL_INTERVAL_MS);

    expect(getQueue(app)).toEqual([]);
  });

  it('catches up on reconnection', async () => {
    const app = await startApp({ isOffline: true });
    app.backend.putRow('booking', buildBooking());

    await setNetwork(app, true);

    expect(getDay(app)?.bookings).toHaveLength(1);
  });

  it('catches up on returning to the foreground', async () => {
    const app = await startApp();
    await setForeground(app, false);
    app.backend.putRow('booking', buildBooking());

    await setForeground(app, true);

    expect(getDay(app)?.bookings).toHaveLength(1);
  });

  it('neither streams nor polls in the background', async () => {
    const app = await startApp();
    await setForeground(app, false);
    const requestCount = app.server.countRequests();

    await advanceTime(6 * POLL_INTERVAL_MS);

    expect(app.server.countOpenStreams()).toBe(0);
    expect(app.server.countRequests()).toBe(requestCount);
  });

  it('shares one request between simultaneous triggers', async () => {
    const app = await startApp();
    const syncCount = countSyncs(app);

    await Promise.all([1, 2, 3].map(() => app.runtime.syncEngine.syncNow()));

    expect(countSyncs(app)).toBe(syncCount + 1);
  });
});

describe('stream', () => {
  it('replaces a connection that stays silent past the heartbeat timeout', async () => {
    const app = await startApp();

    await advanceTime(HEARTBEAT_TIMEOUT_MS + 1000);

    expect(app.server.getRequests('GET /events')).toHaveLength(2);
    expect(app.server.countOpenStreams()).toBe(1);
  });

  it('reconnects with a new token after the old one expires', async () => {
    const app = await startApp();
    const expiredToken = app.server.getRequests('GET /events')[0]?.accessToken;
    app.server.on('GET /events', ({ accessToken }) => {
      if (accessToken === expiredToken) throw createProblem(401, 'unauthenticated');
      return { revision: app.backend.revision };
    });

    app.server.closeStreams();
    await flushPromises();
    await advanceTime(1000);

    expect(app.server.countOpenStreams()).toBe(1);
  });

  it.each([
    [0, 0, 500],
    [0, 1, 1000],
    [3, 0, 4000],
    [3, 1, 8000],
    [50, 1, 30_000],
  ])('after %i failures and a random value of %i, waits %i ms', (failureCount, random, delayMs) => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(random);

    expect(getBackoffDelay(failureCount)).toBe(delayMs);
  });
});

describe('cache', () => {
  it('loads 7 days back and 35 ahead', async () => {
    const app = await startApp();

    expect(getDay(app, '2027-01-06')).toBeDefined();
    expect(getDay(app, '2027-02-17')).toBeDefined();
  });

  it("files Monday's early block under the Sunday of a week that loads later", async () => {
    const block = buildBlock({ startsAt: '2027-01-11T03:00:00Z', endsAt: '2027-01-11T04:00:00Z' });

    const app = await startApp({ blocks: [block] });

    expect(getDay(app, '2027-01-10')?.blocks).toEqual([block]);
  });

  it('does not create a day from a change alone', async () => {
    const app = await startApp();
    app.backend.putRow('booking', buildBooking({ businessDate: '2027-06-01' }));

    await syncApp(app);

    expect(getDay(app, '2027-06-01')).toBeUndefined();
  });

  it('replaces everything after the database is restored', async () => {
    const app = await startApp({ bookings: [buildBooking()] });
    app.backend.deleteRow('booking', 'booking-1');
    app.backend.deleteRow('customer', 'customer-1');
    app.backend.epoch++;

    await syncApp(app);

    expect(getDay(app)?.bookings).toEqual([]);
    expect(getCustomers(app)).toEqual([]);
  });

  it('corrects a schedule response that a sync overtook', async () => {
    const date = '2027-06-01';
    const app = await startApp({ bookings: [buildBooking({ businessDate: date })] });
    const delay = createDeferred();
    app.server.on('GET /schedule', async ({ query }) => {
      const schedule = app.backend.getSchedule(query.from!, query.to!);
      await delay.promise;
      return schedule;
    });
    void app.runtime.queryClient.fetchQuery(
      app.runtime.syncEngine.scheduleLoader.getWeekQuery(date),
    );
    await flushPromises();
    app.backend.deleteRow('booking', 'booking-1');
    await syncApp(app);

    delay.resolve();
    await flushPromises();

    expect(getDay(app, date)?.bookings).toEqual([]);
  });

  it('opens on the stored calendar and customers with no network', async () => {
    const app = await startApp({ bookings: [buildBooking()], blocks: [buildBlock()] });
    await saveCache(app);

    const restartedApp = await restartApp(app, { isOffline: true });

    expect(restartedApp.runtime.session.state.getState().me).toEqual(app.backend.me);
    expect(getDay(restartedApp)).toEqual({ bookings: [buildBooking()], blocks: [buildBlock()] });
    expect(getCustomers(restartedApp)).toEqual([buildCustomer()]);
  });

  it('continues from the stored cursor after a restart', async () => {
    const app = await startApp();
    await advanceTime(SAVE_THROTTLE_MS);
    const scheduleRequestCount = app.server.getRequests('GET /schedule').length;

    await restartApp(app);

    expect(app.server.getRequests('GET /schedule')).toHaveLength(scheduleRequestCount);
  });

  it('does not rewrite a restored cache that has not changed', async () => {
    const app = await startApp();
    await saveCache(app);
    const restartedApp = await restartApp(app, { isOffline: true });
    const multiSet = jest.spyOn(restartedApp.services.keyValueStore, 'multiSet');

    await advanceTime(SAVE_THROTTLE_MS);
    await setForeground(restartedApp, false);

    expect(multiSet).not.toHaveBeenCalled();
  });

  it('repeats a failed write on leaving the foreground', async () => {
    const app = await startApp({ bookings: [buildBooking()] });
    jest
      .spyOn(app.services.keyValueStore, 'multiSet')
      .mockRejectedValueOnce(new Error('disk full'));
    await advanceTime(SAVE_THROTTLE_MS);

    await setForeground(app, false);

    expect(getDay(await restartApp(app, { isOffline: true }))?.bookings).toEqual([buildBooking()]);
  });

  it('leaves days outside the retained range off the disk', async () => {
    const app = await startApp();
    const { queryClient, syncEngine } = app.runtime;
    await queryClient.fetchQuery(syncEngine.scheduleLoader.getWeekQuery('2027-06-01'));
    await saveCache(app);

    expect(getDay(await restartApp(app, { isOffline: true }), '2027-06-01')).toBeUndefined();
  });
});
