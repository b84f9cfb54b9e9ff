import * as v from 'valibot';

import { t } from '@/i18n';

interface TextLimits {
  minLength?: number;
  maxLength: number;
  /** Shown for an empty text. Without it the text is optional. */
  requiredMessage?: string;
}

/** Returns the schema of a single-line text, trimmed and with runs of whitespace collapsed. */
export function createTextSchema({
  minLength = 1,
  maxLength,
  requiredMessage,
}: TextLimits): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.trim().replace(/\s+/g, ' ')),
    v.check((text) => text !== '' || requiredMessage === undefined, requiredMessage),
    v.check((text) => text === '' || text.length >= minLength, t('common:tooShort', { minLength })),
    v.maxLength(maxLength, t('common:tooLong', { maxLength })),
  );
}
