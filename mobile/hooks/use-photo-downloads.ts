import { useEffect, useMemo } from 'react';

import { useIsOnline } from '@/contexts/connectivity-context';
import { useServices } from '@/contexts/services-context';
import { useSessionToken, useUserStorage } from '@/contexts/session-context';
import type { Item } from '@/services/api/generated';
import { PhotoStore } from '@/services/photo-store';

/** Keeps the photos of `items` on the device. `items` is null while the collection is unknown. */
export function usePhotoDownloads(items: Item[] | null): PhotoStore {
  const { fileStore, apiUrl } = useServices();
  const token = useSessionToken();
  const isOnline = useIsOnline();
  const directory = `${useUserStorage().directory}/photos`;
  const photoStore = useMemo(
    () => new PhotoStore({ fileStore, directory, apiUrl, token }),
    [fileStore, directory, apiUrl, token],
  );

  useEffect(() => {
    void photoStore.start();
    return () => photoStore.stop();
  }, [photoStore]);

  useEffect(() => {
    if (items) {
      photoStore.setImageKeys(items.map((item) => item.image_key));
    }
  }, [photoStore, items]);

  useEffect(() => {
    if (isOnline) {
      photoStore.resumeDownloads();
    }
  }, [photoStore, isOnline]);

  return photoStore;
}
