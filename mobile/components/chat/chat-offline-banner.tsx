import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';

export function ChatOfflineBanner(): ReactElement {
  return <Banner icon="cloud-offline-outline" message="Chat needs a connection" />;
}
