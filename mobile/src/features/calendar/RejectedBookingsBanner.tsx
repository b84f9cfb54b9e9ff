import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { getCustomerName } from '@/features/customers/customerName';
import { useCustomersById, useFacilityConfig, useQueuedBookings } from '@/sync';
import { formatDateTime } from '@/utils/time';

import { useSeenRejections } from './useSeenRejections';

function openQueuedBooking(queuedId: string): void {
  router.push(`/bookings/new?queuedId=${queuedId}`);
}

/**
 * Shows the bookings that the server rejected after they were queued. Each one also opens the
 * editor once, but only while the calendar is in front, so that it interrupts no other form.
 */
export function RejectedBookingsBanner(): ReactElement | null {
  const { t } = useTranslation('calendar');
  const { timezone } = useFacilityConfig().facility;
  const customersById = useCustomersById();
  const { isSeen } = useSeenRejections();
  const rejectedEntries = useQueuedBookings().filter((entry) => entry.status === 'rejected');
  const unseenId = rejectedEntries.find((entry) => !isSeen(entry))?.id;

  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && unseenId) openQueuedBooking(unseenId);
  }, [isFocused, unseenId]);

  const [firstEntry] = rejectedEntries;
  if (!firstEntry) return null;
  return (
    <Banner
      variant="bar"
      tone="danger"
      title={t('rejection.title', { count: rejectedEntries.length })}
      message={t('rejection.message', {
        customer: getCustomerName(customersById.get(firstEntry.booking.customerId)),
        dateTime: formatDateTime(firstEntry.booking.startsAt, timezone),
      })}
      action={{ label: t('rejection.action'), onPress: () => openQueuedBooking(firstEntry.id) }}
    />
  );
}
