import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@/api';
import { EmptyState, Screen } from '@/components';
import { NoCourtsState } from '@/features/calendar/emptyStates';
import { useSeenRejections } from '@/features/calendar/useSeenRejections';
import type { Recurrence } from '@/features/series';
import { useServices } from '@/services';
import { useCachedBooking, useCustomer, useFacilityConfig, useQueuedBookings } from '@/sync';

import { BookingEditor } from './BookingEditor';
import { createFormValues, getQueuedFormValues } from './bookingForm';
import { getInitialDate, getInitialSlot, type SlotParams } from './initialSlot';
import { useConfirmedPreference } from './useConfirmedPreference';
import { useSlotContext } from './useSlotContext';

type NewBookingParams = SlotParams & { customerId?: string; intervalWeeks?: string };

export function NewBookingScreen(): ReactElement {
  const { queuedId, ...params } = useLocalSearchParams<Record<string, string>>();
  return queuedId ? <QueuedBookingEditor queuedId={queuedId} /> : <NewBookingEditor {...params} />;
}

function NewBookingEditor(params: NewBookingParams): ReactElement {
  const { t } = useTranslation('bookingEditor');
  const { facility } = useFacilityConfig();
  const { clock } = useServices();
  const context = useSlotContext(getInitialDate(facility, params, clock.now()));
  const customer = useCustomer(params.customerId);
  const [isConfirmed] = useConfirmedPreference();
  const [bookingId] = useState(createId);
  const [initialValues] = useState(() => {
    const slot = getInitialSlot(context, params, {
      isDayCached: context.dayStatus === 'ready',
      preferredSports: customer?.preferredSports ?? [],
    });
    const recurrence: Recurrence | null =
      params.intervalWeeks === '1' ? { intervalWeeks: 1, endDate: null } : null;
    return (
      slot && createFormValues({ slot, isConfirmed, recurrence, customerId: customer?.id ?? null })
    );
  });

  if (!initialValues) {
    return (
      <Screen title={t('newTitle')} navigation="close" scrollable={false} padded={false}>
        <NoCourtsState />
      </Screen>
    );
  }
  return (
    <BookingEditor title={t('newTitle')} bookingId={bookingId} initialValues={initialValues} />
  );
}

function QueuedBookingEditor({ queuedId }: { queuedId: string }): ReactElement {
  const { t } = useTranslation('bookingEditor');
  const entry = useQueuedBookings().find(({ id }) => id === queuedId);
  const [initialEntry] = useState(entry);
  // If the queue sends the entry while the editor is open, the form goes on to edit the booking.
  const savedBooking = useCachedBooking(initialEntry?.booking.id);
  const { markSeen } = useSeenRejections();

  useEffect(() => {
    if (entry?.status === 'rejected') markSeen(entry);
  }, [entry, markSeen]);

  if (!initialEntry) {
    return (
      <Screen title={t('queuedTitle')} navigation="close">
        <EmptyState
          illustration="done"
          title={t('queue.missingTitle')}
          message={t('queue.missingMessage')}
        />
      </Screen>
    );
  }
  return (
    <BookingEditor
      title={t(initialEntry.status === 'rejected' ? 'rejectedTitle' : 'queuedTitle')}
      bookingId={savedBooking?.id ?? queuedId}
      initialValues={getQueuedFormValues(initialEntry)}
      savedBooking={savedBooking}
      isQueued
      queuedBooking={entry}
    />
  );
}
