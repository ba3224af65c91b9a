import type { ReactElement } from 'react';

import { StateView } from '@/components/ui/state-view';

export function ChatIntroduction(): ReactElement {
  return (
    <StateView
      isCompact
      icon="chatbubble-ellipses-outline"
      title="Ask the stamp assistant"
      message="Get answers on storage, buying, selling and stamp history."
    />
  );
}
