import { buildBooking } from '@test/builders';

import { isAwaitingOutcome, isPastCancellationDeadline } from './bookingRules';

const booking = buildBooking({ startsAt: '2027-01-13T22:00:00Z', endsAt: '2027-01-13T23:00:00Z' });

describe('isPastCancellationDeadline', () => {
  it('is false exactly at the notice period', () => {
    expect(isPastCancellationDeadline(booking, 24, '2027-01-12T22:00:00Z')).toBe(false);
  });

  it('is true one second later', () => {
    expect(isPastCancellationDeadline(booking, 24, '2027-01-12T22:00:01Z')).toBe(true);
  });

  it('is false until the start when there is no notice period', () => {
    expect(isPastCancellationDeadline(booking, 0, booking.startsAt)).toBe(false);
  });
});

describe('isAwaitingOutcome', () => {
  it('is false during the game', () => {
    expect(isAwaitingOutcome(booking, '2027-01-13T22:59:00Z')).toBe(false);
  });

  it('is true once a confirmed booking ends', () => {
    expect(isAwaitingOutcome(booking, booking.endsAt)).toBe(true);
  });

  it('is false for a pending booking', () => {
    expect(isAwaitingOutcome({ ...booking, status: 'pending' }, booking.endsAt)).toBe(false);
  });
});
