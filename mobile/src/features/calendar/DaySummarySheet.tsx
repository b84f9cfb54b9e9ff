import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Booking } from '@/api/types';
import { Badge, ListGroup, ListRow, Row, Section, Sheet, Text } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';
import { BookingStatusBadge } from '@/features/bookings/BookingStatusBadge';
import { useCourtName } from '@/features/bookings/useCourtName';
import { getCustomerName } from '@/features/customers/customerName';
import { useCustomer, useFacilityConfig } from '@/sync';
import { formatDuration, formatTimeRange, toEpochMs } from '@/utils/time';

import type { DayUsage } from './dayUsage';
import { MARKER_ICONS, MARKERS } from './grid/gridBooking';

const LEGEND_STATUSES = ['pending', 'confirmed', 'completed', 'no_show'] as const;

interface DaySummarySheetProps {
  isOpen: boolean;
  onClose: () => void;
  bookings: readonly Booking[];
  usage: DayUsage | null;
}

/** The day's totals, its cancelled bookings and the grid's legend. */
export function DaySummarySheet({
  bookings,
  usage,
  ...sheetProps
}: DaySummarySheetProps): ReactElement {
  const { t } = useTranslation('calendar');
  const cancelledBookings = bookings
    .filter((booking) => booking.status === 'cancelled')
    .sort((first, second) => toEpochMs(first.startsAt) - toEpochMs(second.startsAt));

  function openBooking(bookingId: string): void {
    sheetProps.onClose();
    router.push(`/bookings/${bookingId}`);
  }

  return (
    <Sheet {...sheetProps} title={t('summary.title')}>
      {usage && (
        <Row align="stretch">
          <Total
            label={t('summary.bookings')}
            value={String(bookings.length - cancelledBookings.length)}
          />
          <Total label={t('summary.bookedTime')} value={formatDuration(usage.bookedMinutes)} />
          <Total
            label={t('summary.unbookedTime')}
            value={formatDuration(usage.availableMinutes - usage.bookedMinutes)}
          />
        </Row>
      )}
      {cancelledBookings.length > 0 && (
        <Section title={t('summary.cancelled')}>
          <ListGroup>
            {cancelledBookings.map((booking) => (
              <CancelledBookingRow key={booking.id} booking={booking} onOpen={openBooking} />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title={t('summary.legend')}>
        <Row wrap>
          {LEGEND_STATUSES.map((status) => (
            <BookingStatusBadge key={status} status={status} />
          ))}
          {MARKERS.map((marker) => (
            <Badge key={marker} tone="neutral" icon={MARKER_ICONS[marker]} label={t(marker)} />
          ))}
        </Row>
        <Text variant="secondary">{t('summary.blockTip')}</Text>
      </Section>
    </Sheet>
  );
}

function Total({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.total}>
      <Text variant="caption">{label}</Text>
      <Text variant="heading" tabular>
        {value}
      </Text>
    </View>
  );
}

interface CancelledBookingRowProps {
  booking: Booking;
  onOpen: (bookingId: string) => void;
}

function CancelledBookingRow({ booking, onOpen }: CancelledBookingRowProps): ReactElement {
  const { timezone } = useFacilityConfig().facility;
  const customer = useCustomer(booking.customerId);
  const getCourtName = useCourtName();
  const details = [
    formatTimeRange(booking.startsAt, booking.endsAt, timezone),
    getCourtName(booking.courtId),
  ];
  return (
    <ListRow
      title={getCustomerName(customer)}
      subtitle={details.join(' · ')}
      onPress={() => onOpen(booking.id)}
    />
  );
}

const styles = StyleSheet.create({
  total: {
    flex: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    alignItems: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
});
