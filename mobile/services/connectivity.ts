import NetInfo from '@react-native-community/netinfo';

import { getHealth } from '@/services/api/generated';
import { addRequestListener } from '@/services/api/http-client';

const PROBE_INTERVAL_MS = 3_000;

// NetInfo's own reachability check polls a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Reports whether the device has a network and the server can be reached over it. After a request
 * fails for lack of a connection, the server is probed until it responds. Returns a stop function.
 */
export function monitorConnectivity(onChange: (isOnline: boolean) => void): () => void {
  let hasNetwork = true;
  let isServerReachable = true;
  let probeTimeout: ReturnType<typeof setTimeout> | undefined;

  function reportState(probeDelayMs: number): void {
    onChange(hasNetwork && isServerReachable);
    clearTimeout(probeTimeout);
    if (hasNetwork && !isServerReachable) {
      // The request listener receives the probe's outcome.
      probeTimeout = setTimeout(() => getHealth().catch(() => {}), probeDelayMs);
    }
  }

  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    reportState(0);
  });

  const removeRequestListener = addRequestListener((error) => {
    if (error === null || error.status !== null) {
      isServerReachable = true;
    } else if (error.code === 'offline') {
      isServerReachable = false;
    }
    reportState(PROBE_INTERVAL_MS);
  });

  return () => {
    removeNetworkListener();
    removeRequestListener();
    clearTimeout(probeTimeout);
  };
}
