import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { useAccessGate } from '@/contexts/access-gate-context';
import { useSession } from '@/contexts/session-context';
import { retryScan } from '@/services/api/generated';
import { apiMock, buildErrorBody, getRequestBodies } from '@/test/api-mock';
import { buildAccount, buildSessionResponse, buildSubscription } from '@/test/builders/account';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl, renderWithProviders } from '@/test/render';

const onResult = jest.fn();

function GatedAction({ needsConsent = true }) {
  const { requestAccess } = useAccessGate();
  return (
    <Button label="Identify" onPress={() => void requestAccess({ needsConsent }).then(onResult)} />
  );
}

function expectResult(expected) {
  return waitFor(() => expect(onResult.mock.calls).toEqual([[expected]]));
}

it('grants access to a subscriber who has given consent', async () => {
  await renderWithProviders(<GatedAction />);

  await pressButton('Identify');

  await expectResult(true);
});

it('grants access during a trial', async () => {
  await renderWithProviders(<GatedAction />, { subscription: { status: 'trialing' } });

  await pressButton('Identify');

  await expectResult(true);
});

it('denies access offline without opening the Paywall', async () => {
  await renderWithProviders(<GatedAction />, { isOnline: false, subscription: null });

  await pressButton('Identify');

  await expectResult(false);
  expect(getCurrentUrl()).toBe('/');
});

it('opens the Paywall when the period of a cached active subscription has ended', async () => {
  const subscription = { current_period_end: '2020-01-01T00:00:00Z' };
  await renderWithProviders(<GatedAction />, { subscription });

  await pressButton('Identify');

  expect(getCurrentUrl()).toBe('/paywall');
});

it('denies access when the Paywall is closed', async () => {
  await renderWithProviders(<GatedAction />, { subscription: null });
  await pressButton('Identify');

  await pressButton('Close');

  await expectResult(false);
});

it('grants access after a purchase and consent', async () => {
  apiMock.onPut('/subscription').reply(200, { subscription: buildSubscription() });
  apiMock.onPatch('/account').reply(200, buildAccount());
  await renderWithProviders(<GatedAction />, {
    account: { has_ai_consent: false },
    subscription: null,
  });
  await pressButton('Identify');

  await screen.findByText('Annual');
  await pressButton('Subscribe');
  await pressButton('Allow and continue');

  await expectResult(true);
  expect(getRequestBodies('patch', '/account')).toEqual([{ has_ai_consent: true }]);
});

it('asks for no consent when the action does not use AI', async () => {
  await renderWithProviders(<GatedAction needsConsent={false} />, {
    account: { has_ai_consent: false },
  });

  await pressButton('Identify');

  await expectResult(true);
});

it('opens the Paywall after the server answers 402', async () => {
  apiMock.onPost().reply(402, buildErrorBody('subscription_required'));
  await renderWithProviders(<GatedAction />);
  await act(() => retryScan('scan-1').catch(() => {}));

  await pressButton('Identify');

  expect(getCurrentUrl()).toBe('/paywall');
});

it('asks for consent after the server answers consent_required', async () => {
  apiMock.onPost().reply(403, buildErrorBody('consent_required'));
  await renderWithProviders(<GatedAction />);
  await act(() => retryScan('scan-1').catch(() => {}));

  await pressButton('Identify');

  expect(await screen.findByText('Allow AI to help?')).toBeOnTheScreen();
});

it("denies a request of the previous session, without opening the next user's Paywall", async () => {
  const onRender = jest.fn();
  function Consumer() {
    onRender({ ...useAccessGate(), ...useSession() });
    return null;
  }
  await renderWithProviders(<Consumer />);
  const [{ requestAccess, signIn, signOut }] = onRender.mock.lastCall;
  await act(signOut);
  await act(() => signIn(buildSessionResponse({ account: buildAccount({ id: 'other-user' }) })));

  await act(() => void requestAccess({ needsConsent: true }).then(onResult));

  await expectResult(false);
});

describe('with the consent sheet open', () => {
  beforeEach(async () => {
    await renderWithProviders(<GatedAction />, { account: { has_ai_consent: false } });
    await pressButton('Identify');
  });

  it('names the AI provider', async () => {
    expect(await screen.findByText('Example AI')).toBeOnTheScreen();
  });

  it('denies access when consent is declined', async () => {
    await pressButton('Not now');

    await expectResult(false);
  });

  it('denies a second request', async () => {
    await fireEvent.press(screen.getByText('Identify', { includeHiddenElements: true }));

    await expectResult(false);
  });

  it('stays open with an error when consent cannot be stored', async () => {
    apiMock.onPatch('/account').reply(500, buildErrorBody('internal_error'));

    await pressButton('Allow and continue');

    expect(await screen.findByText(/Perfora is having trouble/)).toBeOnTheScreen();
    expect(onResult).not.toHaveBeenCalled();
  });
});
