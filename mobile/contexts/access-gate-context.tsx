import { router } from 'expo-router';
import {
  createContext,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { useIsOnline } from '@/contexts/connectivity-context';
import { useSession } from '@/contexts/session-context';
import { usePrompt } from '@/hooks/use-prompt';
import { useRequiredContext } from '@/hooks/use-required-context';
import { isSubscriptionActive } from '@/lib/subscription';

export interface AccessRequest {
  /** Whether the action sends the user's data to the AI provider. */
  needsConsent: boolean;
}

interface AccessGate {
  /**
   * Opens the Paywall and then the consent sheet, as far as they are needed, and resolves to
   * whether the action may proceed. False at once when offline or while another request is open.
   */
  requestAccess: (request: AccessRequest) => Promise<boolean>;
  /** The Paywall calls this when it leaves the screen. */
  onPaywallClosed: () => void;
  isConsentSheetOpen: boolean;
  closeConsentSheet: () => void;
}

const AccessGateContext = createContext<AccessGate | null>(null);

export function AccessGateProvider({ children }: { children: ReactNode }): ReactElement {
  const { getSession } = useSession();
  const { open: waitForPaywall, close: onPaywallClosed } = usePrompt();
  const {
    isOpen: isConsentSheetOpen,
    open: openConsentSheet,
    close: closeConsentSheet,
  } = usePrompt();
  const isPromptingRef = useRef(false);

  // Callers keep `requestAccess` across an `await`, so it reads the current value from a ref.
  const isOnline = useIsOnline();
  const canRequestRef = useRef(isOnline);
  useLayoutEffect(() => {
    canRequestRef.current = isOnline;
    // A toast's action can outlive the session, and must not run with the next user's.
    return () => {
      canRequestRef.current = false;
    };
  }, [isOnline]);

  const requestAccess = useCallback(
    async ({ needsConsent }: AccessRequest) => {
      const isSubscribed = (): boolean => isSubscriptionActive(getSession()?.subscription ?? null);
      const lacksConsent = (): boolean => needsConsent && !getSession()?.account.has_ai_consent;

      if (!canRequestRef.current || isPromptingRef.current) {
        return false;
      }
      isPromptingRef.current = true;
      if (!isSubscribed()) {
        Keyboard.dismiss();
        router.navigate('/paywall');
        await waitForPaywall();
      }
      if (isSubscribed() && lacksConsent()) {
        await openConsentSheet();
      }
      isPromptingRef.current = false;
      return isSubscribed() && !lacksConsent();
    },
    [getSession, waitForPaywall, openConsentSheet],
  );

  const value = useMemo(
    () => ({ requestAccess, onPaywallClosed, isConsentSheetOpen, closeConsentSheet }),
    [requestAccess, onPaywallClosed, isConsentSheetOpen, closeConsentSheet],
  );

  return <AccessGateContext value={value}>{children}</AccessGateContext>;
}

export function useAccessGate(): AccessGate {
  return useRequiredContext(AccessGateContext, 'AccessGateProvider');
}
