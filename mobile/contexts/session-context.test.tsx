import { screen, waitFor } from '@testing-library/react-native';

import { Text } from '@/components/ui/text';
import { themes } from '@/constants/theme';
import { useAccount } from '@/contexts/session-context';
import { apiMock, buildErrorBody, getRequestBodies } from '@/test/api-mock';
import { buildAccount } from '@/test/builders/account';
import {
  getCurrentSession,
  renderWithProviders,
  returnToForeground,
  setIsOnline,
} from '@/test/render';

function Currency() {
  return <Text>{useAccount().currency}</Text>;
}

it('shows the cached account offline without a request', async () => {
  await renderWithProviders(<Currency />, { account: { currency: 'JPY' }, isOnline: false });

  expect(screen.getByText('JPY')).toBeOnTheScreen();
  expect(apiMock.history).toHaveLength(0);
});

it('refreshes the account when the connection returns', async () => {
  apiMock.onGet('/account').reply(200, buildAccount({ currency: 'EUR' }));
  await renderWithProviders(<Currency />, { isOnline: false });

  await setIsOnline(true);

  expect(await screen.findByText('EUR')).toBeOnTheScreen();
});

it('refreshes the account when the app returns to the foreground', async () => {
  await renderWithProviders(<Currency />);
  apiMock.onGet('/account').reply(200, buildAccount({ currency: 'EUR' }));

  await returnToForeground();

  expect(await screen.findByText('EUR')).toBeOnTheScreen();
});

it("sends the device's time zone at start-up when the account has another", async () => {
  apiMock.onGet('/account').reply(200, buildAccount({ time_zone: 'Europe/Oslo' }));

  await renderWithProviders(<Currency />);

  await waitFor(() =>
    expect(getRequestBodies('patch', '/account')).toEqual([{ time_zone: 'UTC' }]),
  );
});

it('signs out after a 401', async () => {
  apiMock.onGet('/account').reply(401, buildErrorBody('unauthorized'));

  await renderWithProviders(<Currency />);

  await waitFor(() => expect(getCurrentSession()).toBeNull());
});

it.each([
  ['a server error', (handler) => handler.reply(503, buildErrorBody('database_unavailable'))],
  ['a connection failure', (handler) => handler.networkError()],
])('stays signed in after %s', async (_description, setResponse) => {
  await renderWithProviders(<Currency />);
  setResponse(apiMock.onAny());

  await returnToForeground();

  expect(getCurrentSession()).not.toBeNull();
});

it("applies the account's theme to components and native views", async () => {
  const { services } = await renderWithProviders(<Currency />, { account: { theme: 'dark' } });

  expect(screen.getByText('USD')).toHaveStyle({ color: themes.dark.colors.text });
  expect(services.system.setColorScheme).toHaveBeenLastCalledWith('dark');
});
