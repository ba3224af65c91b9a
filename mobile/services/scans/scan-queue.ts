import { createFullCrop, type Crop } from '@/lib/crop';
import { ApiError, hasErrorCode, isAccessDenied } from '@/services/api/api-error';
import { deleteScan, listScans, type Scan } from '@/services/api/generated';
import { ConcurrencyLimiter } from '@/services/concurrency-limiter';
import type { CropSelector } from '@/services/photo-processing';
import { mergeScanList } from '@/services/scans/scan-merge';
import {
  canIdentify,
  mergeServerScan,
  type ScanFailure,
  type ScanRecord,
} from '@/services/scans/scan-record';
import { resumeScan, uploadScan, waitForOutcome } from '@/services/scans/scan-requests';
import type { ScanStore } from '@/services/scans/scan-store';
import { createSerialRunner } from '@/services/serial-runner';
import type { Services } from '@/services/services';

const MAX_CONCURRENT_IDENTIFICATIONS = 3;

function toScanFailure(error: unknown): ScanFailure {
  if (hasErrorCode(error, 'offline', 'timeout')) {
    return 'connection_lost';
  }
  // The session has ended, and the user reads this failure after the next sign-in.
  if (hasErrorCode(error, 'unauthorized', 'cancelled')) {
    return 'interrupted';
  }
  // Reading the photo file is the only step that is not a request.
  return error instanceof ApiError ? error.code : 'photo_corrupt';
}

/** Takes the scans of a `ScanStore` from photo to identification, and syncs them with the server. */
export class ScanQueue {
  /** Decodes one photo at a time, to bound memory. */
  private readonly photoLimiter = new ConcurrencyLimiter(1);
  private readonly jobLimiter = new ConcurrencyLimiter(MAX_CONCURRENT_IDENTIFICATIONS);
  private readonly jobControllers = new Map<string, AbortController>();

  constructor(
    readonly store: ScanStore,
    private readonly createFilePart: Services['createFilePart'],
  ) {}

  stop(): void {
    this.store.close();
    [...this.jobControllers.keys()].forEach((scanId) => this.abortJob(scanId));
  }

  /** Stores the photo at `uri` as a draft, and returns its scan id. */
  readonly addPhoto = (uri: string, selectCrop: CropSelector = createFullCrop): Promise<string> =>
    this.photoLimiter.runTask(() => this.store.addDraft(uri, selectCrop));

  /** Stores the photo at `uri` as a draft, and shows it on the Scan tab. */
  readonly reviewPhoto = async (uri: string, selectCrop?: CropSelector): Promise<void> => {
    this.setReviewedScan(await this.addPhoto(uri, selectCrop));
  };

  readonly setReviewedScan = (scanId: string | null): void => {
    this.store.setState({ reviewedScanId: scanId });
  };

  /** Replaces the scan with a new one, because the server keeps the first photo of a scan id. */
  readonly recropScan = (scanId: string, crop: Crop): Promise<void> =>
    this.photoLimiter.runTask(async () => {
      const record = this.store.getRecord(scanId);
      if (record && canIdentify(record)) {
        const originalUri = await this.store.photos.resolveUri(scanId, 'original');
        const { createdAt } = record;
        this.setReviewedScan(await this.store.addDraft(originalUri, () => crop, { createdAt }));
        this.discardScan(scanId);
      }
    });

  /**
   * Identifies the drafts and failed scans among `scanIds`, and stores each failure on its scan.
   * Rejects only if the server requires a subscription or consent; the scans are then drafts.
   */
  readonly identifyScans = async (scanIds: string[]): Promise<void> => {
    const records = scanIds.flatMap((id) => this.store.getRecord(id) ?? []).filter(canIdentify);
    const runningIds = this.jobControllers.size > 0 ? this.store.getState().batchScanIds : [];
    this.store.setState({ batchScanIds: [...runningIds, ...records.map(({ id }) => id)] });
    void this.store.putRecords(
      records.map((record) => ({ ...record, status: 'queued', failure: null })),
    );

    await Promise.all(
      records.map((record) => {
        const signal = this.registerJob(record.id);
        return this.jobLimiter.runTask(() =>
          this.finishJob(record.id, signal, this.submitScan(record, signal)),
        );
      }),
    );
  };

  /** Returns a scan in progress to a draft. If the server has the photo, a sync gets its result. */
  readonly cancelScan = (scanId: string): void => {
    if (this.jobControllers.has(scanId)) {
      this.abortJob(scanId);
      this.store.updateRecord(scanId, { status: 'draft' });
    }
  };

  /** Works offline: a later sync deletes the server's copy. */
  readonly discardScan = (scanId: string): void => {
    this.abortJob(scanId);
    this.store.updateRecord(scanId, { status: 'discarded' });
    void this.syncScans();
  };

  readonly markSaved = (scanId: string): void => {
    this.store.updateRecord(scanId, { status: 'saved' });
  };

  /** Stores a newer copy of an identified scan, such as one with another selected candidate. */
  readonly updateIdentifiedScan = (scan: Scan): void => {
    const record = this.store.getRecord(scan.id);
    if (record?.status === 'identified' && record.serverScan !== scan) {
      void this.store.putRecords([mergeServerScan(record, scan)]);
    }
  };

  /** Merges the server's unsaved scans. Reports a failure through `syncStatus`. */
  readonly syncScans = createSerialRunner(() =>
    this.mergeServerScans().catch(() => this.store.setState({ syncStatus: 'failed' })),
  );

  private async mergeServerScans(): Promise<void> {
    const recordsBeforeRequest = this.store.getRecords();
    const serverScans = await listScans();
    const merge = mergeScanList(serverScans, this.store.getRecords(), recordsBeforeRequest);
    const write = this.store.putRecords(merge.updatedRecords, merge.removedIds);
    this.store.setState({ syncStatus: 'synced' });
    for (const { id, serverScan } of merge.updatedRecords) {
      if (serverScan?.status === 'identifying') {
        const signal = this.registerJob(id);
        void this.finishJob(id, signal, waitForOutcome(serverScan, signal));
      }
    }
    // A tombstone outlasts a failed deletion, so the next sync repeats it.
    await Promise.allSettled([write, ...merge.discardedIds.map((id) => deleteScan(id))]);
  }

  private registerJob(scanId: string): AbortSignal {
    const controller = new AbortController();
    this.jobControllers.set(scanId, controller);
    return controller.signal;
  }

  /** Stores the scan or the error that `outcome` settles with, unless the job was aborted. */
  private async finishJob(
    scanId: string,
    signal: AbortSignal,
    outcome: Promise<Scan>,
  ): Promise<void> {
    const [result] = await Promise.allSettled([outcome]);
    if (signal.aborted) {
      return;
    }
    this.jobControllers.delete(scanId);
    if (result.status === 'rejected') {
      return this.handleJobError(scanId, result.reason);
    }
    await this.store.putRecords([mergeServerScan(this.store.getRecord(scanId), result.value)]);
  }

  private handleJobError(scanId: string, error: unknown): void {
    this.store.updateRecord(
      scanId,
      isAccessDenied(error)
        ? { status: 'draft' }
        : { status: 'failed', failure: toScanFailure(error) },
    );
    // Every queued scan would fail with the same error.
    if (isAccessDenied(error) || hasErrorCode(error, 'offline', 'identification_limit_reached')) {
      const queuedScans = this.store.getState().scans.filter(({ status }) => status === 'queued');
      queuedScans.forEach(({ id }) => this.cancelScan(id));
    }
    if (isAccessDenied(error)) {
      throw error;
    }
  }

  private async submitScan(record: ScanRecord, signal: AbortSignal): Promise<Scan> {
    let scan: Scan | null = null;
    // After a lost response the server already has the photo, which saves a second upload.
    if (record.status === 'failed' || record.serverScan) {
      this.setJobStatus(record.id, 'identifying', signal);
      scan = await resumeScan(record.id, signal);
    }
    scan ??= await this.uploadPhoto(record.id, signal);
    this.setJobStatus(record.id, 'identifying', signal);
    return waitForOutcome(scan, signal);
  }

  private async uploadPhoto(id: string, signal: AbortSignal): Promise<Scan> {
    this.setJobStatus(id, 'uploading', signal);
    this.setUploadProgress(id, 0);
    const photo = await this.createFilePart(await this.store.photos.resolveUri(id, 'cropped'));
    return uploadScan({ id, photo }, signal, (progress) => {
      this.setUploadProgress(id, progress);
      if (progress >= 1) {
        this.setJobStatus(id, 'identifying', signal);
      }
    });
  }

  /** Throws if the job was aborted, because the scan's status then belongs to its canceller. */
  private setJobStatus(scanId: string, status: ScanRecord['status'], signal: AbortSignal): void {
    if (signal.aborted) {
      throw new ApiError('cancelled');
    }
    this.store.updateRecord(scanId, { status });
  }

  private setUploadProgress(scanId: string, progress: number): void {
    const { uploadProgressById } = this.store.getState();
    this.store.setState({ uploadProgressById: { ...uploadProgressById, [scanId]: progress } });
  }

  private abortJob(scanId: string): void {
    this.jobControllers.get(scanId)?.abort();
    this.jobControllers.delete(scanId);
  }
}
