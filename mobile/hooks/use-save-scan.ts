import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useCollectionActions } from '@/contexts/collection-context';
import { useScanQueueActions } from '@/contexts/scan-queue-context';
import type { ItemFieldValues } from '@/lib/stamp-schema';
import { hasErrorCode } from '@/services/api/api-error';
import { createItem, type Item } from '@/services/api/generated';

interface SaveScanOptions {
  scanId: string;
  /** The estimate on screen; without one the item is saved unpriced. */
  estimateId: string | undefined;
  /** Called when the server no longer has that estimate for the scan. */
  onEstimateMismatch: () => void;
}

/** Saves an identified scan as an item of the collection. */
export function useSaveScan({
  scanId,
  estimateId,
  onEstimateMismatch,
}: SaveScanOptions): UseMutationResult<Item, Error, ItemFieldValues> {
  const { addItem, editItem } = useCollectionActions();
  const { markSaved } = useScanQueueActions();

  return useMutation({
    mutationFn: (fields: ItemFieldValues) =>
      createItem({ ...fields, scan_id: scanId, estimate_id: estimateId }),
    onSuccess: (item, fields) => {
      addItem(item);
      // A retry after a lost response returns the item of the first attempt. Fields that the user
      // changed in between become an edit; equal fields are ignored.
      editItem(item.id, fields);
      markSaved(scanId);
      void notificationAsync(NotificationFeedbackType.Success);
    },
    onError: (error) => {
      if (hasErrorCode(error, 'estimate_mismatch')) onEstimateMismatch();
    },
  });
}
