import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { t } from '@/i18n';
import { useNow } from '@/services';
import { useConnectionStatus, useOptionalFacilityConfig, useQueuedBookings } from '@/sync';
import { formatDayMonth, formatTime, toLocalDate } from '@/utils/time';

import { useStaleDataTime } from './useStaleDataTime';

function describeUpdateTime(updatedAt: number, now: Date, timezone: string): string {
  const date = toLocalDate(updatedAt, timezone);
  const time = formatTime(updatedAt, timezone);
  return date === toLocalDate(now, timezone)
    ? t('sync:updatedToday', { time })
    : t('sync:updatedEarlier', { date: formatDayMonth(date), time });
}

/** Says how old the data is while the device is offline or the server does not answer. */
export function ConnectionBanner({ loadedAt }: { loadedAt?: number }): ReactElement | null {
  const { status } = useConnectionStatus();
  const updatedAt = useStaleDataTime(loadedAt);
  const timezone = useOptionalFacilityConfig()?.facility.timezone;
  const unsentCount = useQueuedBookings().filter((entry) => entry.status !== 'rejected').length;
  const now = useNow();
  if (status === 'online') return null;

  const details = [
    updatedAt && timezone && describeUpdateTime(updatedAt, now, timezone),
    unsentCount > 0 && t('sync:queuedCount', { count: unsentCount }),
  ];
  return (
    <Banner
      variant="bar"
      icon="cloud-offline-outline"
      title={t(`sync:${status}`)}
      message={details.filter(Boolean).join(' · ')}
    />
  );
}
