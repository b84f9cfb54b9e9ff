import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';
import { listActiveCourts } from '@/features/calendar/activeCourts';
import { NoCourtsState } from '@/features/calendar/emptyStates';
import { useServices } from '@/services';
import { useFacilityConfig } from '@/sync';
import { createInterval } from '@/utils/interval';
import { HOUR_MS, toEpochMs } from '@/utils/time';

import { BlockEditor } from './BlockEditor';

export function NewBlockScreen(): ReactElement {
  const { t } = useTranslation('blocks');
  const params = useLocalSearchParams<{ courtId?: string; startsAt?: string }>();
  const { facility, courts } = useFacilityConfig();
  const { clock } = useServices();
  const activeCourts = listActiveCourts(courts);
  const court = activeCourts.find(({ id }) => id === params.courtId) ?? activeCourts[0];
  const nextHour = Math.ceil(clock.now().getTime() / HOUR_MS) * HOUR_MS;
  const start = toEpochMs(params.startsAt ?? '') || nextHour;

  if (!court) {
    return (
      <Screen title={t('newTitle')} navigation="close" scrollable={false} padded={false}>
        <NoCourtsState />
      </Screen>
    );
  }
  return <BlockEditor courtId={court.id} interval={createInterval(start, facility.slotMinutes)} />;
}
