import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildItem } from '@/test/builders/item';
import { FakeItemServer } from '@/test/fake-item-server';
import { TestDevice } from '@/test/test-device';

const item = buildItem({ median: '4.00' });
const otherItem = buildItem();
let server;
let device;

beforeEach(async () => {
  server = new FakeItemServer([item, otherItem]);
  device = await TestDevice.startSynced(server);
});

function failStorageWrites() {
  return jest.spyOn(device.storage, 'writeMany').mockRejectedValue(new Error('disk is full'));
}

it('restores its state from storage', async () => {
  device.store.editItem(item.id, { year: null });
  const expectedState = device.getState();

  await device.restart();

  expect(device.getState()).toEqual(expectedState);
});

it('shows the value of a new quantity before the server has it', () => {
  device.store.editItem(item.id, { quantity: 3 });

  expect(device.getItem(item.id).current_value).toBe('12.00');
});

it('marks the value as outdated when the condition is edited', () => {
  device.store.editItem(item.id, { condition: 'mint' });

  expect(device.getItem(item.id).is_value_outdated).toBe(true);
});

it('hides an item whose delete is queued', () => {
  device.store.editItem(item.id, { deleted: true });

  expect(device.getItem(item.id)).toBeUndefined();
});

it('queues nothing for an edit that changes no field', () => {
  device.store.editItem(item.id, { title: item.title, notes: undefined });

  expect(device.getState().pendingEdits).toEqual([]);
});

it('does not replace a synced item with the response of an earlier save', async () => {
  server.repriceItem(item.id, '9.00');
  await device.sync();

  device.store.addItem(item);

  expect(device.getItem(item.id).current_value).toBe('9.00');
});

it('writes an edit to storage without waiting for a sync', async () => {
  device.store.editItem(item.id, { notes: 'Hinged' });
  await new Promise((resolve) => setTimeout(resolve));

  const relaunchedDevice = new TestDevice(server, device.storage);
  await relaunchedDevice.restart();

  expect(relaunchedDevice.getItem(item.id).notes).toBe('Hinged');
});

it('rewrites no other item for an edit', async () => {
  const writeMany = jest.spyOn(device.storage, 'writeMany');
  device.store.editItem(item.id, { notes: 'Hinged' });

  await device.sync();

  const keys = writeMany.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(keys).toContain(`items/${item.id}`);
  expect(keys).not.toContain(`items/${otherItem.id}`);
});

describe.each([
  ['is corrupt', '{"version":'],
  ['has another format version', JSON.stringify({ version: 0, value: item })],
  ['has another currency', JSON.stringify({ version: 1, value: { ...item, currency: 'EUR' } })],
])('an item whose entry %s', (_fault, entry) => {
  beforeEach(async () => {
    await AsyncStorage.setItem(`${device.storage.directory}/items/${item.id}`, entry);
    await device.restart();
  });

  it('is not displayed', () => {
    expect(device.getItem(item.id)).toBeUndefined();
  });

  it('makes the collection count as not downloaded, so that no partial total shows', () => {
    expect(device.getState().syncedAt).toBeNull();
  });

  it('is downloaded again', async () => {
    await device.sync();

    expect(device.getItem(item.id)).toEqual(server.getItem(item.id));
  });
});

describe('a failed storage write', () => {
  it('is reported', async () => {
    failStorageWrites();

    device.store.editItem(item.id, { notes: 'Hinged' });
    await device.store.flush();

    expect(device.getState().hasStorageError).toBe(true);
  });

  it('does not stop the edit from reaching the server', async () => {
    failStorageWrites();

    device.store.editItem(item.id, { notes: 'Hinged' });
    await device.sync();

    expect(server.getItem(item.id).notes).toBe('Hinged');
  });

  it('is repeated by the next flush', async () => {
    const writeMany = failStorageWrites();
    device.store.editItem(item.id, { notes: 'Hinged' });
    await device.store.flush();
    writeMany.mockRestore();

    await device.store.flush();
    await device.restart();

    expect(device.getItem(item.id).notes).toBe('Hinged');
  });

  it('does not advance the stored cursor past the unwritten item', async () => {
    const writeMany = device.storage.writeMany.bind(device.storage);
    device.storage.writeMany = (entries) =>
      entries.some(([key]) => key.startsWith('items/'))
        ? Promise.reject(new Error('disk is full'))
        : writeMany(entries);
    server.repriceItem(item.id, '9.00');
    await device.sync();

    await device.restart();
    await device.sync();

    expect(device.getItem(item.id).current_value).toBe('9.00');
  });
});

it('downloads the collection if the storage cannot be read', async () => {
  jest.spyOn(device.storage, 'readAll').mockRejectedValue(new Error('database is locked'));
  await device.restart();

  await device.sync();

  expect(device.getState().items).toEqual(server.getItems());
});
