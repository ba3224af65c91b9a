import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Conversation } from '@/components/chat/conversation';
import { GENERAL_QUESTIONS } from '@/constants/starter-questions';

export function NewThreadScreen(): ReactElement {
  // The route takes the id of a question, not its text, so a deep link cannot send arbitrary text.
  const { itemId, questionId } = useLocalSearchParams<{ itemId?: string; questionId?: string }>();
  const [threadId] = useState(randomUUID);

  return (
    <Conversation
      thread={{ id: threadId, item_id: itemId, isNew: true }}
      initialQuestion={GENERAL_QUESTIONS.find(({ id }) => id === questionId)?.text}
    />
  );
}
