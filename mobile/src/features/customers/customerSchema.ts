import * as v from 'valibot';

import type { Customer } from '@/api/types';
import { emailSchema } from '@/features/auth/emailSchema';
import { t } from '@/i18n';
import { formatPhone, formatPhoneInput, normalizePhone } from '@/utils/phone';
import { createTextSchema } from '@/utils/textSchema';

import { isPhoneQuery } from './customerSearch';

const MAX_NOTES_LENGTH = 500;

const nameSchema = v.pipe(
  v.string(),
  v.normalize(),
  createTextSchema({ maxLength: 80, requiredMessage: t('customers:validation.nameRequired') }),
  v.minLength(2, t('customers:validation.nameTooShort')),
);

const phoneSchema = v.pipe(
  v.string(),
  v.rawTransform<string, string>(({ dataset, addIssue, NEVER }) => {
    const { phone, error } = normalizePhone(dataset.value);
    if (error === null) return phone;
    addIssue({ message: t(`customers:validation.phone.${error}`) });
    return NEVER;
  }),
);

const optionalEmailSchema = v.pipe(
  v.string(),
  v.transform((email) => email.trim() || null),
  v.nullable(emailSchema),
);

export const contactSchema = v.object({ name: nameSchema, phone: phoneSchema });

export const customerSchema = v.object({
  ...contactSchema.entries,
  email: optionalEmailSchema,
  preferredSports: v.array(v.string()),
  preferredTimes: createTextSchema({ maxLength: 120 }),
  notes: v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(MAX_NOTES_LENGTH, t('common:tooLong', { maxLength: MAX_NOTES_LENGTH })),
  ),
});

export type ContactValues = v.InferInput<typeof contactSchema>;
export type CustomerFormValues = v.InferInput<typeof customerSchema>;
export type CustomerFields = v.InferOutput<typeof customerSchema>;

/** Carries a search that found nobody into the field that it was meant for. */
export function toContactValues(query: string): ContactValues {
  return isPhoneQuery(query)
    ? { name: '', phone: formatPhoneInput(query) }
    : { name: query.trim(), phone: '' };
}

/** Returns the values of `customer`, or those of a new customer prefilled from the search `query`. */
export function toCustomerFormValues(
  customer: Customer | undefined,
  query: string,
): CustomerFormValues {
  return {
    ...(customer
      ? { name: customer.name, phone: formatPhone(customer.phone) }
      : toContactValues(query)),
    email: customer?.email ?? '',
    preferredSports: customer?.preferredSports ?? [],
    preferredTimes: customer?.preferredTimes ?? '',
    notes: customer?.notes ?? '',
  };
}
