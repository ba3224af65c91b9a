import { useMemo, type ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useCollectionItems } from '@/contexts/collection-context';
import { countCopies } from '@/lib/candidates';
import { formatCount } from '@/lib/stamp-text';
import type { StampDetails } from '@/services/api/generated';

interface DuplicateNoticeProps {
  stamp: StampDetails;
  scanId: string;
}

/** Renders nothing unless the collection has `stamp` from a scan other than `scanId`. */
export function DuplicateNotice({ stamp, scanId }: DuplicateNoticeProps): ReactElement | null {
  const items = useCollectionItems();
  const copyCount = useMemo(
    () =>
      countCopies(
        stamp,
        items.filter((item) => item.scan_id !== scanId),
      ),
    [items, stamp, scanId],
  );
  if (copyCount === 0) return null;

  return (
    <Banner
      icon="albums-outline"
      message="Already in your collection"
      detail={`You have ${formatCount(copyCount, 'copy', 'copies')}. This one is saved separately.`}
    />
  );
}
