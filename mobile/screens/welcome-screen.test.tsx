import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';

import { WelcomeScreen } from '@/screens/welcome-screen';
import { apiMock, buildErrorBody, getRequestBodies } from '@/test/api-mock';
import { buildSessionResponse } from '@/test/builders/account';
import { pressButton } from '@/test/press-button';
import { getCurrentSession, getCurrentUrl, renderWithProviders } from '@/test/render';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: jest.requireActual('react-native').Pressable,
  isAvailableAsync: jest.fn(),
  signInAsync: jest.fn(),
}));

function renderWelcome({ isAppleAvailable = false } = {}) {
  isAvailableAsync.mockResolvedValue(isAppleAvailable);
  return renderWithProviders(<WelcomeScreen />, { account: null });
}

describe('email', () => {
  async function submitEmail(email) {
    await renderWelcome();
    await fireEvent.changeText(screen.getByLabelText('Email address'), email);
    await pressButton('Email me a sign-in link');
  }

  it('requests a code and opens code entry', async () => {
    apiMock.onPost('/auth/magic/request').reply(204);

    await submitEmail(' Ada@Example.com ');

    await waitFor(() => expect(getCurrentUrl()).toBe('/sign-in?email=ada%40example.com'));
    expect(getRequestBodies('post', '/auth/magic/request')).toEqual([{ email: 'ada@example.com' }]);
  });

  it('rejects an invalid address without a request', async () => {
    await submitEmail('ada@example');

    expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
    expect(apiMock.history.post).toEqual([]);
  });

  it('keeps the address and asks to retry when the server is unreachable', async () => {
    apiMock.onPost('/auth/magic/request').networkError();

    await submitEmail('ada@example.com');

    expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ada@example.com');
  });

  it('allows entering an earlier code when no more mails may be sent', async () => {
    apiMock.onPost('/auth/magic/request').reply(429, buildErrorBody('sign_in_limit_reached'));
    await submitEmail('ada@example.com');

    await pressButton('I already have a code');

    expect(getCurrentUrl()).toBe('/sign-in?email=ada%40example.com');
  });
});

describe('Apple', () => {
  /** React Query notifies components in a zero-delay timer. */
  function flushQueryUpdates() {
    return act(() => new Promise((resolve) => setTimeout(resolve)));
  }

  async function pressAppleButton() {
    await renderWelcome({ isAppleAvailable: true });
    await fireEvent.press(await screen.findByTestId('apple-sign-in-button'));
  }

  beforeEach(() => {
    apiMock.onPost('/auth/apple/nonce').reply(200, { nonce: 'nonce-1' });
    signInAsync.mockResolvedValue({ identityToken: 'identity-1', authorizationCode: 'code-1' });
  });

  it.each([true, false])(
    'has a button only where it is available: %s',
    async (isAppleAvailable) => {
      await renderWelcome({ isAppleAvailable });

      await flushQueryUpdates();
      expect(screen.queryByTestId('apple-sign-in-button') !== null).toBe(isAppleAvailable);
    },
  );

  it("signs in with an identity token bound to the server's nonce", async () => {
    apiMock.onPost('/auth/apple').reply(200, buildSessionResponse());

    await pressAppleButton();

    await waitFor(() => expect(getCurrentSession()).not.toBeNull());
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'nonce-1' }));
    expect(getRequestBodies('post', '/auth/apple')).toMatchObject([
      { identity_token: 'identity-1', authorization_code: 'code-1', nonce: 'nonce-1' },
    ]);
  });

  it('shows no error when the user cancels', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    await pressAppleButton();

    await waitFor(() => expect(signInAsync).toHaveBeenCalled());
    await flushQueryUpdates();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('suggests email when the server rejects the token', async () => {
    apiMock.onPost('/auth/apple').reply(400, buildErrorBody('invalid_apple_token'));

    await pressAppleButton();

    expect(await screen.findByText(/Apple couldn’t confirm your sign-in/)).toBeOnTheScreen();
  });
});
