import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useCollectionItems, useCollectionStatus } from '@/contexts/collection-context';
import { useServices } from '@/contexts/services-context';
import { useUserStorage } from '@/contexts/session-context';
import { useToast } from '@/contexts/toast-context';
import { buildCollectionCsv } from '@/lib/csv';
import { formatCalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/stamp-text';

const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

/** Shares the device's copy of the collection, unsynced edits included, so it works offline. */
export function ExportRow(): ReactElement {
  const { fileStore, sharing } = useServices();
  const storage = useUserStorage();
  const showToast = useToast();
  const items = useCollectionItems();
  const isCollectionReady = useCollectionStatus() === 'ready';

  const csvExport = useMutation({
    mutationFn: async () => {
      const directory = `${storage.directory}/exports`;
      const path = `${directory}/perfora-collection-${formatCalendarDate(new Date())}.csv`;
      // The receiving app may read a file after the share sheet closes, so it stays until now.
      await fileStore.deleteDirectory(directory);
      await fileStore.writeText(path, buildCollectionCsv(items));
      await sharing.shareFile(path, CSV_TYPE);
    },
    onError: () =>
      showToast('The export couldn’t be created. Check your storage and try again.', {
        tone: 'error',
      }),
  });

  function exportCollection(): void {
    if (!isCollectionReady) showToast('Your collection hasn’t finished downloading to this phone.');
    else if (items.length === 0) showToast('There are no stamps to export yet.');
    else csvExport.mutate();
  }

  return (
    <ListRow
      icon="download-outline"
      title="Export as CSV"
      value={isCollectionReady ? formatCount(items.length, 'stamp') : undefined}
      isLoading={csvExport.isPending}
      onPress={exportCollection}
    />
  );
}
