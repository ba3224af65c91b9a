import { RESPONSE_TIMEOUT_MS } from '@/services/scans/scan-requests';
import { apiMock } from '@/test/api-mock';
import { buildScan } from '@/test/builders/scan';
import { setIsConnected } from '@/test/fake-net-info';
import { FakeScanServer } from '@/test/fake-scan-server';
import { startScanQueue } from '@/test/start-scan-queue';

jest.useFakeTimers();

let server: FakeScanServer;
beforeEach(() => void (server = new FakeScanServer()));

async function startWithIdentifiedScan() {
  const app = await startScanQueue();
  await app.queue.identifyScans(app.scanIds);
  return app;
}

it('lists the scans of other devices beside local drafts, newest first', async () => {
  const { queue, scanId, getScans } = await startScanQueue();
  server.scans.set('remote', buildScan({ id: 'remote', created_at: '2020-01-01T00:00:00Z' }));

  await queue.syncScans();

  expect(getScans()).toMatchObject([
    { id: scanId, status: 'draft' },
    { id: 'remote', status: 'identified', photo: null },
  ]);
});

it('removes a scan that another device saved or discarded', async () => {
  const { queue, getScans } = await startWithIdentifiedScan();
  server.scans.clear();

  await queue.syncScans();

  expect(getScans()).toEqual([]);
});

it('keeps every scan when the list request fails', async () => {
  const { queue, store, scanId } = await startWithIdentifiedScan();
  setIsConnected(false);

  await queue.syncScans();

  expect(store.getState()).toMatchObject({ syncStatus: 'failed', scans: [{ id: scanId }] });
});

it('keeps a scan that was identified while the list was in flight', async () => {
  const { queue, scanIds, getScans } = await startScanQueue();
  apiMock.onGet('/scans').reply(() => queue.identifyScans(scanIds).then(() => [200, []]));

  await queue.syncScans();

  expect(getScans()).toMatchObject([{ status: 'identified' }]);
});

it('does not restore a saved scan from an outdated list', async () => {
  const { queue, scanId, getScans } = await startWithIdentifiedScan();

  queue.markSaved(scanId);
  await queue.syncScans();

  expect(getScans()).toEqual([]);
});

it('deletes a scan that was discarded offline, also after a restart', async () => {
  const app = await startWithIdentifiedScan();
  setIsConnected(false);
  app.queue.discardScan(app.scanId);
  await app.queue.syncScans();
  setIsConnected(true);

  const restartedApp = await app.restartApp();
  await restartedApp.queue.syncScans();

  expect(restartedApp.getScans()).toEqual([]);
  expect(server.scans.size).toBe(0);
});

it('drops a tombstone once the server no longer lists its scan', async () => {
  const { queue, store, scanId } = await startWithIdentifiedScan();
  queue.markSaved(scanId);
  server.scans.clear();

  await queue.syncScans();

  expect(store.getRecords()).toEqual([]);
});

it('stops polling a scan that never leaves identifying', async () => {
  const { queue, getScans } = await startScanQueue({ draftCount: 0 });
  const scan = buildScan({ status: 'identifying', identification: null });
  server.scans.set(scan.id, scan);

  await queue.syncScans();
  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);

  expect(getScans()).toMatchObject([{ status: 'failed', failure: 'timeout' }]);
});
