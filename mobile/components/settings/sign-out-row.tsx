import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { usePendingEditCount } from '@/contexts/collection-context';
import { useUnsentScanCount } from '@/contexts/scan-queue-context';
import { useSession } from '@/contexts/session-context';
import { formatCount } from '@/lib/stamp-text';
import { getErrorMessage } from '@/services/api/error-messages';

export function SignOutRow(): ReactElement {
  const editCount = usePendingEditCount();
  const scanCount = useUnsentScanCount();
  const signOut = useMutation({ mutationFn: useSession().signOut });
  const [isConfirming, setIsConfirming] = useState(false);

  const unsyncedWork = [
    editCount > 0 && formatCount(editCount, 'unsynced edit'),
    scanCount > 0 && formatCount(scanCount, 'unsent scan'),
  ]
    .filter(Boolean)
    .join(' and ');

  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Sign out?"
        message={
          unsyncedWork
            ? `You’ll lose ${unsyncedWork}. Everything else stays in your account.`
            : 'Your collection stays in your account and is removed from this phone.'
        }
        confirmLabel={unsyncedWork ? 'Sign out anyway' : 'Sign out'}
        isDestructive={unsyncedWork !== ''}
        isLoading={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={() => setIsConfirming(false)}
      >
        {signOut.error && <Banner tone="error" message={getErrorMessage(signOut.error)} />}
      </ConfirmDialog>
    </>
  );
}
