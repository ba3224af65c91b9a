import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { THREADS_QUERY_KEY } from '@/hooks/use-chat-threads';
import {
  createThread,
  listMessages,
  reportMessage,
  sendMessage,
  type ChatExchange,
  type ChatMessage,
  type NewChatMessage,
  type NewChatThread,
  type ReportReason,
} from '@/services/api/generated';

/** The server gives the assistant 30 s. */
const REPLY_TIMEOUT_MS = 40_000;

export interface ThreadTarget extends NewChatThread {
  /** A new thread is created on the server together with its first message. */
  isNew: boolean;
}

function getMessagesQueryKey(threadId: string): QueryKey {
  return ['chat-messages', threadId];
}

export function useChatMessages({ id, isNew }: ThreadTarget): UseQueryResult<ChatMessage[]> {
  return useQuery({
    queryKey: getMessagesQueryKey(id),
    queryFn: ({ signal }) => listMessages(id, { signal }),
    enabled: !isNew,
    initialData: isNew ? [] : undefined,
  });
}

export function useSendMessage({
  id,
  item_id,
  isNew,
}: ThreadTarget): UseMutationResult<ChatExchange, Error, NewChatMessage> {
  const queryClient = useQueryClient();
  const queryKey = getMessagesQueryKey(id);
  const getMessages = (): ChatMessage[] => queryClient.getQueryData(queryKey) ?? [];

  return useMutation({
    mutationFn: async (question: NewChatMessage) => {
      if (isNew && getMessages().length === 0) await createThread({ id, item_id });
      return sendMessage(id, question, { timeout: REPLY_TIMEOUT_MS });
    },
    onSuccess: async ({ question, reply }) => {
      await queryClient.cancelQueries({ queryKey });
      // A refetch can deliver the exchange before this response does.
      if (!getMessages().some((message) => message.id === question.id)) {
        queryClient.setQueryData(queryKey, [...getMessages(), question, reply]);
      }
      void queryClient.invalidateQueries({ queryKey: THREADS_QUERY_KEY });
    },
  });
}

export function useReportMessage(reply: ChatMessage): UseMutationResult<void, Error, ReportReason> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reason: ReportReason) => reportMessage(reply.id, { reason }),
    onSuccess: () => {
      queryClient.setQueryData<ChatMessage[]>(getMessagesQueryKey(reply.thread_id), (messages) =>
        messages?.map((message) =>
          message.id === reply.id ? { ...message, is_reported: true } : message,
        ),
      );
    },
  });
}
