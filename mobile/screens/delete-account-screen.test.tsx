import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { DeleteAccountScreen } from '@/screens/delete-account-screen';
import { getAccount } from '@/services/api/generated';
import { apiMock, buildErrorBody } from '@/test/api-mock';
import { buildItem } from '@/test/builders/item';
import { pressButton } from '@/test/press-button';
import { getCurrentSession } from '@/test/render';
import { renderWithCollection } from '@/test/render-collection';

function renderDeleteAccount(options = {}) {
  return renderWithCollection(<DeleteAccountScreen />, { items: [buildItem()], ...options });
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
}

it('offers the export first', async () => {
  await renderDeleteAccount();

  expect(await screen.findByRole('button', { name: /Export as CSV/ })).toBeEnabled();
});

it('says that the subscription must be cancelled in the store', async () => {
  await renderDeleteAccount();

  expect(await screen.findByText(/keeps billing you until you cancel/)).toBeOnTheScreen();
});

it('deletes nothing without confirmation', async () => {
  await renderDeleteAccount();

  await pressButton('Delete my account');
  await pressButton('Cancel');

  expect(apiMock.history.delete).toEqual([]);
});

it('signs out and clears the device after the deletion', async () => {
  apiMock.onDelete('/account').reply(204);
  await renderDeleteAccount();

  await confirmDeletion();

  await screen.findByText('Your account has been deleted.');
  expect(getCurrentSession()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('clears the device when another request gets its 401 before the response arrives', async () => {
  await renderDeleteAccount();
  apiMock.onDelete('/account').reply(async () => {
    apiMock.onGet('/account').reply(401, buildErrorBody('unauthorized'));
    await getAccount().catch(() => {});
    return [204];
  });

  await confirmDeletion();

  await screen.findByText('Your account has been deleted.');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('stays signed in when the deletion fails', async () => {
  apiMock.onDelete('/account').reply(503, buildErrorBody('database_unavailable'));
  await renderDeleteAccount();

  await confirmDeletion();

  expect(await screen.findByRole('alert')).toHaveTextContent(/having trouble/);
  expect(getCurrentSession()).not.toBeNull();
});

it('needs a connection', async () => {
  await renderDeleteAccount({ isOnline: false });

  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
