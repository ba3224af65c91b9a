import { useAccessGate, type AccessRequest } from '@/contexts/access-gate-context';
import { isAccessDenied } from '@/services/api/api-error';

/** Resolves to the result of `action`, or to null if the user is offline or declines. */
type RunAsSubscriber = <T>(action: () => Promise<T>) => Promise<T | null>;

/** Opens the access gate before an action if needed, and again if the server refuses the action. */
export function useSubscriberAction(
  request: AccessRequest = { needsConsent: false },
): RunAsSubscriber {
  const { requestAccess } = useAccessGate();

  const runIfAllowed: RunAsSubscriber = async (action) =>
    (await requestAccess(request)) ? action() : null;

  return (action) =>
    runIfAllowed(action).catch((error: unknown) => {
      if (!isAccessDenied(error)) {
        throw error;
      }
      return runIfAllowed(action);
    });
}
