import { renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FeedbackProvider } from '@/components';
import { AppProviders } from '@/root/AppProviders';

import { startApp, type TestApp, type TestAppOptions } from './app';
import { setSearchParams } from './routerMock';

export { createProblem, NetworkFailure } from './fakeServer';

export interface RenderOptions extends TestAppOptions {
  /** What `useLocalSearchParams` returns. */
  params?: Record<string, string>;
}

/** The providers of `app`, for the `wrapper` option of `render` and `renderHook`. */
export function createWrapper({ runtime }: TestApp) {
  return function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders runtime={runtime}>
        <GestureHandlerRootView>
          <FeedbackProvider>{children}</FeedbackProvider>
        </GestureHandlerRootView>
      </AppProviders>
    );
  };
}

/** Renders `element` in a signed-in, synced app. Query it through Testing Library's `screen`. */
export async function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const app = await startApp(options);
  setSearchParams(options.params ?? {});
  await renderAsync(element, { wrapper: createWrapper(app) });
  return app;
}
