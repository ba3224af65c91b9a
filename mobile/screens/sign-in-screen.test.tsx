import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { router } from 'expo-router';

import { SignInScreen } from '@/screens/sign-in-screen';
import { apiMock, buildErrorBody, getRequestBodies } from '@/test/api-mock';
import { buildSessionResponse } from '@/test/builders/account';
import { pressButton } from '@/test/press-button';
import { getCurrentSession, renderWithProviders } from '@/test/render';

const VERIFY_PATH = '/auth/magic/verify';
const LINK_QUERY = 'email=ada%40example.com&code=01234567';

function renderSignIn(query = 'email=ada%40example.com') {
  return renderWithProviders(<SignInScreen />, {
    account: null,
    route: 'sign-in',
    url: `/sign-in?${query}`,
  });
}

function enterCode(text) {
  return fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
}

async function expectSignInWith(expectedBody) {
  await waitFor(() => expect(getCurrentSession()).not.toBeNull());
  expect(getRequestBodies('post', VERIFY_PATH)).toMatchObject([expectedBody]);
}

describe('a valid code', () => {
  beforeEach(() => {
    apiMock.onPost(VERIFY_PATH).reply(200, buildSessionResponse());
  });

  it('signs in as soon as it is pasted', async () => {
    await renderSignIn();

    await enterCode(' 0123 4567 ');

    await expectSignInWith({ email: 'ada@example.com', code: '01234567' });
  });

  it("is sent with the device's currency and time zone", async () => {
    await renderSignIn();
    getLocales.mockReturnValueOnce([{ currencyCode: 'NOK' }]);

    await enterCode('01234567');

    await expectSignInWith({ currency: 'NOK', time_zone: 'UTC' });
  });

  it('is not sent before its last digit', async () => {
    await renderSignIn();

    await enterCode('0123456');

    expect(apiMock.history.post).toEqual([]);
  });

  it('signs in from a link that opens the screen', async () => {
    await renderSignIn(LINK_QUERY);

    await expectSignInWith({ code: '01234567' });
  });

  it('signs in from a link that arrives while the screen is open', async () => {
    await renderSignIn();

    await act(() => router.navigate(`/sign-in?${LINK_QUERY}`));

    await expectSignInWith({ code: '01234567' });
  });

  it('signs in from a link whose address has a plus sign', async () => {
    await renderSignIn('email=ada+stamps@example.com&code=01234567');

    await expectSignInWith({ email: 'ada+stamps@example.com' });
  });
});

it('clears a wrong code and says that it is wrong', async () => {
  apiMock.onPost(VERIFY_PATH).reply(400, buildErrorBody('invalid_code'));
  await renderSignIn();

  await enterCode('01234567');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

it.each([
  ['code_expired', /That code has expired/],
  ['code_attempt_limit_reached', /Too many wrong tries/],
])('sends a new code without a delay after %s', async (errorCode, expectedMessage) => {
  apiMock.onPost(VERIFY_PATH).reply(400, buildErrorBody(errorCode));
  apiMock.onPost('/auth/magic/request').reply(204);
  await renderSignIn();
  await enterCode('01234567');
  await screen.findByText(expectedMessage);

  await pressButton('Send a new code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
});

it('retries the same code after the server was unreachable', async () => {
  apiMock.onPost(VERIFY_PATH).networkErrorOnce();
  apiMock.onPost(VERIFY_PATH).reply(200, buildSessionResponse());
  await renderSignIn(LINK_QUERY);

  await pressButton('Try again');

  await waitFor(() => expect(getCurrentSession()).not.toBeNull());
});

it('offers a new code only after 30 seconds', async () => {
  await renderSignIn();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  dateSpy.mockRestore();
});

it('says when to try again once the mail limit is reached', async () => {
  apiMock.onPost(VERIFY_PATH).reply(400, buildErrorBody('code_expired'));
  apiMock.onPost('/auth/magic/request').reply(429, buildErrorBody('sign_in_limit_reached'));
  await renderSignIn(LINK_QUERY);
  await screen.findByText(/That code has expired/);

  await pressButton('Send a new code');

  expect(await screen.findByText(/Try again in an hour/)).toBeOnTheScreen();
});

it('says that a link without an address is incomplete', async () => {
  await renderSignIn('code=01234567');

  expect(screen.getByText(/The link may be incomplete/)).toBeOnTheScreen();
});
