import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/state-view';
import { ThemeProvider } from '@/contexts/theme-context';

/** Replaces the root layout after a render error, so it mounts the providers that it needs. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <KeyboardProvider>
      <ThemeProvider preference="system">
        <Screen>
          <StateView
            tone="error"
            icon="alert-circle-outline"
            title="Something went wrong"
            message="Perfora couldn’t show this screen. Your stamps are safe."
            action={{ label: 'Try again', onPress: () => void retry() }}
          />
        </Screen>
      </ThemeProvider>
    </KeyboardProvider>
  );
}
