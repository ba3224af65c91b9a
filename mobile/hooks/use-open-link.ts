import { useCallback } from 'react';

import { useToast } from '@/contexts/toast-context';
import { openHttpsUrl } from '@/services/external-links';

/** Returns a stable function that opens an HTTPS URL, or shows a toast if it cannot. */
export function useOpenLink(): (url: string) => void {
  const showToast = useToast();
  return useCallback(
    async (url: string) => {
      const isOpened = await openHttpsUrl(url);
      if (!isOpened) showToast('This link can’t be opened.', { tone: 'error' });
    },
    [showToast],
  );
}
