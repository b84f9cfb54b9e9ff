import type { Booking } from '@/api/types';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';

import { getBalanceCents } from './balance';

/** Returns the one amount that matters for `booking`, and the caption that explains it. */
export function getPaymentSummary(booking: Booking): { amountCents: number; caption: string } {
  const { status, priceCents, paidCents } = booking;
  if (status === 'cancelled') {
    return paidCents > 0
      ? { amountCents: paidCents, caption: t('payments:summary.kept') }
      : { amountCents: priceCents, caption: t('payments:summary.notCharged') };
  }
  if (paidCents > priceCents) {
    const excess = formatMoney(paidCents - priceCents);
    return { amountCents: priceCents, caption: t('payments:summary.overpaid', { excess }) };
  }
  const balanceCents = getBalanceCents(booking);
  if (balanceCents === 0) {
    const caption = priceCents === 0 ? t('payments:summary.free') : t('payments:summary.paid');
    return { amountCents: priceCents, caption };
  }
  return {
    amountCents: balanceCents,
    caption:
      paidCents > 0
        ? t('payments:summary.partial', { price: formatMoney(priceCents) })
        : t('payments:summary.unpaid'),
  };
}
