import {
  buildBlock,
  buildBooking,
  buildCourt,
  buildCustomer,
  buildFacilityConfig,
  buildNotification,
} from '@test/builders';

import { applyChanges, type CacheState } from './cacheState';

const DATES = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'];

function buildState(): CacheState {
  const days = Object.fromEntries(DATES.map((date) => [date, { bookings: [], blocks: [] }]));
  return applyChanges(
    { facilityConfig: buildFacilityConfig(), customers: [], notifications: [], days },
    {
      customers: [buildCustomer()],
      bookings: [buildBooking(), buildBooking({ id: 'booking-2' })],
      notifications: [buildNotification()],
    },
  );
}

it('takes a moved booking off its previous day', () => {
  const moved = buildBooking({ businessDate: '2027-01-14' });

  const { days } = applyChanges(buildState(), { bookings: [moved] });

  expect(days['2027-01-13']?.bookings).toMatchObject([{ id: 'booking-2' }]);
  expect(days['2027-01-14']?.bookings).toEqual([moved]);
});

it('keeps the identity of the rows and days that a change does not touch', () => {
  const state = buildState();

  const next = applyChanges(state, { bookings: [buildBooking({ status: 'cancelled' })] });

  expect(next.days['2027-01-13']?.bookings[1]).toBe(state.days['2027-01-13']?.bookings[1]);
  expect(next.days['2027-01-13']?.blocks).toBe(state.days['2027-01-13']?.blocks);
  expect(next.days['2027-01-14']).toBe(state.days['2027-01-14']);
  expect(next.customers).toBe(state.customers);
});

it('keeps the identity of a day that receives an equal row again', () => {
  const state = buildState();

  const next = applyChanges(state, { bookings: [buildBooking()] });

  expect(next.days['2027-01-13']).toBe(state.days['2027-01-13']);
});

it('files a block under its days and the day before, whose hours may pass midnight', () => {
  const block = buildBlock({ startsAt: '2027-01-13T03:30:00Z', endsAt: '2027-01-15T03:00:00Z' });

  const { days } = applyChanges(buildState(), { blocks: [block] });

  expect(DATES.filter((date) => days[date]?.blocks.length)).toEqual([
    '2027-01-12',
    '2027-01-13',
    '2027-01-14',
  ]);
});

it('removes deleted rows of every type', () => {
  const next = applyChanges(applyChanges(buildState(), { blocks: [buildBlock()] }), {
    deletions: [
      { type: 'customer', id: 'customer-1' },
      { type: 'booking', id: 'booking-1' },
      { type: 'block', id: 'block-1' },
      { type: 'notification', id: 'notification-1' },
    ],
  });

  expect(next).toMatchObject({
    customers: [],
    notifications: [],
    days: { '2027-01-13': { bookings: [{ id: 'booking-2' }], blocks: [] } },
  });
});

it('orders the courts by sortOrder', () => {
  const court = buildCourt({ id: 'court-0', sortOrder: -1 });

  const { facilityConfig } = applyChanges(buildState(), { courts: [court] });

  expect(facilityConfig.courts.map(({ id }) => id)).toEqual(['court-0', 'court-1']);
});

it('keeps the latest 200 notifications', () => {
  const notifications = Array.from({ length: 250 }, (_, index) =>
    buildNotification({ id: `${index}`, createdAt: new Date(2e12 + index).toISOString() }),
  );

  const next = applyChanges(buildState(), { notifications });

  expect(next.notifications).toHaveLength(200);
  expect(next.notifications[0]?.id).toBe('249');
});
