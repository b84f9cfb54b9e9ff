import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  ListGroupItem,
  ListSkeleton,
  Screen,
  SectionTitle,
  useRefreshControl,
} from '@/components';
import { spacing } from '@/constants/theme';
import { useSlotContext } from '@/features/booking-editor/useSlotContext';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useMessaging } from '@/features/messages/useMessaging';
import { useStaleDataNotice } from '@/features/messages/useStaleDataNotice';
import { useNow } from '@/services';
import { useDaySchedule, useFacilityConfig, useSyncNow } from '@/sync';
import { getBusinessDate, getOpenInterval } from '@/utils/openingHours';
import { addDays, isLocalDate, toIsoString } from '@/utils/time';

import { AvailabilityFilters, type Filters } from './AvailabilityFilters';
import { buildAvailabilityText } from './availabilityText';
import { type AvailableSlot, findAvailability, listOfferedSports } from './findAvailability';
import { SlotRow } from './SlotRow';

const DEFAULT_DURATION_MINUTES = 60;

export function AvailabilityScreen(): ReactElement {
  const { t } = useTranslation('availability');
  const sports = listOfferedSports(useFacilityConfig().courts);
  const [defaultSport] = sports;

  if (defaultSport !== undefined)
    return <AvailabilitySearch sports={sports} defaultSport={defaultSport} />;
  return (
    <Screen title={t('title')}>
      <EmptyState
        illustration="court"
        title={t('noCourts.title')}
        message={t('noCourts.message')}
      />
    </Screen>
  );
}

function AvailabilitySearch({
  sports,
  defaultSport,
}: {
  sports: readonly string[];
  defaultSport: string;
}): ReactElement {
  const { t } = useTranslation('availability');
  const params = useLocalSearchParams<{ date?: string }>();
  const config = useFacilityConfig();
  const { facility } = config;
  const now = useNow();
  const today = getBusinessDate(facility, now);
  const [filters, setFilters] = useState<Filters>({
    date: isLocalDate(params.date) && params.date > today ? params.date : today,
    sport: defaultSport,
    durationMinutes: DEFAULT_DURATION_MINUTES,
    dayPart: 'all',
  });
  const { date, sport, durationMinutes, dayPart } = filters;
  const { schedule, status, retry } = useDaySchedule(date);
  const { allocations } = useSlotContext(date);
  const staleDataNotice = useStaleDataNotice();
  const { shareText } = useMessaging();
  const refreshControl = useRefreshControl(useSyncNow());

  const daySlots = schedule ? findAvailability(config, { ...filters, allocations, now }) : [];
  const slots = daySlots.filter((slot) => dayPart === 'all' || slot.dayPart === dayPart);

  function changeFilters(changes: Partial<Filters>): void {
    setFilters({ ...filters, ...changes });
  }

  function openEditor(slot: AvailableSlot, courtId: string): void {
    router.push({
      pathname: '/bookings/new',
      params: { date, courtId, sport, durationMinutes, startsAt: toIsoString(slot.start) },
    });
  }

  function renderPlaceholder(): ReactElement {
    const action = {
      label: t('showNextDay'),
      onPress: () => changeFilters({ date: addDays(date, 1) }),
    };
    if (!getOpenInterval(facility, date))
      return (
        <EmptyState
          compact
          illustration="calendar"
          title={t('closed.title')}
          message={t('closed.message')}
          action={action}
        />
      );
    if (schedule)
      return (
        <EmptyState
          compact
          illustration="search"
          title={t('full.title')}
          message={t('full.message')}
          action={action}
        />
      );
    if (status === 'offline')
      return (
        <ErrorState
          compact
          offline
          title={t('notCached.title')}
          message={t('notCached.message')}
          onRetry={retry}
        />
      );
    return status === 'error' ? <ErrorState onRetry={retry} /> : <ListSkeleton />;
  }

  return (
    <Screen
      title={t('title')}
      scrollable={false}
      padded={false}
      banner={<ConnectionBanner />}
      footer={
        slots.length > 0 ? (
          <Button
            icon="share-social-outline"
            label={t('share', { count: slots.length })}
            onPress={() =>
              shareText(buildAvailabilityText({ ...filters, facility, slots, staleDataNotice }))
            }
          />
        ) : undefined
      }
    >
      <FlashList
        {...refreshControl}
        data={slots}
        keyExtractor={(slot) => String(slot.start)}
        // A changed filter replaces the rows, and the filters above them must stay in view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            <AvailabilityFilters
              value={filters}
              onChange={changeFilters}
              today={today}
              sports={sports}
              slotMinutes={facility.slotMinutes}
            />
            {slots.length > 0 && <SectionTitle title={t('slotCount', { count: slots.length })} />}
          </Column>
        }
        ListEmptyComponent={renderPlaceholder()}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === slots.length - 1}>
            <SlotRow
              slot={item}
              timezone={facility.timezone}
              onBook={(courtId) => openEditor(item, courtId)}
            />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.sm },
});
