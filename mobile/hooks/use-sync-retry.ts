import { useMutation } from '@tanstack/react-query';

import { useCollectionActions } from '@/contexts/collection-context';

/** Returns the props of a button that repeats a failed sync. */
export function useSyncRetry(): { label: string; isLoading: boolean; onPress: () => void } {
  const { sync } = useCollectionActions();
  const { mutate, isPending } = useMutation({ mutationFn: sync });
  return { label: 'Try again', isLoading: isPending, onPress: () => mutate() };
}
