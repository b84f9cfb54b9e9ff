import { scrubEvent, scrubText } from './crashScrubbing';

it.each([
  ['Invalid phone (11) 98765-4321', 'Invalid phone [removed]'],
  ['Invalid phone +5511987654321', 'Invalid phone [removed]'],
  ['No user for marina.costa@example.com', 'No user for [removed]'],
  ['No customer named Conceição Araújo', 'No customer named [removed] [removed]'],
  ['Marina Costa is not valid', '[removed] [removed] is not valid'],
  ['Unexpected value "joão da silva"', 'Unexpected value [removed]'],
  [
    'Cannot open https://wa.me/5511987654321?text=Oi%20Marina',
    'Cannot open https://wa.me/[removed][removed]',
  ],
  [
    'Invalid token eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJzdWIiOiIxIn0.c2ln',
    'Invalid token [removed]',
  ],
])('scrubs %p', (text, expected) => {
  expect(scrubText(text)).toBe(expected);
});

it.each([
  "Cannot read property 'startsAt' of undefined",
  'PATCH /bookings/{id} failed with internal_error',
  'useFacilityConfig was called outside a member route',
])('keeps the technical message %p', (text) => {
  expect(scrubText(text)).toBe(text);
});

it('removes personal data from every part of an event', () => {
  const event = scrubEvent({
    type: undefined,
    message: 'Failed for marina@example.com',
    user: { email: 'marina@example.com' },
    request: { url: 'https://api.test/customers?name=Marina' },
    breadcrumbs: [{ message: 'Touched Marina' }],
    extra: { customer: { name: 'Marina' } },
    contexts: { device: { name: 'iPhone de Marina' }, form: { name: 'Marina' } },
    exception: { values: [{ type: 'Error', value: 'No phone for Marina' }] },
  });

  expect(JSON.stringify(event)).not.toMatch(/marina/i);
});

it.each([
  ['Error', 'no contact named marina costa', '[removed]'],
  ['TypeError', 'Cannot call +5511987654321', 'Cannot call [removed]'],
  ['ApiError', 'GET /sync failed with internal_error', 'GET /sync failed with internal_error'],
])('reports the %s message %p as %p', (type, value, expected) => {
  const event = scrubEvent({ type: undefined, exception: { values: [{ type, value }] } });

  expect(event.exception?.values).toEqual([{ type, value: expected }]);
});

it('keeps the stack trace', () => {
  const stacktrace = { frames: [{ function: 'BookingDetailScreen', lineno: 12 }] };

  const event = scrubEvent({ type: undefined, exception: { values: [{ stacktrace }] } });

  expect(event.exception?.values?.[0]?.stacktrace).toEqual(stacktrace);
});
