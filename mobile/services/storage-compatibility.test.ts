import AsyncStorage from '@react-native-async-storage/async-storage';

import { CollectionStore } from '@/services/collection/collection-store';
import { ScanStore } from '@/services/scans/scan-store';
import { SessionStore } from '@/services/session-store';
import { UserStorage } from '@/services/user-storage';
import { createFakeServices } from '@/test/fake-services';
import * as version1 from '@/test/storage-version-1';

describe('data stored in format version 1', () => {
  let services, sessionStore, collectionStore, scanStore;

  beforeEach(async () => {
    services = createFakeServices();
    await AsyncStorage.multiSet(Object.entries(version1.ASYNC_STORAGE_ENTRIES));
    for (const [key, value] of Object.entries(version1.SECURE_STORE_ENTRIES)) {
      await services.secureStore.setItemAsync(key, value);
    }
    version1.FILE_PATHS.forEach((path) => services.fileStore.files.set(path, 'photo'));

    const storage = new UserStorage(version1.USER_ID);
    sessionStore = new SessionStore(services);
    collectionStore = new CollectionStore({ storage, currency: 'USD' });
    scanStore = new ScanStore(storage, services.fileStore);
    await Promise.all([sessionStore.restore(), collectionStore.load(), scanStore.open()]);
  });

  it('restores the session', () => {
    expect(sessionStore.getSession()).toMatchObject({
      token: 'stored-token',
      account: { email: 'ada@example.com', currency: 'EUR' },
      subscription: { plan: 'annual' },
      unsentTheme: 'dark',
    });
  });

  it('restores the sync cursor', () => {
    expect(collectionStore.getCursor()).toBe('stored-cursor');
  });

  it('restores an item with its queued edit applied', () => {
    expect(collectionStore.getState().items).toMatchObject([
      { id: version1.ITEM_ID, current_value: '12.00', currency: 'EUR' },
    ]);
  });

  it('restores every field of a queued edit', () => {
    const changes = {
      title: 'Cijfer',
      country: 'Suriname',
      year: null,
      denomination: '1c',
      colour: 'green',
      issue_name: null,
      catalogue_hint: 'Scott 17',
      condition: 'mint',
      quantity: 3,
      notes: 'Album 2',
    };

    expect(collectionStore.getState().pendingEdits).toMatchObject([
      { itemId: version1.ITEM_ID, changes, updatedAt: 1799143300000 },
    ]);
  });

  it('restores a failed edit', () => {
    expect(collectionStore.getState().failedEdits).toMatchObject([
      { changes: { deleted: true }, failure: 'superseded' },
    ]);
  });

  it('restores a draft with its crop', () => {
    expect(scanStore.getRecord(version1.DRAFT_ID)).toMatchObject({
      status: 'draft',
      photo: { crop: { region: { x: 730, y: 1230 }, rotation: 90 } },
    });
  });

  it.each(['original', 'cropped'])('finds the %s photo of a draft', async (variant) => {
    expect(await scanStore.photos.resolveUri(version1.DRAFT_ID, variant)).toContain(
      version1.DRAFT_ID,
    );
  });

  it('restores the result of an identified scan', () => {
    expect(scanStore.getRecord(version1.IDENTIFIED_SCAN_ID).serverScan).toMatchObject({
      identification: { candidates: [{ country: 'Norway', confidence: 92 }] },
    });
  });
});
