import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Divider,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Text,
  useGoBack,
} from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { BookingPayments } from '@/features/payments/BookingPayments';
import { usePaymentMethod } from '@/features/payments/usePaymentMethod';
import { SeriesLink } from '@/features/series/SeriesLink';
import { useSession } from '@/session';
import { useCustomer } from '@/sync';
import { countMinutesBetween } from '@/utils/time';

import { BookingCustomer } from './BookingCustomer';
import { BookingHero } from './BookingHero';
import { BookingHistory } from './BookingHistory';
import { BookingLoader } from './BookingLoader';
import { isActiveBooking } from './bookingRules';
import { BookingStatusActions } from './BookingStatusActions';
import type { BookingQuery, LoadedBooking } from './useBooking';
import { useBookingActions } from './useBookingActions';
import { useTapLock } from './useTapLock';

function openEditorWithCopy({ customerId, courtId, sport, startsAt, endsAt }: LoadedBooking): void {
  const durationMinutes = countMinutesBetween(startsAt, endsAt);
  router.push({
    pathname: '/bookings/new',
    params: { customerId, courtId, sport, durationMinutes },
  });
}

interface BookingDetailProps {
  booking: LoadedBooking;
  query: BookingQuery;
}

function BookingDetail({ booking, query }: BookingDetailProps): ReactElement {
  const { t } = useTranslation(['bookings', 'common']);
  const { isOwner } = useSession();
  const goBack = useGoBack();
  const customer = useCustomer(booking.customerId);
  const [paymentMethod] = usePaymentMethod();
  const { lockStyle, lockTaps } = useTapLock();
  const actions = useBookingActions(booking, paymentMethod, (action) => {
    if (action === 'delete') goBack();
    else lockTaps();
  });
  const isActive = isActiveBooking(booking);
  const canDelete = isOwner && booking.paidCents === 0 && !booking.payments?.length;

  const editButton = (
    <Button
      variant="text"
      size="small"
      label={t('common:edit')}
      onPress={() => router.push({ pathname: '/bookings/[id]/edit', params: { id: booking.id } })}
    />
  );
  const bookAgainButton = customer && (
    <Button
      variant="tinted"
      icon="add"
      label={t('detail.bookAgain')}
      onPress={() => openEditorWithCopy(booking)}
    />
  );

  return (
    <Screen
      title={t('title')}
      actions={isActive ? editButton : undefined}
      banner={<ConnectionBanner />}
      footer={
        isActive ? (
          <BookingStatusActions booking={booking} actions={actions} style={lockStyle} />
        ) : (
          bookAgainButton
        )
      }
      onRefresh={query.refetch}
    >
      <BookingHero booking={booking} />
      <Card>
        <BookingCustomer booking={booking} />
        <Divider />
        <BookingPayments booking={booking} actions={actions} />
      </Card>
      {booking.seriesId !== null && (
        <ListGroup>
          <SeriesLink seriesId={booking.seriesId} />
        </ListGroup>
      )}
      {booking.cancellationSource !== null && (
        <Section title={t('detail.cancellation')}>
          <Card>
            <Text>
              {[t(`detail.cancelledBy.${booking.cancellationSource}`), booking.cancelReason]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Card>
        </Section>
      )}
      {booking.note !== '' && (
        <Section title={t('detail.note')}>
          <Card>
            <Text selectable>{booking.note}</Text>
          </Card>
        </Section>
      )}
      <BookingHistory history={booking.history} error={query.error} onRetry={query.refetch} />
      {canDelete && (
        <ListGroup>
          <ListRow
            destructive
            chevron={false}
            icon="trash-outline"
            title={t('actions.delete')}
            subtitle={t('actions.deleteHint')}
            onPress={() => actions.runAction('delete')}
          />
        </ListGroup>
      )}
    </Screen>
  );
}

export function BookingDetailScreen(): ReactElement {
  const { t } = useTranslation('bookings');
  return (
    <BookingLoader title={t('title')}>
      {(booking, query) => <BookingDetail booking={booking} query={query} />}
    </BookingLoader>
  );
}
