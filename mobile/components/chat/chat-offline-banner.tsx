import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/ui/offline-banner';

export function ChatOfflineBanner(): ReactElement {
  return <OfflineBanner message="Chat needs a connection" />;
}
