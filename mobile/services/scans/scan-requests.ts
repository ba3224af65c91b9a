import { ApiError, hasErrorCode } from '@/services/api/api-error';
import {
  createScan,
  getScan,
  retryScan,
  type Scan,
  type ScanUpload,
} from '@/services/api/generated';

export const POLL_INTERVAL_MS = 1_000;
/** The server ends an identification within 20 s of the upload, even after a crash. */
export const RESPONSE_TIMEOUT_MS = 40_000;

/**
 * Sends the photo and waits for the response. The timeout restarts with each progress event, so a
 * slow connection can take as long as it needs.
 */
export async function uploadScan(
  upload: ScanUpload,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<Scan> {
  const timeoutController = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => timeoutController.abort(), RESPONSE_TIMEOUT_MS);
  let timer: ReturnType<typeof setTimeout> | undefined = startTimer();
  try {
    return await createScan(upload, {
      timeout: 0,
      signal: AbortSignal.any([signal, timeoutController.signal]),
      onUploadProgress: ({ progress = 0 }) => {
        // axios throttles these events, so one can arrive after the request has ended.
        if (timer !== undefined && !signal.aborted) {
          clearTimeout(timer);
          timer = startTimer();
          onProgress(progress);
        }
      },
    });
  } catch (error) {
    throw timeoutController.signal.aborted ? new ApiError('timeout') : error;
  } finally {
    clearTimeout(timer);
    timer = undefined;
  }
}

/**
 * Continues with the server's copy of a scan, and retries it if it has failed. Returns null if the
 * upload never arrived.
 */
export async function resumeScan(scanId: string, signal: AbortSignal): Promise<Scan | null> {
  try {
    const scan = await getScan(scanId, { signal });
    return scan.status === 'failed'
      ? await retryScan(scanId, { signal, timeout: RESPONSE_TIMEOUT_MS })
      : scan;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

/** Polls until `initialScan` is no longer `identifying`. */
export async function waitForOutcome(initialScan: Scan, signal: AbortSignal): Promise<Scan> {
  let scan = initialScan;
  for (let elapsedMs = 0; scan.status === 'identifying'; elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs >= RESPONSE_TIMEOUT_MS) {
      return { ...scan, status: 'failed', error_code: 'timeout' };
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    scan = await getScan(scan.id, { signal });
  }
  return scan;
}
