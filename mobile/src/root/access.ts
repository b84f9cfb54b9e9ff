import type { SessionState } from '@/session/sessionManager';

/** What the user may see. Each stage has its own first screen. */
export type AccessStage =
  | 'restoring'
  | 'unavailable'
  | 'signedOut'
  | 'deletionPending'
  | 'invited'
  | 'withoutFacility'
  | 'manager'
  | 'owner';

/** `unavailable` is a session whose account or facility could not be loaded. */
export function getAccessStage(
  { status, me }: Pick<SessionState, 'status' | 'me'>,
  hasFacilityConfig: boolean,
): AccessStage {
  if (status === 'restoring' || status === 'signedOut') return status;
  if (!me) return 'unavailable';
  if (me.deletionRequest) return 'deletionPending';
  if (me.membership) return hasFacilityConfig ? me.membership.role : 'unavailable';
  return me.invitations.length > 0 ? 'invited' : 'withoutFacility';
}
