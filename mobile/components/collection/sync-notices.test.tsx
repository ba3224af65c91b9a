import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { SyncNotices } from '@/components/collection/sync-notices';
import { useCollectionActions, usePendingEditCount } from '@/contexts/collection-context';
import { USER_ID } from '@/test/builders/account';
import { buildItem } from '@/test/builders/item';
import { pressButton } from '@/test/press-button';
import { renderWithCollection } from '@/test/render-collection';

const item = buildItem();
const hookResults = {};

function Consumer() {
  Object.assign(hookResults, {
    actions: useCollectionActions(),
    pendingEditCount: usePendingEditCount(),
  });
  return <SyncNotices />;
}

function renderConsumer(options = {}) {
  return renderWithCollection(<Consumer />, { items: [item], ...options });
}

function editItem(changes) {
  return act(() => hookResults.actions.editItem(item.id, changes));
}

describe('notice of a superseded edit', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await renderConsumer());
    server.updateItem(item.id, { notes: 'Remote', updated_at: '2999-01-01T00:00:00Z' });
    await editItem({ notes: 'Local' });
    await screen.findByText('Your change to “2½c Numeral” wasn’t saved');
  });

  it('repeats the text that was entered', () => {
    expect(screen.getByText(/Notes: Local/)).toBeOnTheScreen();
  });

  it('applies the edit again', async () => {
    await pressButton('Apply it again');

    await waitFor(() => expect(server.getItem(item.id).notes).toBe('Local'));
  });

  it('discards the edit when dismissed', async () => {
    await pressButton('Dismiss');

    expect(hookResults.pendingEditCount).toBe(0);
  });
});

it('shows a failed storage write until a retry succeeds', async () => {
  await renderConsumer({ isOnline: false });
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk is full'));
  await editItem({ notes: 'Hinged' });
  await screen.findByText('Couldn’t save to this phone');

  await pressButton('Try again');

  expect(screen.queryByText('Couldn’t save to this phone')).not.toBeOnTheScreen();
});

describe('an unreadable queued edit', () => {
  const storageKey = `users/${USER_ID}/edits/edit-1`;
  const entry = '{"version":1,"value":{"changes":{"notes":"Hin';

  beforeEach(async () => {
    await AsyncStorage.setItem(storageKey, entry);
    await renderConsumer();
    await act(hookResults.actions.sync);
  });

  it('is reported', () => {
    expect(screen.getByText('1 change made on this phone couldn’t be read')).toBeOnTheScreen();
  });

  it('stays in storage after a sync', async () => {
    expect(await AsyncStorage.getItem(storageKey)).toBe(entry);
  });

  it('counts as an edit that signing out would lose', () => {
    expect(hookResults.pendingEditCount).toBe(1);
  });

  it('is deleted when its notice is dismissed', async () => {
    await pressButton('Dismiss');

    expect(await AsyncStorage.getItem(storageKey)).toBeNull();
  });
});
