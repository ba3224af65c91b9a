import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { formatAmount } from '@/lib/money';
import type { Item } from '@/services/api/generated';

interface DeleteStampRowProps {
  item: Item;
  /** Called after the user has confirmed. */
  onDelete: () => void;
}

export function DeleteStampRow({ item, onDelete }: DeleteStampRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const effectOnTotal =
    item.current_value === null
      ? ''
      : ` Your total drops by ${formatAmount(item.current_value, item.currency)}.`;

  return (
    <>
      <ListRow
        icon="trash-outline"
        title="Delete stamp"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete this stamp?"
        message={`“${item.title}” and its notes and price history will be removed from all your devices.${effectOnTotal}`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
