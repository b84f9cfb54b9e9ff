import { buildBooking, buildCourt, buildFacilityConfig } from '@test/builders';
import { renderScreen } from '@test/render';
import { act, screen } from '@testing-library/react-native';

import { CalendarScreen } from '../CalendarScreen';
import * as freeSlotCell from './FreeSlotCell';

const courts = [1, 2, 3].map((number) =>
  buildCourt({ id: `court-${number}`, name: `Quadra ${number}`, sortOrder: number }),
);

it("re-renders only the changed court's column on a live change", async () => {
  const cellSpy = jest.spyOn(freeSlotCell, 'FreeSlotCell');
  const { backend, runtime } = await renderScreen(<CalendarScreen />, {
    config: buildFacilityConfig({ courts }),
    bookings: [buildBooking()],
  });
  cellSpy.mockClear();

  backend.putRow('booking', buildBooking({ id: 'booking-2', courtId: 'court-2' }));
  await act(() => runtime.syncEngine.syncNow());

  expect(await screen.findByLabelText(/^Marina Costa, Quadra 2/)).toBeOnTheScreen();
  const renderedCourtIds = new Set(cellSpy.mock.calls.map(([props]) => props.court.id));
  expect([...renderedCourtIds]).toEqual(['court-2']);
});
