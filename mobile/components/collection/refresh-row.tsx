import { useMemo, type ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useCollectionItems, useCollectionState } from '@/contexts/collection-context';
import { useIsOnline } from '@/contexts/connectivity-context';
import { hasStaleValue } from '@/lib/collection-value';
import { formatCount } from '@/lib/stamp-text';

interface RefreshRowProps {
  isRefreshing: boolean;
  onPress: () => void;
}

/** The button equivalent of pull to refresh. Rendered only while online with stale values. */
export function RefreshRow({ isRefreshing, onPress }: RefreshRowProps): ReactElement | null {
  const isOnline = useIsOnline();
  const items = useCollectionItems();
  const syncedAt = useCollectionState((state) => state.syncedAt ?? 0);
  const staleCount = useMemo(
    () => items.filter((item) => hasStaleValue(item, syncedAt)).length,
    [items, syncedAt],
  );
  if (!isOnline || staleCount === 0) {
    return null;
  }

  return (
    <ListGroup>
      <ListRow
        icon="refresh-outline"
        title="Refresh values"
        subtitle={
          isRefreshing
            ? 'Checking what sellers ask…'
            : `${formatCount(staleCount, 'stamp needs', 'stamps need')} a new price`
        }
        isLoading={isRefreshing}
        onPress={onPress}
      />
    </ListGroup>
  );
}
