import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';
import { AlertEffects } from '@/features/notifications/AlertEffects';
import { useSession } from '@/session';
import { useOptionalFacilityConfig } from '@/sync';
import { HomePathContext } from '@/utils/homePathContext';

import { getAccessStage } from './access';
import { RouteErrorBoundary } from './RouteErrorBoundary';
import { getHomePath, ROUTE_GROUPS } from './routes';
import { UnavailableScreen } from './UnavailableScreen';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };
// Not a native `presentation`: iOS would show any screen opened above it, such as a notification's
// booking, as a page sheet with the wrong safe area.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootNavigator(): ReactElement {
  const stage = getAccessStage(useSession(), useOptionalFacilityConfig() !== undefined);
  if (stage === 'unavailable') return <UnavailableScreen />;

  return (
    <HomePathContext value={getHomePath(stage)}>
      <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={RouteErrorBoundary}>
        {ROUTE_GROUPS.map(({ stages, screens, modals = [] }) => (
          <Stack.Protected key={screens[0]} guard={stages.includes(stage)}>
            {[...screens, ...modals].map((name) => (
              <Stack.Screen
                key={name}
                name={name}
                options={modals.includes(name) ? MODAL_OPTIONS : undefined}
              />
            ))}
          </Stack.Protected>
        ))}
      </Stack>
      {(stage === 'owner' || stage === 'manager') && <AlertEffects />}
    </HomePathContext>
  );
}
