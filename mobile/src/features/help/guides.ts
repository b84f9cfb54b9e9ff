import type { IconName, IllustrationName } from '@/components';
import type help from '@/i18n/pt-BR/help';

export interface Guide {
  /** Key of the guide's texts, and its id in `/help/[guideId]`. */
  id: keyof typeof help.guides;
  illustration: IllustrationName;
  /** The icon of the control that each step uses, in step order. */
  stepIcons: readonly IconName[];
  isOwnerOnly?: boolean;
}

export const GUIDES: readonly Guide[] = [
  {
    id: 'booking',
    illustration: 'calendar',
    stepIcons: ['calendar-outline', 'person-outline', 'time-outline', 'checkmark'],
  },
  {
    id: 'courts',
    illustration: 'court',
    stepIcons: ['apps-outline', 'add', 'swap-vertical-outline'],
    isOwnerOnly: true,
  },
  {
    id: 'prices',
    illustration: 'prices',
    stepIcons: ['pricetag-outline', 'time-outline', 'layers-outline', 'warning-outline'],
    isOwnerOnly: true,
  },
  {
    id: 'tasks',
    illustration: 'done',
    stepIcons: ['hourglass-outline', 'checkmark-done-outline', 'cash-outline'],
  },
  {
    id: 'series',
    illustration: 'series',
    stepIcons: ['repeat-outline', 'calendar-outline', 'create-outline', 'cash-outline'],
  },
  {
    id: 'closures',
    illustration: 'rain',
    stepIcons: ['hand-left-outline', 'rainy-outline', 'chatbubble-outline'],
  },
  {
    id: 'availability',
    illustration: 'search',
    stepIcons: ['search-outline', 'options-outline', 'share-social-outline'],
  },
  {
    id: 'offline',
    illustration: 'offline',
    stepIcons: ['cloud-offline-outline', 'time-outline', 'sync-outline', 'alert-circle-outline'],
  },
  {
    id: 'reports',
    illustration: 'reports',
    stepIcons: ['stats-chart-outline', 'grid-outline', 'checkmark-done-outline'],
    isOwnerOnly: true,
  },
  {
    id: 'staff',
    illustration: 'team',
    stepIcons: ['person-add-outline', 'mail-outline', 'person-remove-outline'],
    isOwnerOnly: true,
  },
  {
    id: 'customer-data',
    illustration: 'shield',
    stepIcons: ['people-outline', 'download-outline', 'trash-outline'],
  },
];
