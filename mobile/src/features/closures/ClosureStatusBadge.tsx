import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import type { Tone } from '@/constants/theme';

import type { ClosureStatus } from './closurePeriod';

const TONES: Record<ClosureStatus, Tone> = {
  scheduled: 'info',
  active: 'warning',
  ended: 'neutral',
  lifted: 'success',
};

export function ClosureStatusBadge({ status }: { status: ClosureStatus }): ReactElement {
  const { t } = useTranslation('closures');
  return <Badge tone={TONES[status]} label={t(`status.${status}`)} />;
}
