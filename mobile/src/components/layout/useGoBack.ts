import { useRouter } from 'expo-router';
import { use, useCallback } from 'react';

import { HomePathContext } from '@/utils/homePathContext';

/** Returns a function that leaves the screen. A screen opened by a deep link has no history and goes home. */
export function useGoBack(): () => void {
  const router = useRouter();
  const homePath = use(HomePathContext);
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(homePath);
  }, [router, homePath]);
}
