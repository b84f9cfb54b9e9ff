import * as v from 'valibot';

import type { Customer } from '@/api/types';
import { t } from '@/i18n';
import { formatPhone, formatPhoneInput, normalizePhone } from '@/utils/phone';

import { isPhoneQuery } from './customerSearch';

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, t('customers:validation.tooLong', { max: maxLength })),
  );
}

const nameSchema = v.pipe(
  v.string(),
  v.transform((name) => name.normalize().replace(/\s+/g, ' ')),
  createTextSchema(80),
  v.nonEmpty(t('customers:validation.nameRequired')),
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
  createTextSchema(254),
  v.transform((email) => email.toLowerCase() || null),
  v.nullable(v.pipe(v.string(), v.email(t('customers:validation.invalidEmail')))),
);

export const contactSchema = v.object({ name: nameSchema, phone: phoneSchema });

export const customerSchema = v.object({
  ...contactSchema.entries,
  email: optionalEmailSchema,
  preferredSports: v.array(v.string()),
  preferredTimes: createTextSchema(120),
  notes: createTextSchema(500),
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
