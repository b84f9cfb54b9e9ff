import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';
import type { Booking } from '@/api/types';
import {
  Banner,
  Button,
  EmptyState,
  Screen,
  useDiscardGuard,
  useGoBack,
  useToast,
} from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { EndSeriesSummary } from '@/features/series/EndSeriesSummary';
import { type SeriesScope, SeriesScopeField } from '@/features/series/SeriesScopeField';
import { useEndSeries } from '@/features/series/useEndSeries';

import { BookingLoader } from './BookingLoader';
import { canChangeStatus } from './bookingRules';
import { getStatusLabel } from './bookingStatus';
import { BookingSummary } from './BookingSummary';
import { CancellationFields } from './CancellationFields';
import { type CancellationValues, createCancellationSchema } from './cancellationSchema';
import { useBookingErrorMessage, useUpdateBooking } from './useBookingWrite';

function CancellationForm({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation(['bookings', 'common']);
  const goBack = useGoBack();
  const showToast = useToast();
  const getBookingErrorMessage = useBookingErrorMessage();
  const updateBooking = useUpdateBooking();
  const endSeries = useEndSeries();
  const [scope, setScope] = useState<SeriesScope>('single');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(createCancellationSchema(booking.paidCents > 0)),
    defaultValues: { cancellationSource: 'customer', cancelReason: '', depositOutcome: undefined },
  });
  const isUnavailable = !canChangeStatus(booking, 'cancelled');
  const allowExit = useDiscardGuard(formState.isDirty && !isUnavailable);
  const seriesIdToEnd = scope === 'following' ? booking.seriesId : null;

  async function cancelBooking(values: CancellationValues): Promise<void> {
    try {
      await updateBooking.mutateAsync({ booking, changes: { ...values, status: 'cancelled' } });
      showToast({ message: t('feedback.cancelled') });
      allowExit();
      goBack();
    } catch (error) {
      setErrorMessage(await getBookingErrorMessage(error, booking));
    }
  }

  async function endSeriesFromBooking(seriesId: string): Promise<void> {
    try {
      await endSeries.mutateAsync({ seriesId, fromBookingId: booking.id });
      allowExit();
      router.dismissTo('/');
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  if (isUnavailable && updateBooking.isIdle) {
    return (
      <Screen title={t('cancel.title')} navigation="close">
        <EmptyState
          illustration="calendar"
          title={t('cancel.unavailableTitle')}
          message={t('cancel.unavailableMessage', {
            status: getStatusLabel(booking.status).toLowerCase(),
          })}
          action={{ label: t('common:back'), onPress: goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('cancel.title')}
      navigation="close"
      banner={<ConnectionBanner />}
      footer={
        <>
          {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
          <Button
            variant="danger"
            label={seriesIdToEnd ? t('cancel.submitSeries') : t('cancel.submit')}
            loading={formState.isSubmitting || endSeries.isPending}
            onPress={
              seriesIdToEnd
                ? () => endSeriesFromBooking(seriesIdToEnd)
                : handleSubmit(cancelBooking)
            }
          />
        </>
      }
    >
      <BookingSummary booking={booking} />
      {booking.seriesId !== null && <SeriesScopeField value={scope} onChange={setScope} />}
      {seriesIdToEnd ? (
        <EndSeriesSummary booking={booking} />
      ) : (
        <CancellationFields booking={booking} control={control} />
      )}
    </Screen>
  );
}

export function CancelBookingScreen(): ReactElement {
  const { t } = useTranslation('bookings');
  return (
    <BookingLoader title={t('cancel.title')} navigation="close">
      {(booking) => <CancellationForm booking={booking} />}
    </BookingLoader>
  );
}
