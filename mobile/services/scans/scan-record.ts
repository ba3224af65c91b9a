import { z } from 'zod';

import type { ApiErrorCode } from '@/services/api/api-error';
import type { Scan, ScanErrorCode } from '@/services/api/generated';
import { Scan as scanSchema } from '@/services/api/generated/schemas';

/** `timeout` is the identifier's; a request that times out is `connection_lost`. */
export type ScanFailure = ScanErrorCode | ApiErrorCode | 'connection_lost';

const sizeSchema = z.object({ width: z.number(), height: z.number() });

const localPhotoSchema = z.object({
  originalSize: sizeSchema,
  crop: z.object({
    region: sizeSchema.extend({ x: z.number(), y: z.number() }),
    rotation: z.literal([0, 90, 180, 270]),
  }),
});

export const scanRecordSchema = z.object({
  id: z.string(),
  createdAt: z.number(),
  status: z.enum([
    'draft',
    'queued',
    'uploading',
    'identifying',
    'identified',
    'failed',
    'saved',
    'discarded',
  ]),
  failure: z.custom<ScanFailure>((value) => typeof value === 'string').nullable(),
  /** Null if the photo was taken on another device. */
  photo: localPhotoSchema.nullable(),
  /** Null until the server acknowledges the upload. An outdated shape must not lose the photo. */
  serverScan: scanSchema.nullable().catch(null),
});

export type LocalPhoto = z.infer<typeof localPhotoSchema>;

/** What this device knows about one scan. */
export type ScanRecord = z.infer<typeof scanRecordSchema>;

export function canIdentify({ status }: ScanRecord): boolean {
  return status === 'draft' || status === 'failed';
}

export function isInProgress({ status }: ScanRecord): boolean {
  return status === 'queued' || status === 'uploading' || status === 'identifying';
}

/** A tombstone is hidden, and is kept until the server stops listing its scan. */
export function isTombstone({ status }: ScanRecord): boolean {
  return status === 'saved' || status === 'discarded';
}

export function mergeServerScan(record: ScanRecord | undefined, serverScan: Scan): ScanRecord {
  return {
    id: serverScan.id,
    createdAt: record?.createdAt ?? Date.parse(serverScan.created_at),
    status: serverScan.status,
    failure: serverScan.error_code,
    photo: record?.photo ?? null,
    serverScan,
  };
}
