import { useScanQueueActions } from '@/contexts/scan-queue-context';
import { useToast } from '@/contexts/toast-context';
import { useSubscriberAction } from '@/hooks/use-subscriber-action';
import { getErrorMessage } from '@/services/api/error-messages';

/** Returns a function that identifies scans after the Paywall and the consent sheet, if needed. */
export function useIdentifyScans(): (scanIds: string[]) => void {
  const runAsSubscriber = useSubscriberAction({ needsConsent: true });
  const { identifyScans } = useScanQueueActions();
  const showToast = useToast();

  return (scanIds) => {
    runAsSubscriber(() => identifyScans(scanIds)).catch((error: unknown) =>
      showToast(getErrorMessage(error), { tone: 'error' }),
    );
  };
}
