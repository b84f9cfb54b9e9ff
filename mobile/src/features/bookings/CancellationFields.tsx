import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Banner, ChipGroup, Field, FormTextField } from '@/components';
import { useNow } from '@/services';
import { useFacilityConfig } from '@/sync';
import { formatMoney } from '@/utils/money';

import { hasStarted, isPastCancellationDeadline } from './bookingRules';
import {
  CANCELLATION_SOURCES,
  type CancellationValues,
  DEPOSIT_OUTCOMES,
} from './cancellationSchema';

interface CancellationFieldsProps {
  booking: Booking;
  control: Control<CancellationValues>;
}

export function CancellationFields({ booking, control }: CancellationFieldsProps): ReactElement {
  const { t } = useTranslation('bookings');
  const { cancelNoticeHours } = useFacilityConfig().facility;
  const now = useNow();
  const source = useController({ control, name: 'cancellationSource' }).field;
  const reason = useController({ control, name: 'cancelReason' }).field;
  const deposit = useController({ control, name: 'depositOutcome' });

  const quickReasons: readonly string[] = t(`cancel.quickReasons.${source.value}`, {
    returnObjects: true,
  });
  const isLate =
    source.value === 'customer' && isPastCancellationDeadline(booking, cancelNoticeHours, now);
  const depositLabel = t('cancel.deposit', { amount: formatMoney(booking.paidCents) });

  function changeSource(value: CancellationValues['cancellationSource']): void {
    if (value !== source.value && quickReasons.includes(reason.value)) reason.onChange('');
    source.onChange(value);
  }

  return (
    <>
      <Field
        label={t('cancel.source')}
        hint={source.value === 'facility' ? t('cancel.facilityHint') : undefined}
      >
        <ChipGroup
          aria-label={t('cancel.source')}
          options={CANCELLATION_SOURCES.map((value) => ({
            value,
            label: t(`cancel.sources.${value}`),
          }))}
          value={source.value}
          onChange={changeSource}
        />
      </Field>
      {isLate && (
        <Banner
          title={t('detail.lateCancel')}
          message={
            hasStarted(booking, now)
              ? t('cancel.lateMessageAfterStart')
              : t('cancel.lateMessage', { hours: cancelNoticeHours })
          }
        />
      )}
      {booking.paidCents > 0 && (
        <Field label={depositLabel} error={deposit.fieldState.error?.message}>
          <ChipGroup
            aria-label={depositLabel}
            options={DEPOSIT_OUTCOMES.map((value) => ({
              value,
              label: t(`cancel.depositOutcomes.${value}`),
            }))}
            value={deposit.field.value}
            onChange={deposit.field.onChange}
          />
        </Field>
      )}
      <FormTextField
        control={control}
        name="cancelReason"
        label={t('cancel.reason')}
        placeholder={t('cancel.reasonPlaceholder')}
      />
      <ChipGroup
        aria-label={t('cancel.quickReasonsLabel')}
        options={quickReasons.map((value) => ({ value, label: value }))}
        value={reason.value}
        onChange={reason.onChange}
      />
    </>
  );
}
