import type { AccessStage } from './access';

export interface RouteGroup {
  stages: readonly AccessStage[];
  /** File paths under app/, without the extension. */
  screens: readonly string[];
  /** The same, for forms that open over the current screen. */
  modals?: readonly string[];
}

const MEMBER_STAGES = ['owner', 'manager'] as const;
const SIGNED_IN_STAGES = [...MEMBER_STAGES, 'invited', 'withoutFacility'] as const;

/** Who may open each route. A refused route redirects to the first one that the stage may open. */
export const ROUTE_GROUPS: readonly RouteGroup[] = [
  {
    stages: MEMBER_STAGES,
    screens: [
      '(tabs)',
      'availability',
      'bookings/[id]/index',
      'closures/index',
      'closures/[id]',
      'customers/[id]/index',
      'notifications',
      'series/index',
      'series/[id]/index',
      'settings/notifications',
      'settings/profile',
    ],
    modals: [
      'blocks/new',
      'blocks/[id]',
      'bookings/new',
      'bookings/[id]/cancel',
      'bookings/[id]/edit',
      'bookings/[id]/payment',
      'closures/new',
      'customers/new',
      'customers/[id]/edit',
    ],
  },
  {
    stages: ['owner'],
    screens: ['courts/index', 'export', 'prices/index', 'settings/facility', 'staff/index'],
    modals: [
      'courts/new',
      'courts/[id]',
      'prices/new',
      'prices/[id]',
      'series/[id]/reprice',
      'staff/invite',
    ],
  },
  { stages: ['signedOut'], screens: ['sign-in', 'verify-code'] },
  { stages: ['deletionPending'], screens: ['deletion-pending'] },
  { stages: ['invited'], screens: ['invitation'] },
  { stages: ['withoutFacility'], screens: ['setup'] },
  { stages: SIGNED_IN_STAGES, screens: ['settings/privacy', 'settings/delete-account'] },
  {
    stages: [...SIGNED_IN_STAGES, 'signedOut', 'deletionPending'],
    screens: ['help/index', 'help/[guideId]', 'legal/[documentId]'],
  },
];

const HOME_PATHS: Partial<Record<AccessStage, string>> = {
  signedOut: '/sign-in',
  deletionPending: '/deletion-pending',
  invited: '/invitation',
  withoutFacility: '/setup',
};

export function getHomePath(stage: AccessStage): string {
  return HOME_PATHS[stage] ?? '/';
}
