import { act, render, screen } from '@testing-library/react-native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { ExpoRoot, Slot } from 'expo-router';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/button';
import { ServicesContext } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { NotFoundScreen } from '@/screens/not-found-screen';
import { SignInScreen } from '@/screens/sign-in-screen';
import { WelcomeScreen } from '@/screens/welcome-screen';
import { SessionStore } from '@/services/session-store';
import { apiMock, getRequestBodies } from '@/test/api-mock';
import { buildSessionResponse } from '@/test/builders/account';
import { createFakeServices } from '@/test/fake-services';
import { pressButton } from '@/test/press-button';
import { createRouteContext } from '@/test/render';

import { AppProviders } from './app-providers';
import { RootNavigator } from './root-navigator';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  addEventListener: jest.fn(),
  getLinkingURL: jest.fn(),
}));
jest.mock('@/components/sign-in/apple-sign-in-button', () => ({ AppleSignInButton: () => null }));

const VERIFY_PATH = '/auth/magic/verify';
const SIGN_IN_URL = 'perfora://sign-in?email=ada%2Bstamps%40example.com&code=01234567';

function SignOutButton() {
  return <Button label="Sign out" onPress={useSession().signOut} />;
}

const routes = createRouteContext({
  _layout: () => (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  ),
  '(signed-in)/_layout': () => <Slot />,
  '(signed-in)/index': SignOutButton,
  '+not-found': NotFoundScreen,
  'sign-in': SignInScreen,
  welcome: WelcomeScreen,
});

async function launchApp(services, url) {
  // expo-router reads the first function on iOS and the second on Android.
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  await render(
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>,
  );
  await screen.findAllByRole('button');
}

function openLinkOnColdStart(services) {
  return launchApp(services, SIGN_IN_URL);
}

async function openLinkOnWarmStart(services) {
  await launchApp(services, 'perfora:///');
  const [, listener] = addEventListener.mock.lastCall;
  await act(() => listener({ url: SIGN_IN_URL }));
}

describe.each([
  ['cold', openLinkOnColdStart],
  ['warm', openLinkOnWarmStart],
])('the sign-in link on a %s start', (_startType, openLink) => {
  beforeEach(() => {
    apiMock.onPost(VERIFY_PATH).reply(200, buildSessionResponse());
  });

  it('signs in with its address and code', async () => {
    await openLink(createFakeServices());

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
    expect(getRequestBodies('post', VERIFY_PATH)).toMatchObject([
      { email: 'ada+stamps@example.com', code: '01234567' },
    ]);
  });

  it('is ignored while signed in', async () => {
    const services = createFakeServices();
    await new SessionStore(services).signIn(buildSessionResponse());

    await openLink(services);

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
    expect(getRequestBodies('post', VERIFY_PATH)).toEqual([]);
  });

  it('is not used again after signing out', async () => {
    await openLink(createFakeServices());
    await screen.findByRole('button', { name: 'Sign out' });

    await pressButton('Sign out');

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    expect(getRequestBodies('post', VERIFY_PATH)).toHaveLength(1);
  });
});
