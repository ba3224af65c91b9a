import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '@/contexts/toast-context';
import { useSendMessage, type ThreadTarget } from '@/hooks/use-chat-messages';
import { useSubscriberAction } from '@/hooks/use-subscriber-action';
import { hasErrorCode } from '@/services/api/api-error';
import type { NewChatMessage } from '@/services/api/generated';

export interface ChatComposer {
  /** Keeps the text of a question until its reply has arrived. */
  draft: string;
  setDraft: (text: string) => void;
  /** The question whose reply is awaited. */
  pendingQuestion: NewChatMessage | undefined;
  /** The failure of the latest request. */
  error: Error | null;
  /** The epoch milliseconds of the latest request. */
  submittedAt: number;
  /** Opens the Paywall and the consent sheet as needed, and then sends `text`. */
  sendQuestion: (text: string) => void;
}

export function useChatComposer(thread: ThreadTarget): ChatComposer {
  const navigation = useNavigation();
  const showToast = useToast();
  const runAsSubscriber = useSubscriberAction({ needsConsent: true });
  const { mutateAsync, variables, isPending, error, submittedAt } = useSendMessage(thread);
  const [draft, setDraft] = useState('');
  // `isPending` changes only with the next render, which is too late for a double tap.
  const isSubmittingRef = useRef(false);

  /** An open screen keeps the draft. Once it has closed, only `question` has the text. */
  function offerRetryIfClosed(question: NewChatMessage): void {
    if (navigation.isFocused()) return;
    showToast('Your question wasn’t answered.', {
      tone: 'error',
      action: { label: 'Try again', onPress: () => void submitQuestion(question) },
    });
  }

  async function submitQuestion(question: NewChatMessage): Promise<void> {
    isSubmittingRef.current = true;
    try {
      const exchange = await runAsSubscriber(() => mutateAsync(question));
      if (exchange) {
        setDraft('');
        AccessibilityInfo.announceForAccessibility('The assistant has replied.');
      } else {
        offerRetryIfClosed(question);
      }
    } catch (cause) {
      // These errors mean that the session has ended.
      if (!hasErrorCode(cause, 'cancelled', 'unauthorized')) offerRetryIfClosed(question);
    } finally {
      isSubmittingRef.current = false;
    }
  }

  function sendQuestion(text: string): void {
    if (isSubmittingRef.current) return;
    setDraft(text);
    // A retry reuses the id, so the server neither stores nor counts the question twice.
    const isRetry = error !== null && variables?.text === text;
    void submitQuestion(isRetry ? variables : { id: randomUUID(), text });
  }

  const pendingQuestion = isPending ? variables : undefined;
  return { draft, setDraft, pendingQuestion, error, submittedAt, sendQuestion };
}
