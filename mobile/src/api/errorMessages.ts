import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { t } from '@/i18n';

import { ApiError, type ApiErrorCode } from './errors';

export function getErrorCodeMessage(code: ApiErrorCode): string {
  // A newer server may send a code that this version of the app does not know.
  return t(`errors:codes.${code}`, { defaultValue: t('errors:unexpected') });
}

/** The pt-BR message for anything thrown. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors:unexpected');
  if (error.code === 'rate_limited' && error.retryAfterSeconds) {
    return t('errors:retryAfter', { count: Math.ceil(error.retryAfterSeconds / 60) });
  }
  return getErrorCodeMessage(error.code);
}

/**
 * Shows the server's validation errors beside the form's `fieldNames`. An error in
 * `openingHours[2].open` belongs to `openingHours`. Returns whether any field was marked.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  fieldNames: readonly FieldPath<Values>[],
): boolean {
  if (!(error instanceof ApiError)) return false;
  let hasMarkedField = false;
  for (const { field, code } of error.fieldErrors) {
    const fieldName = fieldNames.find((name) => name === field.split(/[.[]/)[0]);
    if (!fieldName) continue;
    const message = t(`errors:fields.${code}`, { defaultValue: t('errors:fields.invalid') });
    setError(fieldName, { type: 'server', message }, { shouldFocus: !hasMarkedField });
    hasMarkedField = true;
  }
  return hasMarkedField;
}
