import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { UserStorage } from '@/services/user-storage';

const otherStorage = new UserStorage('user-10');
let storage;

beforeEach(() => {
  storage = new UserStorage('user-1');
});

it('reads the value that was written', async () => {
  await storage.write('cursor', 7);

  expect(await storage.read('cursor', z.number())).toBe(7);
});

it("does not read another user's entry", async () => {
  await otherStorage.write('cursor', 7);

  expect(await storage.read('cursor', z.number())).toBeNull();
});

it.each([
  ['is not JSON', '{"version":1,'],
  ['has another format version', '{"version":2,"value":7}'],
  ['fails the schema', '{"version":1,"value":"7"}'],
])('reads null when the entry %s', async (_description, json) => {
  await AsyncStorage.setItem('users/user-1/cursor', json);

  expect(await storage.read('cursor', z.number())).toBeNull();
});

it('reads the entries under a prefix and reports the invalid keys', async () => {
  await storage.writeMany([
    ['items/a', 1],
    ['items/b', 'text'],
    ['edits/a', 3],
  ]);

  expect(await storage.readAll('items/', z.number())).toEqual({
    values: [1],
    invalidKeys: ['items/b'],
  });
});

it("removes all of one user's entries and none of another's", async () => {
  await storage.write('cursor', 1);
  await otherStorage.write('cursor', 2);

  await storage.removeAll();

  expect(await AsyncStorage.getAllKeys()).toEqual(['users/user-10/cursor']);
});

it('discards a write that follows the removal of all entries', async () => {
  await storage.removeAll();

  await storage.write('cursor', 1);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('reads many entries in batches', async () => {
  const expected = Array.from({ length: 600 }, (_, index) => index);
  await storage.writeMany(expected.map((value) => [`items/${value}`, value]));

  const { values } = await storage.readAll('items/', z.number());

  expect(values).toEqual(expected);
  expect(AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([250, 250, 100]);
});
