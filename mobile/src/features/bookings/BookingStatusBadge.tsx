import type { ReactElement } from 'react';

import type { BookingStatus } from '@/api/types';
import { Badge } from '@/components';
import { statusTones } from '@/constants/theme';

import { getStatusLabel, STATUS_ICONS } from './bookingStatus';

export function BookingStatusBadge({ status }: { status: BookingStatus }): ReactElement {
  return (
    <Badge label={getStatusLabel(status)} tone={statusTones[status]} icon={STATUS_ICONS[status]} />
  );
}
