import { ApiError } from '@/services/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';
import { UnreadablePhotoError } from '@/services/photo-processing';
import type { ScanFailure, ScanRecord } from '@/services/scans/scan-record';

export const OFFLINE_MESSAGE = 'Identification needs a connection';

interface ScanDescription {
  title: string;
  detail: string;
}

function describeFailure(failure: ScanFailure): ScanDescription {
  switch (failure) {
    case 'not_a_stamp':
      return {
        title: 'No stamp found – try closer and flatter',
        detail: 'Crop to a single stamp, or retake the photo in good light.',
      };
    case 'timeout':
      return {
        title: 'Identification took too long',
        detail: 'Your photo is kept. Try again.',
      };
    case 'provider_error':
      return {
        title: 'Identification isn’t available right now',
        detail: 'Your photo is kept. Try again in a moment.',
      };
    case 'interrupted':
      return { title: 'Identification was interrupted', detail: 'Your photo is kept. Try again.' };
    case 'connection_lost':
      return {
        title: 'The connection dropped',
        detail: 'Your photo is kept. Try again when you have a signal.',
      };
    default:
      return {
        title: 'Couldn’t identify this photo',
        detail: getErrorMessage(new ApiError(failure)),
      };
  }
}

/** Describes the state of `scan` in the user's words. */
export function describeScan({ status, failure }: ScanRecord): ScanDescription {
  switch (status) {
    case 'draft':
      return {
        title: 'Not identified yet',
        detail: 'Check that it’s sharp and fully in view.',
      };
    case 'queued':
      return { title: 'Waiting its turn…', detail: 'Photos are identified three at a time.' };
    case 'uploading':
      return {
        title: 'Sending your photo…',
        detail: 'It stays on this phone if the signal drops.',
      };
    case 'failed':
      return describeFailure(failure ?? 'interrupted');
    default:
      return { title: 'Identifying…', detail: 'Reading the inscriptions and the design.' };
  }
}

/** Describes why a photo could not be added to the scan queue. */
export function describePhotoError(error: unknown): string {
  return error instanceof UnreadablePhotoError
    ? 'Perfora can’t read photos that are damaged or in an unsupported format.'
    : 'The photo couldn’t be saved. Free up some storage and try again.';
}
