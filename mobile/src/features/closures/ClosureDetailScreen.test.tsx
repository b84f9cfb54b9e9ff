import { screen } from '@testing-library/react-native';

import { renderScreen } from '@test/render';

import { ClosureDetailScreen } from './ClosureDetailScreen';

const closure = {
  id: 'closure-1',
  courtIds: ['court-1'],
  startsAt: '2027-01-13T21:00:00Z',
  endsAt: '2027-01-14T01:00:00Z',
  reason: 'Chuva',
  notifiedCustomerIds: [],
  liftedAt: null,
};

it.each([
  ['before it starts', '2027-01-13T20:00:00Z', 1],
  ['while it lasts', '2027-01-13T22:00:00Z', 1],
  ['but not once it has ended', '2027-01-14T01:00:00Z', 0],
])('offers to lift a closure %s', async (_, now, buttonCount) => {
  await renderScreen(<ClosureDetailScreen />, {
    now,
    params: { id: closure.id },
    handlers: { 'GET /court-closures/{id}': () => ({ closure, bookings: [] }) },
  });

  await screen.findByText('Chuva');

  expect(screen.queryAllByRole('button', { name: 'Reabrir quadras' })).toHaveLength(buttonCount);
});
