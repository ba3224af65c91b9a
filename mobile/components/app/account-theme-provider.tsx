import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { ThemeProvider, useTheme } from '@/contexts/theme-context';

/** Applies the account's theme to the app's components and to the native views around them. */
export function AccountThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useServices();
  const preference = useSession().session?.account.theme ?? 'system';

  useEffect(() => {
    system.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [system, preference]);

  return (
    <ThemeProvider preference={preference}>
      <NativeTheme>{children}</NativeTheme>
    </ThemeProvider>
  );
}

/** Colors the status bar and the backgrounds that show during a screen transition. */
function NativeTheme({ children }: { children: ReactNode }): ReactElement {
  const { colorScheme, colors } = useTheme();
  const isDark = colorScheme === 'dark';
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors.background],
  );

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </NavigationThemeProvider>
  );
}
