import type { Scan } from '@/services/api/generated';
import {
  isInProgress,
  isTombstone,
  mergeServerScan,
  type ScanRecord,
} from '@/services/scans/scan-record';

interface ScanMerge {
  updatedRecords: ScanRecord[];
  /** Scans that were saved or discarded, on this device or another. */
  removedIds: string[];
  /** Scans that were discarded on this device and that the server still has. */
  discardedIds: string[];
}

/**
 * Compares the server's unsaved scans with the local `records`. `recordsBeforeRequest` are those
 * from when the list was requested: a record that has changed since is newer than the list.
 */
export function mergeScanList(
  serverScans: Scan[],
  records: ScanRecord[],
  recordsBeforeRequest: ScanRecord[],
): ScanMerge {
  const serverScansById = new Map(serverScans.map((scan) => [scan.id, scan]));
  const localIds = new Set(records.map((record) => record.id));
  const unchangedRecords = new Set(recordsBeforeRequest);
  const merge: ScanMerge = {
    updatedRecords: serverScans
      .filter((scan) => !localIds.has(scan.id))
      .map((scan) => mergeServerScan(undefined, scan)),
    removedIds: [],
    discardedIds: [],
  };

  for (const record of records) {
    if (!unchangedRecords.has(record) || isInProgress(record)) {
      continue;
    }
    const serverScan = serverScansById.get(record.id);
    if (!serverScan) {
      if (record.serverScan || isTombstone(record)) {
        merge.removedIds.push(record.id);
      }
    } else if (record.status === 'discarded') {
      merge.discardedIds.push(record.id);
    } else if (record.status !== 'saved' && !isUpToDate(record, serverScan)) {
      merge.updatedRecords.push(mergeServerScan(record, serverScan));
    }
  }
  return merge;
}

function isUpToDate(record: ScanRecord, serverScan: Scan): boolean {
  return (
    record.status === serverScan.status &&
    JSON.stringify(record.serverScan) === JSON.stringify(serverScan)
  );
}
