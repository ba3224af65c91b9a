import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useSession } from '@/contexts/session-context';

/** Offers the sign-in routes without a session, and all others with one. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useSession().session !== null;

  useEffect(() => SplashScreen.hide(), []);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
        <Stack.Screen name="sign-in" dangerouslySingular />
      </Stack.Protected>
    </Stack>
  );
}
