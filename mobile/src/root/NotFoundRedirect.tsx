import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useSession } from '@/session';

import { getAccessStage, type AccessStage } from './access';

const HOME_PATHS: Partial<Record<AccessStage, string>> = {
  signedOut: '/sign-in',
  deletionPending: '/deletion-pending',
  invited: '/invitation',
  withoutFacility: '/setup',
};

/** Sends an unknown deep link to the user's first screen. */
export function NotFoundRedirect(): ReactElement {
  return <Redirect href={HOME_PATHS[getAccessStage(useSession(), true)] ?? '/'} />;
}
