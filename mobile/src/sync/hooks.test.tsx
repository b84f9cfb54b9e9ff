import { act, renderHookAsync, waitFor } from '@testing-library/react-native';

import { useApi } from '@/api';
import { flushPromises, startApp, type TestApp } from '@test/app';
import { buildBlock, buildBooking, buildCustomer, buildSubmission, TODAY } from '@test/builders';
import { createWrapper } from '@test/render';
import { createDeferred, getDay, setNetwork, syncApp } from '@test/syncState';

import { useCustomer, useCustomers, useDaySchedule, useServerQuery, useWrite } from '.';

const UNCACHED_DATE = '2027-06-01';

function renderAppHook<Result, Props>(
  app: TestApp,
  useHook: (props: Props) => Result,
  initialProps?: Props,
) {
  return renderHookAsync(useHook, { wrapper: createWrapper(app), initialProps });
}

describe('useDaySchedule', () => {
  it('changes to a cached day with no request', async () => {
    const booking = buildBooking({ businessDate: '2027-01-30' });
    const app = await startApp({ bookings: [booking] });
    const { result, rerenderAsync } = await renderAppHook(app, useDaySchedule, TODAY);
    const requestCount = app.server.countRequests();

    await rerenderAsync('2027-01-30');

    expect(result.current).toMatchObject({ status: 'ready', schedule: { bookings: [booking] } });
    expect(app.server.countRequests()).toBe(requestCount);
  });

  it('loads a day that is not cached', async () => {
    const app = await startApp({ bookings: [buildBooking({ businessDate: UNCACHED_DATE })] });

    const { result } = await renderAppHook(app, useDaySchedule, UNCACHED_DATE);

    await waitFor(() => expect(result.current.schedule?.bookings).toHaveLength(1));
  });

  it('gives no schedule for a day that is not cached while offline', async () => {
    const app = await startApp({ isOffline: true });

    const { result } = await renderAppHook(app, useDaySchedule, UNCACHED_DATE);

    await waitFor(() => expect(result.current.status).toBe('offline'));
    expect(result.current.schedule).toBeUndefined();
  });

  it('loads the missing day on reconnection', async () => {
    const app = await startApp({ isOffline: true });
    const { result } = await renderAppHook(app, useDaySchedule, UNCACHED_DATE);
    await waitFor(() => expect(result.current.status).toBe('offline'));

    await act(() => setNetwork(app, true));

    await waitFor(() => expect(result.current.status).toBe('ready'));
  });

  it('loads a distant day again after a snapshot drops it', async () => {
    const app = await startApp();
    const { result } = await renderAppHook(app, useDaySchedule, UNCACHED_DATE);
    await waitFor(() => expect(result.current.status).toBe('ready'));
    app.backend.putRow('booking', buildBooking({ businessDate: UNCACHED_DATE }));
    app.backend.epoch++;

    await act(() => syncApp(app));

    await waitFor(() => expect(result.current.schedule?.bookings).toHaveLength(1));
  });
});

describe('customers', () => {
  it('include a quick-added customer who is still in the queue', async () => {
    const app = await startApp({ isOffline: true, customers: [] });
    const newCustomer = { id: 'customer-2', name: 'Bia Souza', phone: '+5513991234567' };
    await app.runtime.syncEngine.queue.submitBooking({ ...buildSubmission(), newCustomer });

    const { result } = await renderAppHook(app, () => [useCustomers(), useCustomer('customer-2')]);

    expect(result.current).toMatchObject([[newCustomer], newCustomer]);
  });

  it('render useCustomer only when that customer changes', async () => {
    const app = await startApp();
    const useObservedCustomer = jest.fn(useCustomer);
    await renderAppHook(app, useObservedCustomer, 'customer-1');
    const list = await renderAppHook(app, useCustomers);
    app.backend.putRow('customer', buildCustomer({ id: 'customer-2' }));

    await act(() => syncApp(app));

    await waitFor(() => expect(list.result.current).toHaveLength(2));
    expect(useObservedCustomer).toHaveBeenCalledTimes(1);
  });
});

describe('useWrite', () => {
  function useCreateBlock() {
    const api = useApi();
    return useWrite({
      mutationFn: () => api.post('/blocks', { body: buildBlock() }),
      getChanges: (block) => ({ blocks: [block] }),
    });
  }

  it('puts the response in the cache without waiting for a sync', async () => {
    const app = await startApp({
      handlers: { 'POST /blocks': ({ body }) => body, 'GET /sync': () => new Promise(() => {}) },
    });
    const { result } = await renderAppHook(app, useCreateBlock);

    await act(() => result.current.mutateAsync());

    expect(getDay(app)?.blocks).toEqual([buildBlock()]);
  });

  it('refuses offline without a request', async () => {
    const app = await startApp({ isOffline: true });
    const { result } = await renderAppHook(app, useCreateBlock);

    await act(() =>
      expect(result.current.mutateAsync()).rejects.toMatchObject({ code: 'offline' }),
    );

    expect(app.server.getRequests('POST /blocks')).toEqual([]);
  });

  it('does not bring back a row that was deleted while the response was delayed', async () => {
    const app = await startApp();
    const delay = createDeferred();
    app.server.on('POST /blocks', async ({ body }) => {
      app.backend.putRow('block', body);
      await delay.promise;
      return body;
    });
    const { result } = await renderAppHook(app, useCreateBlock);

    await act(async () => {
      result.current.mutate();
      await flushPromises();
      app.backend.deleteRow('block', 'block-1');
      await syncApp(app);
      delay.resolve();
      await flushPromises();
    });

    expect(getDay(app)?.blocks).toEqual([]);
  });
});

describe('useServerQuery', () => {
  it('refetches after a change on the server', async () => {
    const app = await startApp();
    const queryFn = async () => app.backend.listRows('booking').length;
    const { result } = await renderAppHook(app, () => useServerQuery({ queryKey: ['n'], queryFn }));
    await waitFor(() => expect(result.current.data).toBe(0));
    app.backend.putRow('booking', buildBooking());

    await act(() => syncApp(app));

    await waitFor(() => expect(result.current.data).toBe(1));
  });
});
