import { QueryObserver } from '@tanstack/react-query';

import { flushPromises, restartApp, startApp, type TestApp } from '@test/app';
import { buildBooking } from '@test/builders';
import { createDeferred, saveCache, syncApp } from '@test/syncState';

import { getServerQueryKey } from './queryClient';

const TASKS_KEY = getServerQueryKey('tasks', 'confirm');

function buildPages(...pages: object[][]) {
  return {
    pages: pages.map((bookings) => ({ bookings })),
    pageParams: pages.map((_, index) => index),
  };
}

async function restartOffline(app: TestApp) {
  await saveCache(app);
  return (await restartApp(app, { isOffline: true })).runtime.queryClient;
}

describe('after a restart without a network', () => {
  it.each(['tasks', 'priceRules', 'series', 'closures'])('%s keep their data', async (name) => {
    const app = await startApp();
    app.runtime.queryClient.setQueryData(getServerQueryKey(name, 'list'), [{ id: 'row-1' }]);

    const queryClient = await restartOffline(app);

    expect(queryClient.getQueryData(getServerQueryKey(name, 'list'))).toEqual([{ id: 'row-1' }]);
  });

  it('a report has no data', async () => {
    const app = await startApp();
    app.runtime.queryClient.setQueryData(getServerQueryKey('report'), { revenueCents: 1 });

    const queryClient = await restartOffline(app);

    expect(queryClient.getQueryData(getServerQueryKey('report'))).toBeUndefined();
  });

  it('a paged list has its first page only', async () => {
    const app = await startApp();
    app.runtime.queryClient.setQueryData(TASKS_KEY, buildPages([{ id: 'a' }], [{ id: 'b' }]));

    const queryClient = await restartOffline(app);

    expect(queryClient.getQueryData(TASKS_KEY)).toEqual(buildPages([{ id: 'a' }]));
  });

  it('a result last loaded over a week ago is gone', async () => {
    const app = await startApp();
    app.runtime.queryClient.setQueryData(TASKS_KEY, buildPages([]), { updatedAt: 1 });

    const queryClient = await restartOffline(app);

    expect(queryClient.getQueryData(TASKS_KEY)).toBeUndefined();
  });

  it('a restored result is stale, so its screen requests it again', async () => {
    const app = await startApp();
    app.runtime.queryClient.setQueryData(TASKS_KEY, buildPages([]));

    const queryClient = await restartOffline(app);

    expect(queryClient.getQueryState(TASKS_KEY)?.isInvalidated).toBe(true);
  });
});

describe("a customer's deletion", () => {
  const booking = buildBooking({ note: 'Marina traz a rede', cancelReason: 'Marina viajou' });
  const erasedBooking = { ...booking, note: '', cancelReason: null };

  it('erases their text from a result that no screen shows', async () => {
    const app = await startApp();
    const queryKey = getServerQueryKey('booking', booking.id);
    app.runtime.queryClient.setQueryData(queryKey, booking);
    app.backend.deleteRow('customer', booking.customerId);

    await syncApp(app);

    expect(app.runtime.queryClient.getQueryData(queryKey)).toEqual(erasedBooking);
  });

  it('erases their text from the stored results, also when a snapshot reports it', async () => {
    const app = await startApp();
    app.runtime.queryClient.setQueryData(TASKS_KEY, buildPages([booking]));
    app.backend.deleteRow('customer', booking.customerId);
    app.backend.epoch++;
    await syncApp(app);

    const queryClient = await restartOffline(app);

    expect(queryClient.getQueryData(TASKS_KEY)).toEqual(buildPages([erasedBooking]));
  });

  it("keeps another customer's text", async () => {
    const app = await startApp();
    app.runtime.queryClient.setQueryData(TASKS_KEY, buildPages([booking]));
    app.backend.deleteRow('customer', 'customer-2');

    await syncApp(app);

    expect(app.runtime.queryClient.getQueryData(TASKS_KEY)).toEqual(buildPages([booking]));
  });
});

it('requests a result again when a change arrived during its first load', async () => {
  const app = await startApp();
  const delay = createDeferred();
  const observer = new QueryObserver(app.runtime.queryClient, {
    queryKey: getServerQueryKey('bookingCount'),
    queryFn: async () => {
      const bookingCount = app.backend.listRows('booking').length;
      await delay.promise;
      return bookingCount;
    },
  });
  observer.subscribe(() => undefined);
  app.backend.putRow('booking', buildBooking());
  await syncApp(app);

  delay.resolve();
  await flushPromises();

  expect(observer.getCurrentResult().data).toBe(1);
  observer.destroy();
});
