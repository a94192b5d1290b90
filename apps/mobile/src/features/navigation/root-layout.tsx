import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { FONT_SOURCES } from '@/constants/fonts';
import { useColorSchemeName } from '@/constants/theme';
import { useAuthSession } from '@/features/account/use-auth-session';
import { watchConnectivity } from '@/lib/connectivity';
import { useUid } from '@/lib/signed-in-user';

import { RootNavigator } from './root-navigator';
import { SignedInEffects } from './signed-in-effects';

/** Holds the splash screen for local reads only: fonts and the stored user's data. */
export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isSessionRestored = useAuthSession();
  const uid = useUid();
  const colorScheme = useColorSchemeName();
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(watchConnectivity, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <RootNavigator />
        {uid !== null && <SignedInEffects key={uid} />}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
