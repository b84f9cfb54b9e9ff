import type { ReactElement, ReactNode } from 'react';

import { ConfirmProvider } from './ConfirmDialog';
import { ToastProvider } from './Toast';

/** Hosts the confirmation dialog and the toast for `useConfirm` and `useToast`. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <ToastProvider>
      <ConfirmProvider>{children}</ConfirmProvider>
    </ToastProvider>
  );
}
