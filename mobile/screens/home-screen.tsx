import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { useCollectionState, useCollectionStatus } from '@/contexts/collection-context';
import { CollectionScreen } from '@/screens/collection-screen';

/** An empty collection is one small response, so a slower download probably has items. */
const FIRST_DOWNLOAD_TIMEOUT_MS = 3_000;

/** Redirects to the default tab: Scan if the collection is known to be empty, else Collection. */
export function HomeScreen(): ReactElement {
  const status = useCollectionStatus();
  const hasItems = useCollectionState((state) => state.items.length > 0);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setHasTimedOut(true), FIRST_DOWNLOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (status === 'loading' && !hasTimedOut) {
    return <CollectionScreen />;
  }
  return <Redirect href={status === 'ready' && !hasItems ? '/scan' : '/collection'} />;
}
