import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/types';
import { Column, IconButton, IconTile, Row, Text, useConfirm } from '@/components';
import { useAuthorshipText } from '@/features/bookings/useHistoryText';
import { formatMoney } from '@/utils/money';

import { getPaymentMethodLabel, PAYMENT_METHOD_ICONS } from './paymentMethods';
import { useRemovePayment } from './useRemovePayment';

export function PaymentRow({
  payment,
}: {
  payment: BookingDetail['payments'][number];
}): ReactElement {
  const { t } = useTranslation('payments');
  const confirm = useConfirm();
  const removePayment = useRemovePayment();
  const getAuthorshipText = useAuthorshipText();
  const amount = formatMoney(payment.amountCents);
  const isRefunded = payment.refundedAt !== null;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('dialogs.removeTitle'),
      message: t('dialogs.removeMessage', { amount }),
      confirmLabel: t('dialogs.removeConfirm'),
      destructive: true,
    });
    if (isConfirmed) await removePayment(payment.id);
  }

  return (
    <Row gap="md">
      <IconTile icon={PAYMENT_METHOD_ICONS[payment.method]} tone="neutral" />
      <Column gap="none" flex>
        <Text weight="medium" tabular>
          {[amount, getPaymentMethodLabel(payment.method), isRefunded && t('refundedSuffix')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Text variant="secondary">{getAuthorshipText(payment.createdAt, payment.createdBy)}</Text>
      </Column>
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        aria-label={t('remove', { amount })}
        onPress={confirmRemoval}
      />
    </Row>
  );
}
