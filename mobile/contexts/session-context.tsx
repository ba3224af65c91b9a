import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useIsOnline } from '@/contexts/connectivity-context';
import { useServices } from '@/contexts/services-context';
import { useOnForeground } from '@/hooks/use-on-foreground';
import { useRequiredContext } from '@/hooks/use-required-context';
import { isSubscriptionActive } from '@/lib/subscription';
import { AccountService } from '@/services/account-service';
import type { Account, SessionResponse, Subscription } from '@/services/api/generated';
import { addRequestListener, setApiUrl } from '@/services/api/http-client';
import { SessionStore, type Session, type SessionState } from '@/services/session-store';
import type { UserStorage } from '@/services/user-storage';

interface SessionContextValue extends SessionState {
  accountService: AccountService;
  /** Returns the latest session, for code that continues after an `await`. */
  getSession: () => Session | null;
  signIn: (response: SessionResponse) => Promise<void>;
  /** Also deletes the user's data from this device, unsynced edits and scans included. */
  signOut: () => Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

/** Renders `children` once the stored session has been read. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [store] = useState(() => new SessionStore(services));
  const [accountService] = useState(() => new AccountService(store, services.billing));
  const { status, session } = useSyncExternalStore(store.subscribe, store.getState);
  const isOnline = useIsOnline();

  useEffect(() => {
    setApiUrl(services.apiUrl);
    void store.restore();
    return addRequestListener((error) => {
      if (error?.status === 401) {
        void store.expire();
      } else if (error) {
        accountService.applyRequestError(error);
      }
    });
  }, [services.apiUrl, store, accountService]);

  useEffect(() => {
    if (isOnline && session?.token) {
      void accountService.refreshAndSendTimeZone();
    }
  }, [isOnline, session?.token, accountService]);
  useOnForeground(() => void accountService.refreshAndSendTimeZone());

  const value = useMemo<SessionContextValue>(
    () => ({
      status,
      session,
      accountService,
      getSession: store.getSession,
      signIn: store.signIn,
      signOut: async () => (session ? store.signOut(session) : undefined),
    }),
    [status, session, accountService, store],
  );

  return status === 'restoring' ? null : <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

function useSignedInSession(): Session {
  const { session } = useSession();
  if (!session) {
    throw new Error('component must be rendered inside a signed-in route');
  }
  return session;
}

export function useAccount(): Account {
  return useSignedInSession().account;
}

export function useSessionToken(): string {
  return useSignedInSession().token;
}

export function useUserStorage(): UserStorage {
  return useSignedInSession().storage;
}

export function useSubscription(): { subscription: Subscription | null; isSubscribed: boolean } {
  const { subscription } = useSignedInSession();
  return { subscription, isSubscribed: isSubscriptionActive(subscription) };
}

export function useUpdateAccount(): AccountService['update'] {
  return useSession().accountService.update;
}
