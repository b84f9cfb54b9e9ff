import { Redirect } from 'expo-router';
import { use, type ReactElement } from 'react';

import { HomePathContext } from '@/utils/homePathContext';

/** Sends an unknown deep link to the user's first screen. */
export function NotFoundRedirect(): ReactElement {
  return <Redirect href={use(HomePathContext)} />;
}
