import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CurrencyScreen } from '@/screens/currency-screen';
import { apiMock, buildErrorBody, getRequestBodies } from '@/test/api-mock';
import { buildAccount } from '@/test/builders/account';
import { pressButton } from '@/test/press-button';
import { getCurrentUrl, renderWithProviders, setIsOnline } from '@/test/render';

function renderCurrencyScreen() {
  apiMock.onGet('/currencies').reply(200, ['EUR', 'JPY', 'USD']);
  return renderWithProviders(<CurrencyScreen />, { route: 'currency', url: '/currency' });
}

const findEuroOption = () => screen.findByRole('radio', { name: /Euro/ });

async function searchFor(text: string) {
  await findEuroOption();
  await fireEvent.changeText(screen.getByLabelText('Search currencies'), text);
}

it('lists the selected currency first', async () => {
  await renderCurrencyScreen();

  const [firstOption] = await screen.findAllByRole('radio');

  expect(firstOption).toHaveTextContent(/US dollar/);
  expect(firstOption).toBeChecked();
});

it('filters by the search text', async () => {
  await renderCurrencyScreen();

  await searchFor('yen');

  expect(screen.getByRole('radio')).toHaveTextContent(/JPY/);
});

it('explains a search without matches', async () => {
  await renderCurrencyScreen();

  await searchFor('guilder');

  expect(screen.getByText('No matching currency')).toBeOnTheScreen();
});

it('saves the selection and closes', async () => {
  apiMock.onPatch('/account').reply(200, buildAccount({ currency: 'EUR' }));
  await renderCurrencyScreen();

  await fireEvent.press(await findEuroOption());

  await waitFor(() => expect(getCurrentUrl()).toBe('/'));
  expect(getRequestBodies('patch', '/account')).toEqual([{ currency: 'EUR' }]);
});

it('keeps the previous currency when the server refuses', async () => {
  apiMock.onPatch('/account').reply(422, buildErrorBody('unsupported_currency'));
  await renderCurrencyScreen();

  await fireEvent.press(await findEuroOption());

  expect(await screen.findByText(/That currency isn’t available/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/USD/);
});

it('needs a connection to change the currency', async () => {
  await renderCurrencyScreen();
  await findEuroOption();

  await setIsOnline(false);

  expect(screen.getByText('Changing currency needs a connection')).toBeOnTheScreen();
  expect(await findEuroOption()).toBeDisabled();
});

it('loads the list again after a failure', async () => {
  apiMock.onGet('/currencies').replyOnce(500);
  await renderCurrencyScreen();

  await pressButton('Try again');

  expect(await findEuroOption()).toBeOnTheScreen();
});
