import * as v from 'valibot';

import { t } from '@/i18n';

const MAX_REASON_LENGTH = 500;

export const CANCELLATION_SOURCES = ['customer', 'facility'] as const;
export const DEPOSIT_OUTCOMES = ['refunded', 'kept'] as const;

export interface CancellationValues {
  cancellationSource: (typeof CANCELLATION_SOURCES)[number];
  cancelReason: string;
  depositOutcome?: (typeof DEPOSIT_OUTCOMES)[number];
}

/** `depositOutcome` has no default when money was received: either guess would misstate the cash. */
export function createCancellationSchema(hasDeposit: boolean): v.GenericSchema<CancellationValues> {
  return v.object({
    cancellationSource: v.picklist(CANCELLATION_SOURCES),
    cancelReason: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty(t('bookings:cancel.reasonRequired')),
      v.maxLength(
        MAX_REASON_LENGTH,
        t('bookings:cancel.reasonTooLong', { max: MAX_REASON_LENGTH }),
      ),
    ),
    depositOutcome: v.pipe(
      v.undefinedable(v.picklist(DEPOSIT_OUTCOMES)),
      v.check(
        (outcome) => !hasDeposit || outcome !== undefined,
        t('bookings:cancel.depositRequired'),
      ),
    ),
  });
}
