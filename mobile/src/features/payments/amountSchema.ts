import * as v from 'valibot';

import { t } from '@/i18n';
import { formatMoney, MAX_AMOUNT_CENTS, parseMoney } from '@/utils/money';

/** Parses the text of a money field into cents. Zero is valid. */
export const amountSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(t('payments:validation.required')),
  v.transform(parseMoney),
  v.number(t('payments:validation.invalid')),
  v.maxValue(
    MAX_AMOUNT_CENTS,
    t('payments:validation.tooLarge', { amount: formatMoney(MAX_AMOUNT_CENTS) }),
  ),
);
