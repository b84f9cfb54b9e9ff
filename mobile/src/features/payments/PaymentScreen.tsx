import { valibotResolver } from '@hookform/resolvers/valibot';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createId, getErrorMessage, useApi } from '@/api';
import type { Booking } from '@/api/types';
import {
  Button,
  ChipGroup,
  Divider,
  EmptyState,
  Field,
  FormMoneyField,
  Row,
  Screen,
  Text,
  useDiscardGuard,
  useGoBack,
  useToast,
} from '@/components';
import { BookingLoader } from '@/features/bookings/BookingLoader';
import { BookingSummary } from '@/features/bookings/BookingSummary';
import { useBookingWrite } from '@/features/bookings/useBookingWrite';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { formatAmount, formatMoney, parseMoney } from '@/utils/money';

import { getBalanceCents } from './balance';
import { describeReceipt, PAYMENT_METHOD_OPTIONS } from './paymentMethods';
import {
  createPaymentSchema,
  describeRemainder,
  listSuggestedAmounts,
  type PaymentFields,
} from './paymentForm';
import { usePaymentMethod } from './usePaymentMethod';

interface AmountRowProps {
  label: string;
  cents: number;
  isTotal?: boolean;
}

function AmountRow({ label, cents, isTotal = false }: AmountRowProps): ReactElement {
  return (
    <Row justify="space-between">
      <Text variant={isTotal ? 'bodyStrong' : 'secondary'}>{label}</Text>
      <Text variant={isTotal ? 'heading' : 'body'} tabular>
        {formatMoney(cents)}
      </Text>
    </Row>
  );
}

function PaymentForm({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const api = useApi();
  const goBack = useGoBack();
  const showToast = useToast();
  const [defaultMethod] = usePaymentMethod();
  const [paymentId] = useState(createId);
  const balanceCents = getBalanceCents(booking);
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(createPaymentSchema(balanceCents)),
    defaultValues: { amountCents: '', method: defaultMethod },
  });
  const amount = useController({ control, name: 'amountCents' }).field;
  const method = useController({ control, name: 'method' }).field;
  const allowExit = useDiscardGuard(formState.isDirty && balanceCents > 0);
  const recordPayment = useBookingWrite((fields: PaymentFields) =>
    api.post('/bookings/{id}/payments', {
      path: { id: booking.id },
      body: { id: paymentId, ...fields },
    }),
  );

  async function savePayment(fields: PaymentFields): Promise<void> {
    try {
      const { payments } = await recordPayment.mutateAsync(fields);
      // After a lost response, the stored payment is the one from the first attempt.
      const stored = payments.find(({ id }) => id === paymentId) ?? fields;
      showToast({ message: describeReceipt(stored.amountCents, stored.method) });
      allowExit();
      goBack();
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  }

  if (balanceCents === 0 && !recordPayment.isPending && !recordPayment.isSuccess) {
    return (
      <Screen title={t('form.title')} navigation="close">
        <EmptyState
          illustration="done"
          title={t('form.nothingDueTitle')}
          message={t('form.nothingDueMessage')}
          action={{ label: t('common:back'), onPress: goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('form.title')}
      navigation="close"
      banner={<ConnectionBanner />}
      footer={
        <Button
          label={t('form.submit')}
          loading={formState.isSubmitting}
          onPress={handleSubmit(savePayment)}
        />
      }
    >
      <BookingSummary booking={booking}>
        <Divider />
        {booking.paidCents > 0 && (
          <>
            <AmountRow label={t('form.price')} cents={booking.priceCents} />
            <AmountRow label={t('form.paid')} cents={booking.paidCents} />
          </>
        )}
        <AmountRow label={t('form.balance')} cents={balanceCents} isTotal />
      </BookingSummary>
      <FormMoneyField
        control={control}
        name="amountCents"
        label={t('form.amount')}
        hint={describeRemainder(balanceCents, parseMoney(amount.value))}
      />
      <ChipGroup
        aria-label={t('form.suggestions')}
        options={listSuggestedAmounts(balanceCents)}
        value={parseMoney(amount.value)}
        onChange={(cents) => amount.onChange(formatAmount(cents))}
      />
      <Field label={t('method')}>
        <ChipGroup
          aria-label={t('method')}
          options={PAYMENT_METHOD_OPTIONS}
          value={method.value}
          onChange={method.onChange}
        />
      </Field>
    </Screen>
  );
}

export function PaymentScreen(): ReactElement {
  const { t } = useTranslation('payments');
  return (
    <BookingLoader title={t('form.title')} navigation="close">
      {(booking) => <PaymentForm booking={booking} />}
    </BookingLoader>
  );
}
