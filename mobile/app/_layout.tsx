import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/app/app-providers';
import { RootNavigator } from '@/components/app/root-navigator';
import { useAppFonts } from '@/hooks/use-app-fonts';

export { ErrorScreen as ErrorBoundary } from '@/screens/error-screen';

// The splash screen stays until the fonts and the stored session have loaded.
void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const areFontsReady = useAppFonts();
  return <AppProviders>{areFontsReady && <RootNavigator />}</AppProviders>;
}
