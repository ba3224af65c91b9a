import { useCallback, useSyncExternalStore } from 'react';

import { usePhotoStore } from '@/contexts/collection-context';
import type { ImageSize } from '@/services/api/generated';

/** Returns the URI of the device's copy of a photo, or null until it has been downloaded. */
export function usePhotoUri(imageKey: string | null | undefined, size: ImageSize): string | null {
  const photoStore = usePhotoStore();
  const subscribe = useCallback(
    (listener: () => void) =>
      imageKey ? photoStore.subscribe({ imageKey, size }, listener) : () => {},
    [photoStore, imageKey, size],
  );
  return useSyncExternalStore(subscribe, () =>
    imageKey ? photoStore.getUri({ imageKey, size }) : null,
  );
}
