import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CollectionSkeleton } from '@/components/collection/collection-skeleton';
import { DownloadErrorView } from '@/components/collection/download-error-view';
import { StateView } from '@/components/ui/state-view';
import { useCollectionStatus } from '@/contexts/collection-context';

/** The loading, error or empty state of a collection without a list to show. */
export function CollectionPlaceholder(): ReactElement {
  const status = useCollectionStatus();

  if (status === 'loading') {
    return <CollectionSkeleton />;
  }
  if (status === 'error') {
    return <DownloadErrorView title="Couldn’t load your stamps" />;
  }
  return (
    <StateView
      icon="scan-outline"
      title="No stamps yet"
      message="Scan your first stamp to see what it is, what sellers ask for it and how that changes."
      action={{ label: 'Scan', icon: 'scan-outline', onPress: () => router.navigate('/scan') }}
    />
  );
}
