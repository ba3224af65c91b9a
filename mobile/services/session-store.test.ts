import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { SessionStore } from '@/services/session-store';
import { apiMock } from '@/test/api-mock';
import {
  buildAccount,
  buildSessionResponse,
  buildSubscription,
  SESSION_TOKEN,
} from '@/test/builders/account';
import { createFakeServices } from '@/test/fake-services';

let services, store, session;

async function restoreSession() {
  const restartedStore = new SessionStore(services);
  await restartedStore.restore();
  return restartedStore.getSession();
}

async function listUserData() {
  return [...(await AsyncStorage.getAllKeys()), ...services.fileStore.files.keys()];
}

beforeEach(async () => {
  services = createFakeServices();
  store = new SessionStore(services);
  await store.signIn(buildSessionResponse());
  session = store.getSession();
  await session.storage.write('edits/1', { notes: 'Unsynced' });
  await services.fileStore.writeText(`${session.storage.directory}/photo.jpg`, 'photo');
});

it('keeps the token out of AsyncStorage', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain(SESSION_TOKEN);
});

describe('restore', () => {
  it('loads the token, account and subscription without a request', async () => {
    const subscription = buildSubscription();
    store.updateProfile({ subscription });

    expect(await restoreSession()).toMatchObject({
      token: SESSION_TOKEN,
      account: buildAccount(),
      subscription,
    });
    expect(apiMock.history).toHaveLength(0);
  });

  it('finds no session when only the keychain survived a reinstall', async () => {
    await AsyncStorage.clear();

    expect(await restoreSession()).toBeNull();
  });

  it('finds no session when the secure store cannot be read', async () => {
    services.secureStore.getItemAsync.mockRejectedValue(new Error('decryption failed'));

    expect(await restoreSession()).toBeNull();
  });
});

describe('signOut', () => {
  it("deletes the user's entries and files, also offline", async () => {
    apiMock.onAny().networkError();

    await store.signOut(session);

    expect(await listUserData()).toEqual([]);
  });

  it('revokes the token', async () => {
    await store.signOut(session);

    await waitFor(() =>
      expect(apiMock.history.delete).toMatchObject([
        { url: '/auth/session', headers: { Authorization: `Bearer ${SESSION_TOKEN}` } },
      ]),
    );
  });

  it('deletes the data of a session that a 401 has just ended', async () => {
    await store.expire();

    await store.signOut(session);

    expect(await listUserData()).toEqual([]);
  });
});

describe('expire', () => {
  it("keeps the user's entries and files", async () => {
    const expectedData = await listUserData();

    await store.expire();

    expect(await listUserData()).toEqual(expectedData);
  });

  it('stays signed out after a restart', async () => {
    await store.expire();

    expect(await restoreSession()).toBeNull();
  });
});
