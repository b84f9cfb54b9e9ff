import { createId } from './createId';

beforeEach(() => jest.useFakeTimers({ now: 0x01a2ff325fa7 }));
afterEach(() => jest.useRealTimers());

it('creates a version 7 UUID that starts with the time', () => {
  expect(createId()).toMatch(/^01a2ff32-5fa7-7[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/);
});

it('creates different ids in the same millisecond', () => {
  expect(createId()).not.toBe(createId());
});
