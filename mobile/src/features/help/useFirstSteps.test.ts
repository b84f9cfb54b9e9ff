import { renderHookAsync } from '@testing-library/react-native';

import { startApp } from '@test/app';
import { buildBooking } from '@test/builders';
import { createWrapper } from '@test/render';

import { useFirstSteps } from './useFirstSteps';

it("counts a series' future game as the first booking", async () => {
  const app = await startApp({ bookings: [buildBooking({ seriesId: 'series-1' })] });

  const { result } = await renderHookAsync(useFirstSteps, { wrapper: createWrapper(app) });

  expect(result.current.find(({ id }) => id === 'booking')?.isDone).toBe(true);
});
