import { ScanQueueProvider } from '@/contexts/scan-queue-context';
import { ResultScreen } from '@/screens/result-screen';
import type { Candidate, Scan, Valuation } from '@/services/api/generated';
import { apiMock } from '@/test/api-mock';
import { buildCandidate, buildIdentification, buildScan } from '@/test/builders/scan';
import { buildValuation } from '@/test/builders/valuation';
import { renderWithCollection, type CollectionRenderOptions } from '@/test/render-collection';

export const SCAN_URL = '/scans/scan-1';
export const VALUATION_URL = `${SCAN_URL}/valuation`;

interface ResultRenderOptions extends CollectionRenderOptions {
  candidates?: Candidate[];
  /** The responses to successive pricing requests; the last one repeats. */
  valuations?: Valuation[];
}

function applyScanUpdate(scan: Scan, update): Scan {
  const { correction, selected_index = scan.identification.selected_index } = update;
  const candidates = scan.identification.candidates.map((candidate, index) =>
    correction && index === selected_index
      ? { ...candidate, ...correction, is_corrected: true }
      : candidate,
  );
  return { ...scan, identification: { ...scan.identification, candidates, selected_index } };
}

/** Renders Result for an identified scan. Routes that the test has mocked take precedence. */
export function renderResult({
  candidates = [buildCandidate()],
  valuations = [buildValuation()],
  ...options
}: ResultRenderOptions = {}) {
  let scan = buildScan({ identification: buildIdentification({ candidates }) });
  let valuationIndex = 0;
  // A handler with the same string URL would replace the test's handler; a pattern does not.
  apiMock.onGet(new RegExp(`^${SCAN_URL}$`)).reply(() => [200, scan]);
  apiMock.onPatch(new RegExp(`^${SCAN_URL}$`)).reply(({ data }) => {
    scan = applyScanUpdate(scan, JSON.parse(data));
    return [200, scan];
  });
  apiMock
    .onPost(new RegExp(`^${VALUATION_URL}$`))
    .reply(() => [200, valuations[valuationIndex++] ?? valuations.at(-1)]);

  return renderWithCollection(<ResultScreen />, {
    route: 'result/[scanId]',
    url: '/result/scan-1',
    wrapper: ScanQueueProvider,
    ...options,
  });
}
