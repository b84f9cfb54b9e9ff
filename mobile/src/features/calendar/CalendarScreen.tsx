import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Fab, IconButton, Row, Screen, Touchable, useDisclosure } from '@/components';
import { colors, spacing } from '@/constants/theme';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { FirstStepsBanner } from '@/features/help/FirstSteps';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { useDaySchedule, useFacilityConfig } from '@/sync';

import { listActiveCourts } from './activeCourts';
import { DateBar } from './DateBar';
import { DaySummarySheet } from './DaySummarySheet';
import { measureDayUsage } from './dayUsage';
import { DayView } from './DayView';
import { RejectedBookingsBanner } from './RejectedBookingsBanner';
import { selectCalendarDate, useSelectedDate } from './useSelectedDate';
import { useToday } from './useToday';

const PILL_HIT_SLOP = {
  top: spacing.lg,
  bottom: spacing.sm,
  left: spacing.xxs,
  right: spacing.xxs,
};

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const config = useFacilityConfig();
  const today = useToday();
  const date = useSelectedDate(today);
  const { schedule, status } = useDaySchedule(date);
  const summarySheet = useDisclosure();
  const hasCourts = config.courts.length > 0;
  const hasActiveCourt = listActiveCourts(config.courts).length > 0;
  const usage = useMemo(
    () => (schedule && hasActiveCourt ? measureDayUsage(config, date, schedule) : null),
    [config, date, hasActiveCourt, schedule],
  );
  const share = { percent: usage?.bookedPercent ?? 0 };
  // The other states have their own action, which the button would cover on a small screen.
  const showsFab = usage !== null || (hasActiveCourt && status === 'loading');
  const firstBookableDate = date < today ? today : date;

  return (
    <Screen
      title={config.facility.name}
      navigation="none"
      headerBorder={!hasCourts}
      scrollable={false}
      padded={false}
      actions={
        <>
          {hasActiveCourt && (
            <IconButton
              icon="share-social-outline"
              aria-label={t('shareAvailability')}
              onPress={() => router.push(`/availability?date=${firstBookableDate}`)}
            />
          )}
          <NotificationBell />
        </>
      }
      banner={
        <>
          <ConnectionBanner />
          <RejectedBookingsBanner />
          {hasActiveCourt && <FirstStepsBanner />}
        </>
      }
      fab={
        showsFab && (
          <Fab
            icon="add"
            aria-label={t('newBooking')}
            onPress={() => router.push(`/bookings/new?date=${firstBookableDate}`)}
          />
        )
      }
    >
      {hasCourts && (
        <View style={styles.dateBar}>
          <DateBar
            date={date}
            today={today}
            onSelect={selectCalendarDate}
            trailing={
              <Row gap="xs">
                {date !== today && (
                  <Touchable
                    aria-label={t('common:today')}
                    hitSlop={PILL_HIT_SLOP}
                    onPress={() => selectCalendarDate(today)}
                  >
                    <Badge tone="neutral" label={t('common:today')} />
                  </Touchable>
                )}
                {usage && (
                  <Touchable
                    aria-label={t('summary.open', { share: t('bookedShare', share) })}
                    hitSlop={PILL_HIT_SLOP}
                    onPress={summarySheet.open}
                  >
                    <Badge label={t(date === today ? 'bookedShare' : 'bookedShareShort', share)} />
                  </Touchable>
                )}
              </Row>
            }
          />
        </View>
      )}
      <DayView date={date} today={today} onShowCancelled={summarySheet.open} />
      <DaySummarySheet
        isOpen={summarySheet.isOpen}
        onClose={summarySheet.close}
        bookings={schedule?.bookings ?? []}
        usage={usage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dateBar: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
});
