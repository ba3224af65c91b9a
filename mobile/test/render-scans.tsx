import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect, type ReactElement } from 'react';

import { ScanQueueProvider, useScanQueueActions } from '@/contexts/scan-queue-context';
import type { Scan } from '@/services/api/generated';
import { FakeScanServer } from '@/test/fake-scan-server';
import { renderWithCollection, type CollectionRenderOptions } from '@/test/render-collection';
import { startScanQueue } from '@/test/start-scan-queue';

export interface ScanRenderOptions extends CollectionRenderOptions {
  /** The number of photos on the device that have not been uploaded. */
  draftCount?: number;
  /** Opens the first draft for review. */
  isReviewing?: boolean;
  serverScans?: Scan[];
}

function ReviewOpener({ scanId }: { scanId: string }) {
  const { setReviewedScan } = useScanQueueActions();
  useEffect(() => setReviewedScan(scanId), [scanId, setReviewedScan]);
  return null;
}

/** `renderWithCollection` inside a `ScanQueueProvider` that uses the returned `scanServer`. */
export async function renderWithScans(element: ReactElement, options: ScanRenderOptions = {}) {
  const { isReviewing = false, draftCount = isReviewing ? 1 : 0, serverScans, ...rest } = options;
  const scanServer = new FakeScanServer(serverScans);
  const { services, scanId } = await startScanQueue({ draftCount });
  const result = await renderWithCollection(element, {
    ...rest,
    services,
    wrapper: ({ children }) => (
      <ScanQueueProvider>
        {isReviewing && <ReviewOpener scanId={scanId} />}
        {children}
      </ScanQueueProvider>
    ),
  });
  return { ...result, scanServer, scanId };
}

export async function setLayout(testID: string, layout: { width: number; height: number }) {
  await fireEvent(await screen.findByTestId(testID), 'layout', { nativeEvent: { layout } });
}
