import { act, render } from '@testing-library/react-native';
import { ExpoRoot, router, Stack, useUnstableGlobalHref } from 'expo-router';
import { Fragment, type ComponentType, type ReactElement } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { AppProviders } from '@/components/app/app-providers';
import { ConsentSheet } from '@/components/app/consent-sheet';
import { SheetProvider } from '@/components/ui/sheet-provider';
import { AccessGateProvider } from '@/contexts/access-gate-context';
import { ServicesContext } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { PaywallScreen } from '@/screens/paywall-screen';
import type { Account, Subscription } from '@/services/api/generated';
import { SessionStore } from '@/services/session-store';
import '@/test/api-mock';
import { buildAccount, buildSessionResponse, buildSubscription } from '@/test/builders/account';
import { setIsConnected } from '@/test/fake-net-info';
import { createFakeServices } from '@/test/fake-services';

export interface RenderOptions {
  /** Overrides of the signed-in account, or null to start signed out. */
  account?: Partial<Account> | null;
  /** Overrides of an active subscription, or null for none. */
  subscription?: Partial<Subscription> | null;
  isOnline?: boolean;
  services?: Partial<ReturnType<typeof createFakeServices>>;
  /** The element's route, such as `result/[scanId]`. */
  route?: string;
  /** Pushed on top of `/`, such as `/result/1`. */
  url?: string;
  /** Providers to mount around the navigator. */
  wrapper?: ComponentType<{ children: ReactElement }>;
}

const observedState = { url: '', session: null };

function StateObserver() {
  Object.assign(observedState, { url: useUnstableGlobalHref(), session: useSession().session });
  return null;
}

function Navigator() {
  return <Stack screenOptions={{ headerShown: false }} />;
}

function SignedInNavigator({ wrapper: Wrapper }) {
  return (
    useSession().session && (
      <AccessGateProvider>
        <Wrapper>
          <SheetProvider>
            <Navigator />
            <ConsentSheet />
          </SheetProvider>
        </Wrapper>
      </AccessGateProvider>
    )
  );
}

export function createRouteContext(routes: Record<string, ComponentType>) {
  const modules = Object.fromEntries(
    Object.entries(routes).map(([name, component]) => [`./${name}.tsx`, { default: component }]),
  );
  return Object.assign((key) => modules[key], { keys: () => Object.keys(modules) });
}

/**
 * Renders `element` as a route of a real router, inside the app's providers, for a subscriber who
 * has given consent. The Paywall is the real screen; every other route is empty.
 */
export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const {
    account,
    subscription,
    isOnline = true,
    route = 'index',
    url,
    wrapper = Fragment,
  } = options;
  const services = { ...createFakeServices(), ...options.services };
  setIsConnected(isOnline);
  if (account !== null) {
    const store = new SessionStore(services);
    await store.signIn(buildSessionResponse({ account: buildAccount(account) }));
    if (subscription !== null) {
      store.updateProfile({ subscription: buildSubscription(subscription) });
    }
  }

  const routes = createRouteContext({
    _layout: () => (
      <AppProviders>
        <StateObserver />
        {account === null ? <Navigator /> : <SignedInNavigator wrapper={wrapper} />}
      </AppProviders>
    ),
    index: () => null,
    '[...path]': () => null,
    paywall: PaywallScreen,
    [route]: () => element,
  });
  const result = await render(
    <ServicesContext value={services}>
      <ExpoRoot context={routes} location="/" />
    </ServicesContext>,
  );
  if (url) {
    await act(() => router.push(url));
  }
  return { ...result, services };
}

/** The path and query of the route on screen. */
export function getCurrentUrl() {
  return observedState.url;
}

export function getCurrentSession() {
  return observedState.session;
}

export function setIsOnline(isOnline: boolean) {
  return act(() => setIsConnected(isOnline));
}

/** Notifies the `AppState` listeners that were added during this test. */
export function setAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(() => calls.forEach(([, listener]) => listener(state)));
}

export function returnToForeground() {
  return setAppState('active');
}
