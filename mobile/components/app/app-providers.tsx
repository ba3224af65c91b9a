import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AccountThemeProvider } from '@/components/app/account-theme-provider';
import { QueryProvider } from '@/components/app/query-provider';
import { ToastProvider } from '@/components/ui/toast';
import { ConnectivityProvider } from '@/contexts/connectivity-context';
import { SessionProvider } from '@/contexts/session-context';

/** The providers of every route, signed in or not. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ConnectivityProvider>
          <SessionProvider>
            <AccountThemeProvider>
              <QueryProvider>
                <ToastProvider>{children}</ToastProvider>
              </QueryProvider>
            </AccountThemeProvider>
          </SessionProvider>
        </ConnectivityProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
