import { buildBooking, buildCourt, buildFacility, TODAY } from '@test/builders';

import { formatTimeRange, HOUR_MS } from '@/utils/time';

import { buildColumns } from './columns';
import { createGridLayout, getGridRange } from './gridLayout';

const facility = buildFacility();

function getRangeText(start: string, end: string) {
  const booking = buildBooking({
    startsAt: `${TODAY}T${start}:00-03:00`,
    endsAt: `${TODAY}T${end}:00-03:00`,
  });
  const columns = buildColumns([buildCourt()], { bookings: [booking], blocks: [] }, []);
  const range = getGridRange(facility, TODAY, columns);
  return range && formatTimeRange(range.start, range.end, facility.timezone);
}

function createLayout(columnCount: number) {
  const range = { start: 0, end: HOUR_MS, slotMinutes: 60 };
  return createGridLayout({ ...range, columnCount, windowWidth: 364, fontScale: 1 });
}

describe('getGridRange', () => {
  it.each([
    ['10:00', '11:00', '08:00–22:00'],
    ['06:30', '07:30', '06:00–22:00'],
    ['21:30', '22:30', '08:00–23:00'],
  ])('with a booking from %s to %s spans %s', (start, end, expectedRange) => {
    expect(getRangeText(start, end)).toBe(expectedRange);
  });

  it('is null for a closed day without bookings', () => {
    expect(getGridRange(buildFacility({ openingHours: [] }), TODAY, [])).toBeNull();
  });
});

describe('createGridLayout', () => {
  it('shares the width among up to four courts', () => {
    expect(createLayout(4)).toMatchObject({ columnWidth: 80, isScrollable: false });
  });

  it('scrolls from five courts on', () => {
    expect(createLayout(5).isScrollable).toBe(true);
  });
});
