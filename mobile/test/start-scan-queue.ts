import { ScanQueue } from '@/services/scans/scan-queue';
import { ScanStore } from '@/services/scans/scan-store';
import { UserStorage } from '@/services/user-storage';
import { USER_ID } from '@/test/builders/account';
import { createFakeServices } from '@/test/fake-services';

export const PHOTO_URI = 'file:///cache/stamp.heic';

const queues: ScanQueue[] = [];

afterEach(() => queues.splice(0).forEach((queue) => queue.stop()));

/** Opens a scan queue, as the app does at launch, and adds `draftCount` photos to it. */
export async function startScanQueue({ draftCount = 1, services = createFakeServices() } = {}) {
  const store = new ScanStore(new UserStorage(USER_ID), services.fileStore);
  const queue = new ScanQueue(store, services.createFilePart);
  queues.push(queue);
  await store.open();
  const scanIds = await Promise.all(
    Array.from({ length: draftCount }, () => queue.addPhoto(PHOTO_URI)),
  );

  return {
    queue,
    store,
    services,
    scanIds,
    scanId: scanIds[0],
    getScans: () => store.getState().scans,
    listPhotoFiles: () => services.fileStore.listFiles(`users/${USER_ID}/scans`),
    /** Discards everything in memory and opens a new queue on the same storage. */
    restartApp() {
      queue.stop();
      return startScanQueue({ draftCount: 0, services });
    },
  };
}
