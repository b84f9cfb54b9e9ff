import * as v from 'valibot';

import type { PaymentMethod } from '@/api/types';
import { t } from '@/i18n';
import { formatMoney } from '@/utils/money';

import { amountSchema } from './amountSchema';
import { PAYMENT_METHODS } from './paymentMethods';

export interface PaymentFields {
  amountCents: number;
  method: PaymentMethod;
}

export function createPaymentSchema(
  balanceCents: number,
): v.GenericSchema<{ amountCents: string; method: PaymentMethod }, PaymentFields> {
  return v.object({
    amountCents: v.pipe(
      amountSchema,
      v.minValue(1, t('payments:validation.zero')),
      v.maxValue(
        balanceCents,
        t('payments:validation.exceedsBalance', { amount: formatMoney(balanceCents) }),
      ),
    ),
    method: v.picklist(PAYMENT_METHODS),
  });
}

export function listSuggestedAmounts(balanceCents: number): { value: number; label: string }[] {
  const halfCents = Math.floor(balanceCents / 2);
  return [
    { value: halfCents, label: t('payments:form.half', { amount: formatMoney(halfCents) }) },
    {
      value: balanceCents,
      label: t('payments:form.remainder', { amount: formatMoney(balanceCents) }),
    },
  ].filter(({ value }) => value > 0);
}

/** Says what stays to be received after a valid `amountCents`. */
export function describeRemainder(
  balanceCents: number,
  amountCents: number | null,
): string | undefined {
  if (!amountCents || amountCents > balanceCents) return undefined;
  return amountCents === balanceCents
    ? t('payments:form.settledAfter')
    : t('payments:form.remainingAfter', { amount: formatMoney(balanceCents - amountCents) });
}
