import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CollectionList } from '@/components/collection/collection-list';
import { CollectionOfflineBanner } from '@/components/collection/collection-offline-banner';
import { CollectionPlaceholder } from '@/components/collection/collection-placeholder';
import { SyncNotices } from '@/components/collection/sync-notices';
import { TitleHeader } from '@/components/ui/headers';
import { IconButton } from '@/components/ui/icon-button';
import { ListScreen } from '@/components/ui/list-screen';
import { Screen } from '@/components/ui/screen';
import { useCollectionState } from '@/contexts/collection-context';

export function CollectionScreen(): ReactElement {
  const hasList = useCollectionState((state) => state.syncedAt !== null && state.items.length > 0);

  if (!hasList) {
    return (
      <Screen hasTabBar header={<TitleHeader title="Collection" />}>
        <CollectionOfflineBanner />
        <SyncNotices />
        <CollectionPlaceholder />
      </Screen>
    );
  }

  const addButton = (
    <IconButton
      variant="outlined"
      icon="add"
      label="Add a stamp"
      onPress={() => router.navigate('/scan')}
    />
  );
  return (
    <ListScreen hasTabBar header={<TitleHeader title="Collection" trailing={addButton} />}>
      {(listProps) => <CollectionList {...listProps} />}
    </ListScreen>
  );
}
