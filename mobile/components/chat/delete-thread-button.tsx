import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import { useDeleteThread } from '@/hooks/use-chat-threads';
import { getErrorMessage } from '@/services/api/error-messages';

interface DeleteThreadButtonProps {
  threadId: string;
  disabled: boolean;
  onDeleted: () => void;
}

export function DeleteThreadButton({
  threadId,
  disabled,
  onDeleted,
}: DeleteThreadButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, isSuccess, error } = useDeleteThread(threadId);

  function openDialog(): void {
    reset();
    setIsConfirming(true);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete conversation"
        disabled={disabled}
        onPress={openDialog}
        style={styles.button}
      />
      <ConfirmDialog
        isOpen={isConfirming && !isSuccess}
        title="Delete this conversation?"
        message="Its questions and answers are removed from all your devices."
        confirmLabel="Delete"
        isDestructive
        isLoading={isPending}
        onConfirm={() => mutate(undefined, { onSuccess: onDeleted })}
        onCancel={() => setIsConfirming(false)}
      >
        {error && <Banner tone="error" message={getErrorMessage(error)} />}
      </ConfirmDialog>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.sm },
});
