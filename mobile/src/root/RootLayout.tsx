import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { FeedbackProvider } from '@/components';
import { useSession } from '@/session';

import { RootNavigator } from './RootNavigator';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { status } = useSession();
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'restoring';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <FeedbackProvider>
          <RootNavigator />
        </FeedbackProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
