import type { ReactElement } from 'react';

import { StampPhoto } from '@/components/stamp/stamp-photo';
import { PhotoFrame, type PhotoFrameProps } from '@/components/ui/photo-frame';
import { useScanPhotoUri } from '@/contexts/scan-queue-context';
import type { ScanRecord } from '@/services/scans/scan-record';

interface ScanPhotoProps extends Omit<PhotoFrameProps, 'uri'> {
  scan: ScanRecord;
}

/** This device's photo of `scan`, or the server's if another device took it. */
export function ScanPhoto({ scan, ...frameProps }: ScanPhotoProps): ReactElement {
  const localUri = useScanPhotoUri(scan.id);
  return scan.photo === null && scan.serverScan ? (
    <StampPhoto imageKey={scan.serverScan.image_key} {...frameProps} />
  ) : (
    <PhotoFrame uri={localUri} cachePolicy="memory" {...frameProps} />
  );
}
