import { useStore } from 'zustand';

import { createRequiredContext } from '@/utils/createRequiredContext';

import type { SessionManager, SessionState } from './sessionManager';

export const [SessionContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionContext');

export interface Session
  extends
    SessionState,
    Pick<SessionManager, 'requestCode' | 'verifyCode' | 'reloadMe' | 'signOut'> {
  isOwner: boolean;
}

export function useSession(): Session {
  const { state, requestCode, verifyCode, reloadMe, signOut } = useSessionManager();
  const sessionState = useStore(state);
  const isOwner = sessionState.me?.membership?.role === 'owner';
  return { ...sessionState, isOwner, requestCode, verifyCode, reloadMe, signOut };
}
