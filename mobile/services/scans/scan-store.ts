import { randomUUID } from 'expo-crypto';

import { createFullCrop } from '@/lib/crop';
import type { FileStore } from '@/services/file-store';
import { ObservableStore } from '@/services/observable-store';
import { PersistentMap } from '@/services/persistent-map';
import { cropPhoto, UnreadablePhotoError, type CropSelector } from '@/services/photo-processing';
import { ScanPhotoStore } from '@/services/scans/scan-photo-store';
import {
  isInProgress,
  isTombstone,
  scanRecordSchema,
  type ScanRecord,
} from '@/services/scans/scan-record';
import { createSerialRunner } from '@/services/serial-runner';
import type { UserStorage } from '@/services/user-storage';

export interface ScanState {
  isLoaded: boolean;
  /** The unsaved scans, newest first. Only these survive a restart. */
  scans: ScanRecord[];
  /** The scan that the Scan tab shows instead of the camera. */
  reviewedScanId: string | null;
  /** The scans submitted since the queue was last idle. */
  batchScanIds: string[];
  /** From 0 to 1. */
  uploadProgressById: Record<string, number>;
  syncStatus: 'pending' | 'synced' | 'failed';
  hasStorageError: boolean;
}

/** One user's unsaved scans and their photos on this device. */
export class ScanStore extends ObservableStore<ScanState> {
  readonly photos: ScanPhotoStore;
  private readonly records: PersistentMap<ScanRecord>;
  private isOpen = false;

  constructor(storage: UserStorage, fileStore: FileStore) {
    super({
      isLoaded: false,
      scans: [],
      reviewedScanId: null,
      batchScanIds: [],
      uploadProgressById: {},
      syncStatus: 'pending',
      hasStorageError: false,
    });
    this.photos = new ScanPhotoStore(fileStore, `${storage.directory}/scans`);
    this.records = new PersistentMap(storage, 'scans/', scanRecordSchema);
  }

  /** Public, because `ScanQueue` sets the state that is not persisted. */
  override setState(changes: Partial<ScanState>): void {
    super.setState(changes);
  }

  async open(): Promise<void> {
    this.isOpen = true;
    try {
      await this.records.load();
      this.records.getAll().filter(isInProgress).forEach(this.markInterrupted);
      await this.restoreDraftsFromPhotos();
      this.records.deleteUnreadable();
      await this.photos.deletePhotosExcept(this.listScans().map((scan) => scan.id));
    } catch {
      this.setState({ hasStorageError: true });
    }
    this.setState({ isLoaded: true, scans: this.listScans() });
  }

  /** Stops all writes, so that work in progress cannot recreate data that signing out deletes. */
  close(): void {
    this.isOpen = false;
  }

  getRecord(scanId: string): ScanRecord | undefined {
    return this.records.get(scanId);
  }

  /** Includes tombstones. */
  getRecords(): ScanRecord[] {
    return this.records.getAll();
  }

  /** Crops the photo at `originalUri`, stores both versions as a draft and returns its scan id. */
  async addDraft(
    originalUri: string,
    selectCrop: CropSelector,
    {
      id = randomUUID(),
      createdAt = Date.now(),
    }: Partial<Pick<ScanRecord, 'id' | 'createdAt'>> = {},
  ): Promise<string> {
    const { uri, ...photo } = await cropPhoto(originalUri, selectCrop);
    if (!this.isOpen) {
      throw new Error('scan store is closed');
    }
    await this.photos.savePhoto(id, 'original', originalUri);
    await this.photos.savePhoto(id, 'cropped', uri);
    await this.putRecords([
      { id, createdAt, status: 'draft', failure: null, photo, serverScan: null },
    ]);
    return id;
  }

  updateRecord(scanId: string, changes: Partial<ScanRecord>): void {
    const record = this.records.get(scanId);
    if (record) {
      void this.putRecords([{ ...record, ...changes }]);
    }
  }

  /** Publishes the changes at once. Resolves after writing them; sets `hasStorageError` on failure. */
  async putRecords(records: ScanRecord[], deletedIds: string[] = []): Promise<void> {
    records.forEach((record) => this.records.set(record));
    deletedIds.forEach((scanId) => this.records.delete(scanId));
    this.setState({ scans: this.listScans() });

    await this.flush();
    // After a failed write, the stored records still refer to their photos.
    if (this.isOpen && !this.getState().hasStorageError) {
      const changedIds = [...records.map((record) => record.id), ...deletedIds];
      await Promise.all(changedIds.map((scanId) => this.deleteUnusedPhotos(scanId)));
    }
  }

  private readonly flush = createSerialRunner(async () => {
    if (!this.isOpen) {
      return;
    }
    try {
      await this.records.flush();
      this.setState({ hasStorageError: false });
    } catch {
      this.setState({ hasStorageError: true });
    }
  });

  private readonly markInterrupted = (record: ScanRecord): void => {
    this.records.set(
      record.status === 'queued'
        ? { ...record, status: 'draft' }
        : { ...record, status: 'failed', failure: 'interrupted' },
    );
  };

  /** A photo whose record is unreadable or was never written may be the only copy. */
  private async restoreDraftsFromPhotos(): Promise<void> {
    const scanIds = await this.photos.listScanIds();
    for (const id of scanIds.filter((scanId) => !this.records.get(scanId))) {
      try {
        // With the same id, a scan that the server already has is not duplicated.
        await this.addDraft(await this.photos.resolveUri(id, 'cropped'), createFullCrop, { id });
      } catch (error) {
        if (!(error instanceof UnreadablePhotoError)) throw error;
      }
    }
  }

  private async deleteUnusedPhotos(scanId: string): Promise<void> {
    const record = this.records.get(scanId);
    const isRemoved = !record || isTombstone(record);
    if (isRemoved || record.status === 'identified') {
      await this.photos.deletePhoto(scanId, 'original');
    }
    if (isRemoved) {
      await this.photos.deletePhoto(scanId, 'cropped');
    }
  }

  private listScans(): ScanRecord[] {
    return this.records
      .getAll()
      .filter((record) => !isTombstone(record))
      .sort((left, right) => right.createdAt - left.createdAt);
  }
}
