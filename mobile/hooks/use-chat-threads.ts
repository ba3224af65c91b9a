import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { hasErrorCode } from '@/services/api/api-error';
import { deleteThread, listThreads, type ChatThread } from '@/services/api/generated';

export const THREADS_QUERY_KEY = ['chat-threads'];

export function useChatThreads(): UseQueryResult<ChatThread[]> {
  return useQuery({
    queryKey: THREADS_QUERY_KEY,
    queryFn: ({ signal }) => listThreads({ signal }),
  });
}

export function useDeleteThread(threadId: string): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      deleteThread(threadId).catch((error: unknown) => {
        // Another device, or a request whose response was lost, has deleted the thread already.
        if (!hasErrorCode(error, 'not_found')) throw error;
      }),
    onSuccess: () => {
      queryClient.setQueryData<ChatThread[]>(THREADS_QUERY_KEY, (threads) =>
        threads?.filter(({ id }) => id !== threadId),
      );
      void queryClient.invalidateQueries({ queryKey: THREADS_QUERY_KEY });
    },
  });
}
