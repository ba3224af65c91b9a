import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useScanState } from '@/contexts/scan-queue-context';

export function ScanStorageBanner(): ReactElement | null {
  const hasStorageError = useScanState((state) => state.hasStorageError);
  return hasStorageError ? (
    <Banner
      tone="error"
      message="Scans can’t be saved on this phone"
      detail="Free up some storage, or identify them before you close Perfora."
    />
  ) : null;
}
