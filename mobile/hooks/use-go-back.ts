import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that closes the screen, or opens the home route after a deep link. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback((): void => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router]);
}
