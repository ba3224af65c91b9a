import { createTextSchema } from '@/lib/text-schema';
import type { ChatMessage, NewChatMessage } from '@/services/api/generated';

const MAX_QUESTION_LENGTH = 4000;

/** The paragraph that the server appends to a reply that names a price. */
const ESTIMATE_DISCLAIMER = 'Values are estimates only.';
const DEFAULT_DISCLAIMER = 'AI answers can be wrong.';

export const questionSchema = createTextSchema(MAX_QUESTION_LENGTH);

export interface Exchange {
  question: NewChatMessage;
  /** Absent while the request is in flight. */
  reply?: ChatMessage;
}

/** Pairs each question with its reply, and appends `pendingQuestion` unless it is stored already. */
export function groupExchanges(
  messages: ChatMessage[],
  pendingQuestion?: NewChatMessage,
): Exchange[] {
  const exchanges = messages.flatMap<Exchange>((message, index) =>
    message.role === 'user' ? { question: message, reply: messages[index + 1] } : [],
  );
  const isStored = messages.some(({ id }) => id === pendingQuestion?.id);
  return pendingQuestion && !isStored ? [...exchanges, { question: pendingQuestion }] : exchanges;
}

/** Separates a reply into its Markdown and the disclaimer for its footer. */
export function splitDisclaimer(replyText: string): { markdown: string; disclaimer: string } {
  const suffix = `\n\n${ESTIMATE_DISCLAIMER}`;
  return replyText.endsWith(suffix)
    ? { markdown: replyText.slice(0, -suffix.length), disclaimer: ESTIMATE_DISCLAIMER }
    : { markdown: replyText, disclaimer: DEFAULT_DISCLAIMER };
}
