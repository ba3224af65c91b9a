import type { ErrorCode, Scan, ScanErrorCode } from '@/services/api/generated';
import { apiMock, buildErrorBody, createNetworkError } from '@/test/api-mock';
import { buildScan } from '@/test/builders/scan';
import { getIsConnected } from '@/test/fake-net-info';

const SCAN_PATH = /^\/scans\/[^/]+$/;

/** Answers the scan routes from memory, with the server's rules for a repeated id. */
export class FakeScanServer {
  readonly scans = new Map<string, Scan>();
  identificationCount = 0;
  /** The outcome of identifications; null for success. */
  errorCode: ScanErrorCode | null = null;
  /** Applies to the next upload only. */
  uploadFault: 'request_lost' | 'response_lost' | [status: number, code: ErrorCode] | null = null;
  private identifierBarrier = Promise.resolve();

  constructor(scans: Scan[] = []) {
    scans.forEach((scan) => this.scans.set(scan.id, scan));
    const createHandler = (getResponse) => async (request) => {
      if (!getIsConnected()) throw createNetworkError();
      const cancellation = new Promise((_, reject) =>
        request.signal.addEventListener('abort', reject),
      );
      return Promise.race([getResponse(request.url.split('/')[2], request), cancellation]);
    };
    apiMock.onGet('/scans').reply(createHandler(() => [200, [...this.scans.values()]]));
    apiMock.onPost('/scans').reply(createHandler((_, request) => this.handleUpload(request)));
    apiMock
      .onPost(/\/retry$/)
      .reply(createHandler(async (id) => [200, await this.identifyScan(id)]));
    apiMock
      .onGet(SCAN_PATH)
      .reply(
        createHandler((id) =>
          this.scans.has(id) ? [200, this.scans.get(id)] : [404, buildErrorBody('not_found')],
        ),
      );
    apiMock.onDelete(SCAN_PATH).reply(createHandler((id) => [this.scans.delete(id) ? 204 : 404]));
  }

  get uploads() {
    return apiMock.history.post.filter(({ url }) => url === '/scans');
  }

  /** Keeps scans `identifying` until the returned function is called. */
  pauseIdentifier() {
    let resumeIdentifier: () => void;
    this.identifierBarrier = new Promise((resolve) => (resumeIdentifier = resolve));
    return () => resumeIdentifier();
  }

  /** Ends the identifications in progress as a crash does. Their requests never get a response. */
  restart() {
    this.identifierBarrier = Promise.resolve();
    for (const scan of this.scans.values()) {
      if (scan.status === 'identifying') {
        this.scans.set(scan.id, { ...scan, status: 'failed', error_code: 'interrupted' });
      }
    }
  }

  private async handleUpload({ data }) {
    const fault = this.uploadFault;
    this.uploadFault = null;
    if (fault === 'request_lost') throw createNetworkError();
    if (Array.isArray(fault)) return [fault[0], buildErrorBody(fault[1])];

    const id = data.get('id');
    const outcome = this.scans.get(id) ?? this.identifyScan(id);
    if (fault === 'response_lost') throw createNetworkError();
    return [200, await outcome];
  }

  private async identifyScan(id: string) {
    this.identificationCount += 1;
    const scan = buildScan({ id, status: 'identifying', identification: null });
    this.scans.set(id, scan);
    await this.identifierBarrier;
    const { errorCode } = this;
    this.scans.set(
      id,
      errorCode ? { ...scan, status: 'failed', error_code: errorCode } : buildScan({ id }),
    );
    return this.scans.get(id);
  }
}
