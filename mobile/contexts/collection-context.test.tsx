import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';

import {
  useCollectionActions,
  useCollectionItems,
  usePendingEditCount,
} from '@/contexts/collection-context';
import { useSession } from '@/contexts/session-context';
import { useCollectionQuery } from '@/hooks/use-collection-query';
import { SUMMARY_QUERY } from '@/services/collection/collection-queries';
import { apiMock, buildErrorBody } from '@/test/api-mock';
import { buildAccount, buildSessionResponse } from '@/test/builders/account';
import { buildItem, buildSummary } from '@/test/builders/item';
import { FakeWebSocket } from '@/test/fake-web-socket';
import { getCurrentSession, returnToForeground, setAppState, setIsOnline } from '@/test/render';
import { renderWithCollection } from '@/test/render-collection';

const OTHER_ACCOUNT = buildAccount({ id: '22222222-2222-4222-8222-222222222222' });
const item = buildItem({ median: '4.00' });
const hookResults = {};

function Consumer() {
  Object.assign(hookResults, {
    actions: useCollectionActions(),
    items: useCollectionItems(),
    pendingEditCount: usePendingEditCount(),
    summary: useCollectionQuery(SUMMARY_QUERY).data,
    session: useSession(),
  });
  return null;
}

function renderConsumer(options = {}) {
  return renderWithCollection(<Consumer />, { items: [item], ...options });
}

function editItem(changes) {
  return act(() => hookResults.actions.editItem(item.id, changes));
}

function waitForValue(expectedValue) {
  return waitFor(() => expect(hookResults.items[0].current_value).toBe(expectedValue));
}

describe('sync', () => {
  it.each([
    ['a server event', () => act(() => FakeWebSocket.getLatest().receiveEvent('items_changed'))],
    ['a return to the foreground', returnToForeground],
  ])('follows %s', async (_description, triggerSync) => {
    const { server } = await renderConsumer();
    server.repriceItem(item.id, '5.00');

    await triggerSync();

    await waitForValue('5.00');
  });

  it('closes the event socket in the background', async () => {
    await renderConsumer();

    await setAppState('background');

    expect(FakeWebSocket.getLatest().close).toHaveBeenCalled();
  });

  it('sends an offline edit on reconnection', async () => {
    const { server } = await renderConsumer({ isOnline: false });
    await editItem({ notes: 'Hinged' });
    expect(hookResults.pendingEditCount).toBe(1);

    await setIsOnline(true);

    await waitFor(() => expect(server.getItem(item.id).notes).toBe('Hinged'));
  });

  it('follows a currency change made on another device', async () => {
    const { server } = await renderConsumer();
    server.changeCurrency('JPY', () => '600');
    apiMock.onGet('/account').reply(200, buildAccount({ currency: 'JPY' }));

    await act(() => FakeWebSocket.getLatest().receiveEvent('account_changed'));

    await waitForValue('600');
  });
});

describe('an identifying edit', () => {
  it('is followed by a refresh for a subscriber', async () => {
    const { server } = await renderConsumer();
    apiMock.onPost(`/items/${item.id}/refresh`).reply(() => {
      server.repriceItem(item.id, '20.00');
      return [200, { outcome: 'updated', item: server.getItem(item.id) }];
    });

    await editItem({ condition: 'mint' });

    await waitForValue('20.00');
  });

  it('is not followed by a refresh without a subscription', async () => {
    await renderConsumer({ subscription: null });

    await editItem({ condition: 'mint' });
    await act(hookResults.actions.sync);

    expect(apiMock.history.post).toEqual([]);
  });
});

describe('device cache', () => {
  it('serves the last summary after an offline restart', async () => {
    const summary = buildSummary({ amount: '18.40', percent: '1.5' });
    apiMock.onGet('/collection').replyOnce(200, summary);
    const { unmount } = await renderConsumer();
    await waitFor(() => expect(hookResults.summary).toEqual(summary));
    await unmount();

    await renderConsumer({ isOnline: false });

    await waitFor(() => expect(hookResults.summary).toEqual(summary));
  });

  it('requests every history range before one is opened', async () => {
    await renderConsumer();

    const requests = apiMock.history.get.filter(({ url }) => url === '/collection/history');
    expect(requests.map(({ params }) => params.range)).toEqual(['30d', '1y', 'all']);
  });

  it('holds both photo sizes of an item that was never opened', async () => {
    const { services } = await renderConsumer();

    await waitFor(() => expect(services.fileStore.files.size).toBe(2));
  });

  it('drops the entries and photos of a deleted item', async () => {
    const { services } = await renderConsumer();
    await getCurrentSession().storage.write(`item-history/${item.id}`, {});

    await act(() => hookResults.actions.deleteItem(item.id));
    await act(hookResults.actions.sync);

    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining(item.id));
    expect(services.fileStore.files.size).toBe(0);
  });

  it('is emptied by signing out', async () => {
    const { services } = await renderConsumer({ isOnline: false });
    await editItem({ notes: 'Hinged' });

    await act(hookResults.session.signOut);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(services.fileStore.files.size).toBe(0);
  });
});

describe('an edit that gets a 401', () => {
  let server;

  beforeEach(async () => {
    apiMock.onPut(`/items/${item.id}`).replyOnce(401, buildErrorBody('unauthorized'));
    ({ server } = await renderConsumer());
    await editItem({ notes: 'Hinged' });
    await waitFor(() => expect(getCurrentSession()).toBeNull());
  });

  function signIn(account) {
    return act(() => hookResults.session.signIn(buildSessionResponse({ account })));
  }

  it('is sent after the same user signs in again', async () => {
    await signIn(buildAccount());

    await waitFor(() => expect(server.getItem(item.id).notes).toBe('Hinged'));
  });

  it('is neither visible to nor sent by another account', async () => {
    await signIn(OTHER_ACCOUNT);
    await act(hookResults.actions.sync);

    expect(hookResults.pendingEditCount).toBe(0);
    expect(apiMock.history.put).toHaveLength(1);
  });

  it('survives another account signing in and out', async () => {
    await signIn(OTHER_ACCOUNT);
    await act(hookResults.session.signOut);

    await signIn(buildAccount());

    await waitFor(() => expect(server.getItem(item.id).notes).toBe('Hinged'));
  });
});
