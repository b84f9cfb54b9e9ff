import * as v from 'valibot';

import { t } from '@/i18n';

import { validatePeriod } from './closurePeriod';

export const REASON_PRESETS = ['rain', 'holiday', 'maintenance', 'event', 'other'] as const;

const MAX_REASON_LENGTH = 80;

export const closureSchema = v.object({
  reason: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(t('closures:form.reasonRequired')),
    v.maxLength(MAX_REASON_LENGTH, t('closures:form.reasonTooLong', { max: MAX_REASON_LENGTH })),
  ),
  courtIds: v.pipe(v.array(v.string()), v.nonEmpty(t('closures:form.courtsRequired'))),
  period: v.pipe(
    v.object({ start: v.number(), end: v.number() }),
    v.check(
      (period) => validatePeriod(period) === undefined,
      (issue) => validatePeriod(issue.input) ?? '',
    ),
  ),
  depositOutcome: v.picklist(['refunded', 'kept']),
});

export type ClosureValues = v.InferOutput<typeof closureSchema>;
