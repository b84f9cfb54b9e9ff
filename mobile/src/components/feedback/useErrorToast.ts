import { getErrorMessage } from '@/api';

import { useToast } from './Toast';

/** Returns a function that shows the user's wording of a failed request. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast({ tone: 'error', message: getErrorMessage(error) });
}
