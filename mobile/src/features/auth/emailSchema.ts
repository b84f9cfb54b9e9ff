import * as v from 'valibot';

import { t } from '@/i18n';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty(t('auth:emailRequired')),
  v.maxLength(MAX_EMAIL_LENGTH, t('auth:emailInvalid')),
  v.rfcEmail(t('auth:emailInvalid')),
  // RFC 5322 allows a host without a dot, which here is always a typing mistake.
  v.regex(/@.+\.[a-z]{2,}$/, t('auth:emailInvalid')),
);

export const emailFormSchema = v.object({ email: emailSchema });
