import { POLL_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from '@/services/scans/scan-requests';
import { FakeScanServer } from '@/test/fake-scan-server';
import { startScanQueue } from '@/test/start-scan-queue';

jest.useFakeTimers();

let server: FakeScanServer;
beforeEach(() => void (server = new FakeScanServer()));

/** Submits every draft, and returns while the server is identifying. */
async function startIdentifying({ draftCount = 1 } = {}) {
  const app = await startScanQueue({ draftCount });
  const resumeIdentifier = server.pauseIdentifier();
  void app.queue.identifyScans(app.scanIds);
  await jest.advanceTimersByTimeAsync(0);
  return { ...app, resumeIdentifier };
}

async function expectOneIdentifiedScanWithPhoto(app, scanId: string) {
  expect(app.getScans()).toMatchObject([{ id: scanId, status: 'identified' }]);
  expect([...server.scans.keys()]).toEqual([scanId]);
  expect(await app.listPhotoFiles()).toContain(`${scanId}.jpg`);
}

it('uploads once after a double tap', async () => {
  const app = await startScanQueue();

  await Promise.all([app.queue.identifyScans(app.scanIds), app.queue.identifyScans(app.scanIds)]);

  await expectOneIdentifiedScanWithPhoto(app, app.scanId);
  expect(server.uploads).toHaveLength(1);
});

describe('a dropped connection', () => {
  it('during the upload fails the scan with connection_lost', async () => {
    server.uploadFault = 'request_lost';

    const app = await startIdentifying();

    expect(app.getScans()).toMatchObject([{ status: 'failed', failure: 'connection_lost' }]);
  });

  it('during the upload is recovered by uploading the same id', async () => {
    server.uploadFault = 'request_lost';
    const app = await startIdentifying();
    app.resumeIdentifier();

    await app.queue.identifyScans(app.scanIds);

    await expectOneIdentifiedScanWithPhoto(app, app.scanId);
  });

  it('during identification is recovered by polling, without a second upload', async () => {
    server.uploadFault = 'response_lost';
    const app = await startIdentifying();

    void app.queue.identifyScans(app.scanIds);
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    app.resumeIdentifier();
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    await expectOneIdentifiedScanWithPhoto(app, app.scanId);
    expect(server.uploads).toHaveLength(1);
  });

  it('during identification is recovered by the next sync', async () => {
    server.uploadFault = 'response_lost';
    const app = await startIdentifying();
    app.resumeIdentifier();

    await app.queue.syncScans();

    await expectOneIdentifiedScanWithPhoto(app, app.scanId);
  });

  it('without an error event times out', async () => {
    const app = await startIdentifying();

    await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);

    expect(app.getScans()).toMatchObject([{ status: 'failed', failure: 'connection_lost' }]);
  });
});

it('does not time out a slow upload that makes progress', async () => {
  const app = await startIdentifying();

  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS - 1);
  server.uploads[0].onUploadProgress({ progress: 0.3 });
  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS - 1);

  expect(app.getScans()).toMatchObject([{ status: 'uploading' }]);
});

it('retries the same scan after the server was killed', async () => {
  server.uploadFault = 'response_lost';
  const app = await startIdentifying();
  server.restart();

  await app.queue.identifyScans(app.scanIds);

  await expectOneIdentifiedScanWithPhoto(app, app.scanId);
});

it('stores an upload that gets a 401 as interrupted', async () => {
  server.uploadFault = [401, 'unauthorized'];

  const app = await startIdentifying();

  expect(app.getScans()).toMatchObject([{ status: 'failed', failure: 'interrupted' }]);
});

describe('an app restart', () => {
  it('keeps a draft with its crop and both photos', async () => {
    const app = await startScanQueue();

    const restartedApp = await app.restartApp();

    expect(restartedApp.getScans()).toEqual(app.getScans());
    expect(await restartedApp.listPhotoFiles()).toHaveLength(2);
  });

  it('polls a scan that the server is still identifying', async () => {
    const app = await startIdentifying();

    const restartedApp = await app.restartApp();
    await restartedApp.queue.syncScans();
    app.resumeIdentifier();
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    await expectOneIdentifiedScanWithPhoto(restartedApp, app.scanId);
    expect(server.identificationCount).toBe(1);
  });

  it('lets an interrupted batch finish without identifying a photo twice', async () => {
    const app = await startIdentifying({ draftCount: 5 });

    const restartedApp = await app.restartApp();
    app.resumeIdentifier();
    void restartedApp.queue.identifyScans(app.scanIds);
    await jest.runAllTimersAsync();

    expect(restartedApp.getScans().map(({ status }) => status)).toEqual(
      Array(5).fill('identified'),
    );
    expect(server.identificationCount).toBe(5);
  });
});
