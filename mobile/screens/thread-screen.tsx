import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Conversation } from '@/components/chat/conversation';
import { useChatThreads } from '@/hooks/use-chat-threads';

export function ThreadScreen(): ReactElement {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  const itemId = useChatThreads().data?.find(({ id }) => id === threadId)?.item_id;

  return <Conversation key={threadId} thread={{ id: threadId, item_id: itemId, isNew: false }} />;
}
