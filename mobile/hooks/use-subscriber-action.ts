import { useAccessGate } from '@/contexts/access-gate-context';
import { hasErrorCode } from '@/services/api/api-error';

/** Resolves to the result of `action`, or to null if the user is offline or does not subscribe. */
type RunAsSubscriber = <T>(action: () => Promise<T>) => Promise<T | null>;

/** Opens the Paywall before an action if needed, and after it if the server answers 402. */
export function useSubscriberAction(): RunAsSubscriber {
  const { requestAccess } = useAccessGate();

  const runIfAllowed: RunAsSubscriber = async (action) =>
    (await requestAccess({ needsConsent: false })) ? action() : null;

  return (action) =>
    runIfAllowed(action).catch((error: unknown) => {
      if (!hasErrorCode(error, 'subscription_required')) {
        throw error;
      }
      return runIfAllowed(action);
    });
}
