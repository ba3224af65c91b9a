import { onlineManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { monitorConnectivity } from '@/services/connectivity';

const IsOnlineContext = createContext(true);

export function ConnectivityProvider({ children }: { children: ReactNode }): ReactElement {
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => monitorConnectivity(setIsOnline), []);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  return <IsOnlineContext value={isOnline}>{children}</IsOnlineContext>;
}

/** False while the device has no network or the server cannot be reached. */
export function useIsOnline(): boolean {
  return use(IsOnlineContext);
}
