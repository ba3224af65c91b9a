import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { PRIVACY_URL } from '@/constants/config';
import { PrivacyScreen } from '@/screens/privacy-screen';
import { apiMock, buildErrorBody, getRequestBodies } from '@/test/api-mock';
import { buildAccount } from '@/test/builders/account';
import { pressButton } from '@/test/press-button';
import { renderWithProviders } from '@/test/render';

jest.mock('expo-web-browser');

it('names the AI provider', async () => {
  await renderWithProviders(<PrivacyScreen />);

  expect(screen.getByText('Example AI')).toBeOnTheScreen();
});

it.each([
  ['Withdraw permission', false, 'Not allowed'],
  ['Allow AI', true, 'Allowed'],
])('stores the answer after "%s"', async (buttonName, hasConsent, expectedStatus) => {
  apiMock.onPatch('/account').reply(200, buildAccount({ has_ai_consent: hasConsent }));
  await renderWithProviders(<PrivacyScreen />, { account: { has_ai_consent: !hasConsent } });

  await pressButton(buttonName);

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/account')).toEqual([{ has_ai_consent: hasConsent }]);
});

it('still shows consent as given when withdrawing fails', async () => {
  apiMock.onPatch('/account').reply(500, buildErrorBody('internal_error'));
  await renderWithProviders(<PrivacyScreen />);

  await pressButton('Withdraw permission');

  expect(await screen.findByRole('alert')).toHaveTextContent(/having trouble/);
  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

it('opens the privacy policy', async () => {
  await renderWithProviders(<PrivacyScreen />);

  await fireEvent.press(screen.getByRole('link', { name: 'Privacy Policy' }));

  expect(openBrowserAsync).toHaveBeenCalledWith(PRIVACY_URL);
});
