import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity-context';
import { useServices } from '@/contexts/services-context';
import { useSession, useSessionToken } from '@/contexts/session-context';
import { connectLiveUpdates } from '@/services/live-updates';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Keeps the event socket open while the app is online and in the foreground. */
export function useLiveUpdates(onItemsChanged: () => void): void {
  const { apiUrl } = useServices();
  const { accountService } = useSession();
  const token = useSessionToken();
  const isOnline = useIsOnline();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const shouldConnect = isOnline && appState !== 'background';

  useEffect(() => {
    if (shouldConnect) {
      const onAccountChanged = (): void => void accountService.refresh();
      return connectLiveUpdates({ apiUrl, token, onItemsChanged, onAccountChanged });
    }
  }, [shouldConnect, apiUrl, token, onItemsChanged, accountService]);
}
