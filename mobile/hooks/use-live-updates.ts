import { useEffect } from 'react';

import { useIsOnline } from '@/contexts/connectivity-context';
import { useServices } from '@/contexts/services-context';
import { useSession, useSessionToken } from '@/contexts/session-context';
import { useIsForeground } from '@/hooks/use-is-foreground';
import { connectLiveUpdates } from '@/services/live-updates';

/** Keeps the event socket open while the app is online and in the foreground. */
export function useLiveUpdates(onItemsChanged: () => void): void {
  const { apiUrl } = useServices();
  const { accountService } = useSession();
  const token = useSessionToken();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const shouldConnect = isOnline && isForeground;

  useEffect(() => {
    if (shouldConnect) {
      const onAccountChanged = (): void => void accountService.refresh();
      return connectLiveUpdates({ apiUrl, token, onItemsChanged, onAccountChanged });
    }
  }, [shouldConnect, apiUrl, token, onItemsChanged, accountService]);
}
