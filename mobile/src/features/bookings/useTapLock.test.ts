import { act, renderHook } from '@testing-library/react-native';

import { useTapLock } from './useTapLock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderLockedHook(elapsedMs: number) {
  const { result } = renderHook(useTapLock);
  act(() => result.current.lockTaps());
  act(() => jest.advanceTimersByTime(elapsedMs));
  return result.current;
}

describe('useTapLock', () => {
  it('blocks taps within the interval of a double tap', () => {
    expect(renderLockedHook(300).lockStyle.pointerEvents).toBe('none');
  });

  it('accepts taps again after half a second', () => {
    expect(renderLockedHook(500).lockStyle.pointerEvents).toBeUndefined();
  });
});
