import { useAccessGate } from '@/contexts/access-gate-context';
import { useScanQueueActions } from '@/contexts/scan-queue-context';

/** Returns a function that identifies scans after the Paywall and the consent sheet, if needed. */
export function useIdentifyScans(): (scanIds: string[]) => Promise<void> {
  const { requestAccess } = useAccessGate();
  const { identifyScans } = useScanQueueActions();

  async function identifyWithAccess(scanIds: string[]): Promise<{ isRefused: boolean }> {
    const hasAccess = await requestAccess({ needsConsent: true });
    return { isRefused: hasAccess && (await identifyScans(scanIds)) === 'access_denied' };
  }

  return async (scanIds) => {
    const { isRefused } = await identifyWithAccess(scanIds);
    // The server's refusal has corrected the cached account, so the gate now opens.
    if (isRefused) await identifyWithAccess(scanIds);
  };
}
