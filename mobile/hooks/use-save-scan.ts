import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef } from 'react';

import { useCollectionActions } from '@/contexts/collection-context';
import { useScanQueueActions } from '@/contexts/scan-queue-context';
import { filterChanges, type ItemChanges } from '@/lib/item-edits';
import type { ItemFieldValues } from '@/lib/stamp-schema';
import { hasErrorCode } from '@/services/api/api-error';
import { createItem, type Item } from '@/services/api/generated';

interface SaveScanOptions {
  scanId: string;
  /** The estimate on screen; without one the item is saved unpriced. */
  estimateId: string | undefined;
  /** True for each field of the form that the user has changed. */
  dirtyFields: Partial<Record<keyof ItemChanges, boolean>>;
  /** Called when the server no longer has that estimate for the scan. */
  onEstimateMismatch: () => void;
}

/** Saves an identified scan as an item of the collection. */
export function useSaveScan({
  scanId,
  estimateId,
  dirtyFields,
  onEstimateMismatch,
}: SaveScanOptions): UseMutationResult<Item, Error, ItemFieldValues> {
  const { addItem, editItem } = useCollectionActions();
  const { markSaved } = useScanQueueActions();
  const isRetryRef = useRef(false);

  return useMutation({
    mutationFn: (fields: ItemFieldValues) =>
      createItem({ ...fields, scan_id: scanId, estimate_id: estimateId }),
    onSuccess: (item, fields) => {
      addItem(item);
      // The server returns an existing item unchanged. After a lost response it has this form's
      // earlier values. Otherwise another device saved it, and defaults must not replace its values.
      const changes = isRetryRef.current
        ? fields
        : filterChanges(fields, (field) => dirtyFields[field] === true);
      if (changes) editItem(item.id, changes);
      markSaved(scanId);
      void notificationAsync(NotificationFeedbackType.Success);
    },
    onError: (error) => {
      isRetryRef.current = true;
      if (hasErrorCode(error, 'estimate_mismatch')) onEstimateMismatch();
    },
  });
}
