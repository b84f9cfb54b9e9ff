import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { EmptyState, useRefreshControl } from '@/components';
import { colors, FAB_CLEARANCE, spacing } from '@/constants/theme';
import { useCourts } from '@/features/courts/useCourts';
import { useSession } from '@/session';
import { useFacilityConfig, useSyncNow } from '@/sync';
import { getOpenInterval } from '@/utils/openingHours';
import { addDays, listDates, type LocalDate } from '@/utils/time';

import { selectCalendarDate } from './useSelectedDate';

/** Takes the grid's place; it scrolls on a small screen and keeps pull to refresh. */
export function StateContainer({ children }: { children: ReactNode }): ReactElement {
  const refreshControl = useRefreshControl(useSyncNow());
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={styles.container}
      refreshControl={
        <RefreshControl {...refreshControl} tintColor={colors.primary} colors={[colors.primary]} />
      }
    >
      {children}
    </ScrollView>
  );
}

export function NoCourtsState(): ReactElement {
  const { t } = useTranslation('calendar');
  const { isOwner } = useSession();
  const hasCourts = useCourts().length > 0;

  return (
    <StateContainer>
      {isOwner && !hasCourts ? (
        <EmptyState
          illustration="court"
          title={t('noCourts.title')}
          message={t('noCourts.message')}
          action={{
            label: t('noCourts.action'),
            icon: 'add',
            onPress: () => router.push('/courts/new'),
          }}
        />
      ) : (
        <EmptyState
          illustration="court"
          title={t('noActiveCourts.title')}
          message={t(isOwner ? 'noActiveCourts.ownerMessage' : 'noActiveCourts.managerMessage')}
          action={
            isOwner
              ? { label: t('noActiveCourts.action'), onPress: () => router.push('/courts') }
              : undefined
          }
        />
      )}
    </StateContainer>
  );
}

interface ClosedDayStateProps {
  date: LocalDate;
  footer: ReactNode;
}

export function ClosedDayState({ date, footer }: ClosedDayStateProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { facility } = useFacilityConfig();
  const nextOpenDate = listDates(addDays(date, 1), addDays(date, 6)).find((laterDate) =>
    getOpenInterval(facility, laterDate),
  );

  return (
    <StateContainer>
      <EmptyState
        illustration="calendar"
        title={t('closedDay.title')}
        message={t('closedDay.message')}
        action={
          nextOpenDate
            ? { label: t('closedDay.action'), onPress: () => selectCalendarDate(nextOpenDate) }
            : undefined
        }
      />
      {footer}
    </StateContainer>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg, paddingBottom: FAB_CLEARANCE },
});
