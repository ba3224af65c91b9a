import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Crop } from '@/lib/crop';
import { onImageSaved } from '@/test/fake-image-manipulator';
import { FakeScanServer } from '@/test/fake-scan-server';
import { PHOTO_URI, startScanQueue } from '@/test/start-scan-queue';

jest.useFakeTimers();
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

let server: FakeScanServer;
beforeEach(() => void (server = new FakeScanServer()));

describe('adding a photo', () => {
  it('stores the original and the crop before any upload', async () => {
    const { scanId, listPhotoFiles } = await startScanQueue();

    expect(await listPhotoFiles()).toEqual([`${scanId}.original`, `${scanId}.jpg`]);
    expect(server.uploads).toEqual([]);
  });

  it('leaves no copy in the cache directory', async () => {
    const { services } = await startScanQueue();

    expect(services.fileStore.deleteCacheFile.mock.calls).toEqual([
      [PHOTO_URI],
      ['file:///cache/cropped.jpg'],
    ]);
  });

  it('keeps the draft in memory and reports a failed storage write', async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

    const { store } = await startScanQueue();

    expect(store.getState()).toMatchObject({ hasStorageError: true, scans: [{ status: 'draft' }] });
  });
});

describe('identifying', () => {
  it('uploads under the id that the device generated', async () => {
    const { queue, scanId, getScans } = await startScanQueue();

    await queue.identifyScans([scanId]);

    expect(getScans()).toMatchObject([{ status: 'identified', serverScan: { id: scanId } }]);
  });

  it('deletes the original once the scan is identified', async () => {
    const { queue, scanId, listPhotoFiles } = await startScanQueue();

    await queue.identifyScans([scanId]);

    expect(await listPhotoFiles()).toEqual([`${scanId}.jpg`]);
  });

  it('retries a failed scan without uploading its photo again', async () => {
    const { queue, scanIds, getScans } = await startScanQueue();
    server.errorCode = 'timeout';
    await queue.identifyScans(scanIds);
    server.errorCode = null;

    await queue.identifyScans(scanIds);

    expect(getScans()).toMatchObject([{ status: 'identified', failure: null }]);
    expect(server.uploads).toHaveLength(1);
  });

  it('stores the code of a refused upload', async () => {
    const { queue, scanIds, getScans } = await startScanQueue();
    server.uploadFault = [429, 'identification_limit_reached'];

    await queue.identifyScans(scanIds);

    expect(getScans()).toMatchObject([
      { status: 'failed', failure: 'identification_limit_reached' },
    ]);
  });

  it('identifies once when a cancelled scan is submitted again', async () => {
    const { queue, scanId, getScans } = await startScanQueue();
    const resumeIdentifier = server.pauseIdentifier();
    void queue.identifyScans([scanId]);
    await flushPromises();

    queue.cancelScan(scanId);
    void queue.identifyScans([scanId]);
    await flushPromises();
    resumeIdentifier();
    await jest.runAllTimersAsync();

    expect(getScans()).toMatchObject([{ status: 'identified' }]);
    expect(server.identificationCount).toBe(1);
  });
});

describe('a batch', () => {
  it('runs three identifications at a time', async () => {
    const { queue, scanIds } = await startScanQueue({ draftCount: 20 });
    server.pauseIdentifier();

    void queue.identifyScans(scanIds);
    await flushPromises();

    expect([...server.scans.keys()]).toEqual(scanIds.slice(0, 3));
  });

  it('continues after one photo is refused', async () => {
    const { queue, scanIds, getScans } = await startScanQueue({ draftCount: 20 });
    server.uploadFault = [422, 'photo_corrupt'];

    await queue.identifyScans(scanIds);

    expect(getScans().filter(({ status }) => status === 'identified')).toHaveLength(19);
  });

  it('stops and rejects when the server requires a subscription', async () => {
    const { queue, store, scanIds } = await startScanQueue({ draftCount: 20 });
    server.pauseIdentifier();
    server.uploadFault = [402, 'subscription_required'];

    await expect(queue.identifyScans(scanIds)).rejects.toMatchObject({ status: 402 });

    expect(store.getRecord(scanIds[0]).status).toBe('draft');
    expect(store.getRecord(scanIds[3]).status).toBe('draft');
  });

  it('never uploads a scan that was cancelled while queued', async () => {
    const { queue, scanIds } = await startScanQueue({ draftCount: 4 });

    const batch = queue.identifyScans(scanIds);
    queue.cancelScan(scanIds[3]);
    await batch;

    expect([...server.scans.keys()]).toEqual(scanIds.slice(0, 3));
  });
});

describe('re-cropping', () => {
  const crop: Crop = { region: { x: 100, y: 200, width: 900, height: 1000 }, rotation: 90 };

  it('crops the original, not the previous crop', async () => {
    const { queue, scanId } = await startScanQueue();

    await queue.recropScan(scanId, crop);

    expect(onImageSaved.mock.lastCall[0].sourceUri).toContain(`${scanId}.original`);
  });

  it('replaces an uploaded scan with a new id', async () => {
    const { queue, scanId, getScans } = await startScanQueue();
    server.errorCode = 'not_a_stamp';
    await queue.identifyScans([scanId]);

    await queue.recropScan(scanId, crop);
    await flushPromises();

    expect(getScans()).toMatchObject([{ id: expect.not.stringMatching(scanId), status: 'draft' }]);
    expect(server.scans.size).toBe(0);
  });

  it('creates one scan after a double tap', async () => {
    const { queue, scanId, getScans } = await startScanQueue();

    await Promise.all([queue.recropScan(scanId, crop), queue.recropScan(scanId, crop)]);

    expect(getScans()).toHaveLength(1);
  });

  it('keeps the previous scan when the new crop cannot be stored', async () => {
    const { queue, services, scanId, getScans } = await startScanQueue();
    services.fileStore.copyFile.mockRejectedValueOnce(new Error('disk full'));

    await expect(queue.recropScan(scanId, crop)).rejects.toThrow('disk full');

    expect(getScans()).toMatchObject([{ id: scanId }]);
  });
});

it.each(['markSaved', 'discardScan'])('%s removes the scan and its photos', async (action) => {
  const { queue, scanId, getScans, listPhotoFiles } = await startScanQueue();

  queue[action](scanId);
  await flushPromises();

  expect(getScans()).toEqual([]);
  expect(await listPhotoFiles()).toEqual([]);
});

it('stores nothing after it is stopped', async () => {
  const { queue, listPhotoFiles } = await startScanQueue({ draftCount: 0 });

  const addition = queue.addPhoto(PHOTO_URI);
  queue.stop();

  await expect(addition).rejects.toThrow('scan store is closed');
  expect(await listPhotoFiles()).toEqual([]);
});
