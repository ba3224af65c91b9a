import { useQuery } from '@tanstack/react-query';

import { getDevStatus } from '@/dev/dev-api';

/** The names of the providers that the dev server replaces with stand-ins. */
export function useStandIns(): string[] {
  return useQuery({ queryKey: ['dev-status'], queryFn: getDevStatus }).data?.stand_ins ?? [];
}
