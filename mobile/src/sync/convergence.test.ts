import { addDays, listDates } from '@/utils/time';
import { flushPromises, startApp } from '@test/app';
import { buildBooking, buildCustomer, TODAY } from '@test/builders';
import { NetworkFailure } from '@test/fakeServer';
import { getCustomers, getDay, syncApp } from '@test/syncState';

const STEP_COUNT = 150;
const DATES = listDates(TODAY, addDays(TODAY, 9));

/** The Park-Miller generator. Returns integers from 0 to `limit` - 1. */
function createRandom(seed: number) {
  let state = seed;
  return (limit: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

function sortById<Row extends { id: string }>(rows: readonly Row[] = []) {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id));
}

it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  'ends equal to the server after random writes with delayed and lost responses (seed %i)',
  async (seed) => {
    const random = createRandom(seed);
    const app = await startApp();
    const { backend, server } = app;
    const { cache, syncNow } = app.runtime.syncEngine;
    const pendingResponses: (() => void)[] = [];
    let isNetworkHealthy = false;

    function delayResponse<Body>(body: Body) {
      if (isNetworkHealthy) return Promise.resolve(body);
      return new Promise<Body>((resolve, reject) => {
        pendingResponses.push(() =>
          random(8) === 0 ? reject(new NetworkFailure()) : resolve(body),
        );
      });
    }

    function writeBooking(version: number) {
      const businessDate = DATES[random(DATES.length)];
      const id = `booking-${random(12)}`;
      return backend.putRow('booking', buildBooking({ id, businessDate, version }));
    }

    function writeFromThisDevice(version: number) {
      const checkpoint = cache.getCheckpoint();
      delayResponse(writeBooking(version))
        .then((booking) => cache.applyWrite({ bookings: [booking] }, checkpoint))
        .catch(() => undefined);
    }

    const deliverResponse = () =>
      pendingResponses.splice(random(pendingResponses.length), 1)[0]?.();
    const actions = [
      writeBooking,
      writeFromThisDevice,
      () => backend.deleteRow('booking', `booking-${random(12)}`),
      (step: number) => {
        const id = `customer-${random(5)}`;
        backend.putRow('customer', buildCustomer({ id, bookingCount: step }));
      },
      () => backend.deleteRow('customer', `customer-${random(5)}`),
      () => random(5) === 0 && backend.epoch++,
      () => void syncNow(),
      deliverResponse,
      deliverResponse,
    ];
    server.on('GET /sync', ({ query }) => delayResponse(backend.getSync(query.since)));
    server.on('GET /schedule', ({ query }) =>
      delayResponse(backend.getSchedule(query.from!, query.to!)),
    );

    for (let step = 0; step < STEP_COUNT; step++) {
      actions[random(actions.length)]?.(step);
      await flushPromises();
    }
    isNetworkHealthy = true;
    while (pendingResponses.length > 0) {
      deliverResponse();
      await flushPromises();
    }
    await syncApp(app);

    expect(sortById(getCustomers(app))).toEqual(sortById(backend.listRows('customer')));
    expect(DATES.map((date) => sortById(getDay(app, date)?.bookings))).toEqual(
      DATES.map((date) => sortById(backend.getSchedule(date, date).bookings)),
    );
  },
);
