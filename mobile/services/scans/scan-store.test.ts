import AsyncStorage from '@react-native-async-storage/async-storage';

import { USER_ID } from '@/test/builders/account';
import { UNREADABLE_URI } from '@/test/fake-image-manipulator';
import { startScanQueue } from '@/test/start-scan-queue';

const SCAN_PREFIX = `users/${USER_ID}/scans/`;

it('restores a draft from the photo of an unreadable record', async () => {
  const app = await startScanQueue();
  await AsyncStorage.setItem(SCAN_PREFIX + app.scanId, '{"version":');

  const restartedApp = await app.restartApp();

  expect(restartedApp.getScans()).toMatchObject([{ id: app.scanId, status: 'draft' }]);
  expect(await restartedApp.listPhotoFiles()).toHaveLength(2);
});

it('restores a draft from a photo whose record could not be written', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));
  const app = await startScanQueue();

  const restartedApp = await app.restartApp();

  expect(restartedApp.getScans()).toMatchObject([{ id: app.scanId, status: 'draft' }]);
});

it('keeps a photo that cannot be restored for lack of storage', async () => {
  const app = await startScanQueue({ draftCount: 0 });
  app.services.fileStore.files.set(`${SCAN_PREFIX}orphan.jpg`, 'photo');
  app.services.fileStore.copyFile.mockRejectedValueOnce(new Error('disk full'));

  const restartedApp = await app.restartApp();

  expect(await restartedApp.listPhotoFiles()).toEqual(['orphan.jpg']);
});

it('deletes a file without a record that cannot be decoded', async () => {
  const app = await startScanQueue({ draftCount: 0 });
  app.services.fileStore.files.set(`${SCAN_PREFIX}orphan.jpg`, 'truncated');
  app.services.fileStore.resolveUri.mockResolvedValueOnce(UNREADABLE_URI);

  const restartedApp = await app.restartApp();

  expect(await restartedApp.listPhotoFiles()).toEqual([]);
});

it('deletes the leftover photo of a saved scan instead of restoring it', async () => {
  const app = await startScanQueue();
  await app.store.putRecords([{ ...app.store.getRecord(app.scanId), status: 'saved' }]);
  app.services.fileStore.files.set(`${SCAN_PREFIX}${app.scanId}.jpg`, 'photo');

  const restartedApp = await app.restartApp();

  expect(await restartedApp.listPhotoFiles()).toEqual([]);
});
