import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ExportRow } from '@/components/settings/export-row';
import { ManageSubscriptionRow } from '@/components/settings/manage-subscription-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { BackHeader, TitleHeader } from '@/components/ui/headers';
import { ListGroup } from '@/components/ui/list-group';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useSession, useSubscription } from '@/contexts/session-context';
import { useToast } from '@/contexts/toast-context';
import { hasErrorCode } from '@/services/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';
import { deleteAccount } from '@/services/api/generated';

export function DeleteAccountScreen(): ReactElement {
  const { signOut } = useSession();
  const { subscription } = useSubscription();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: async () => {
      await deleteAccount().catch((error: unknown) => {
        // The server revokes the session before it responds, so a 401 elsewhere can cancel this.
        if (!hasErrorCode(error, 'cancelled')) throw error;
      });
      await signOut();
      showToast('Your account has been deleted.');
    },
  });

  function cancelDeletion(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <Screen
      header={<BackHeader />}
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          disabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <TitleHeader
        title="Delete account"
        subtitle="You’ll be signed out on every device at once. Your stamps, photos, value history and conversations are then erased from our servers within 30 days."
      />
      {!isOnline && <OfflineBanner message="Deleting your account needs a connection" />}
      <ListGroup
        title="Keep a copy first"
        footnote="A spreadsheet of your stamps with their details, values and notes. Photos aren’t included."
      >
        <ExportRow />
      </ListGroup>
      {subscription && (
        <ListGroup
          title="Cancel your subscription"
          footnote="Deleting your account doesn’t cancel it. The store keeps billing you until you cancel it there."
        >
          <ManageSubscriptionRow />
        </ListGroup>
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete your account?"
        message="Your collection can’t be recovered afterwards. Any subscription continues until you cancel it in the store."
        confirmLabel="Delete permanently"
        isDestructive
        isLoading={deletion.isPending}
        onConfirm={deletion.mutate}
        onCancel={cancelDeletion}
      >
        {deletion.error && <Banner tone="error" message={getErrorMessage(deletion.error)} />}
      </ConfirmDialog>
    </Screen>
  );
}
