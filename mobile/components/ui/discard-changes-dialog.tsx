import type { ReactElement } from 'react';

import { ConfirmDialog } from './confirm-dialog';

interface DiscardChangesDialogProps {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog(props: DiscardChangesDialogProps): ReactElement {
  return (
    <ConfirmDialog
      {...props}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
    />
  );
}
