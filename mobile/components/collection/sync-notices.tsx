import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useCollectionActions, useCollectionState } from '@/contexts/collection-context';
import { describeFailedEdit } from '@/lib/edit-text';
import { formatCount } from '@/lib/stamp-text';

const MAX_VISIBLE_EDITS = 3;

interface SyncNoticesProps {
  /** Limits the failed edits to those of one item. */
  itemId?: string;
}

/** Reports a failed storage write and the edits that the server did not apply. */
export function SyncNotices({ itemId }: SyncNoticesProps): ReactElement {
  const { reapplyEdit, discardEdit, discardUnreadableEdits, retryStorageWrite } =
    useCollectionActions();
  const hasStorageError = useCollectionState((state) => state.hasStorageError);
  const unreadableEditCount = useCollectionState((state) => state.unreadableEditCount);
  const failedEdits = useCollectionState((state) => state.failedEdits).filter(
    (edit) => itemId === undefined || edit.itemId === itemId,
  );
  const hiddenCount = failedEdits.length - MAX_VISIBLE_EDITS;

  return (
    <>
      {hasStorageError && (
        <Banner
          tone="error"
          message="Couldn’t save to this phone"
          detail="Its storage may be full. Changes that haven’t synced will be lost if you close Perfora."
          action={{ label: 'Try again', onPress: retryStorageWrite }}
        />
      )}
      {unreadableEditCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(unreadableEditCount, 'change')} made on this phone couldn’t be read`}
          detail="Check the stamps you edited last, and enter anything that’s missing again."
          onDismiss={discardUnreadableEdits}
        />
      )}
      {failedEdits.slice(0, MAX_VISIBLE_EDITS).map((edit) => (
        <Banner
          key={edit.id}
          tone="warning"
          {...describeFailedEdit(edit)}
          action={
            edit.failure === 'purged'
              ? undefined
              : { label: 'Apply it again', onPress: () => reapplyEdit(edit) }
          }
          onDismiss={() => discardEdit(edit)}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" align="center">
          {formatCount(hiddenCount, 'more change')} to review
        </Text>
      )}
    </>
  );
}
