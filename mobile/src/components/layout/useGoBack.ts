import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that leaves the screen. A screen opened by a deep link has no history and goes home. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router]);
}
