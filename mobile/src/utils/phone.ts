import { isValidPhoneNumber } from 'libphonenumber-js/max';

export type PhoneErrorCode =
  'required' | 'invalid_phone' | 'missing_area_code' | 'invalid_area_code';

export type PhoneResult = { phone: string; error: null } | { phone: null; error: PhoneErrorCode };

const COUNTRY_CODE = '55';
const AREA_CODE_LENGTH = 2;
const MAX_NATIONAL_LENGTH = 11;
const SAMPLE_MOBILE_NUMBER = '987654321';

/** Keeps the digits of `text`, and a plus sign that precedes all of them. */
function stripPunctuation(text: string): string {
  return (/^\D*\+/.test(text) ? '+' : '') + text.replace(/\D/g, '');
}

/**
 * Returns area code and subscriber number, without the country code, trunk prefix or carrier code.
 * Returns null for a foreign number. 55 is also an area code, so without `+` or `00` it counts as
 * the country code only when the number is too long to be national.
 */
export function extractNationalDigits(text: string): string | null {
  const dialed = stripPunctuation(text).replace(/^00/, '+');
  if (dialed.startsWith('+')) {
    return dialed.startsWith(`+${COUNTRY_CODE}`) ? dialed.replace(/^\+550?/, '') : null;
  }
  if (dialed.startsWith('0')) {
    const hasCarrierCode = dialed.length > MAX_NATIONAL_LENGTH + 1;
    return dialed.slice(hasCarrierCode ? 3 : 1);
  }
  return dialed.length > MAX_NATIONAL_LENGTH ? dialed.replace(/^550?/, '') : dialed;
}

function isAssignedAreaCode(areaCode: string): boolean {
  return isValidPhoneNumber(`+${COUNTRY_CODE}${areaCode}${SAMPLE_MOBILE_NUMBER}`);
}

/** Converts a typed or pasted Brazilian number to E.164, or names the reason for refusing it. */
export function normalizePhone(text: string): PhoneResult {
  if (text.trim() === '') {
    return { phone: null, error: 'required' };
  }
  const digits = extractNationalDigits(text) ?? '';
  if (/^(9\d{8}|\d{8})$/.test(digits)) {
    return { phone: null, error: 'missing_area_code' };
  }
  if (!/^\d{10,11}$/.test(digits)) {
    return { phone: null, error: 'invalid_phone' };
  }
  const areaCode = digits.slice(0, AREA_CODE_LENGTH);
  if (!isAssignedAreaCode(areaCode)) {
    return { phone: null, error: 'invalid_area_code' };
  }
  // Eight digits starting with 6 to 9 are a mobile number saved before the ninth digit existed.
  const subscriberNumber = digits.slice(AREA_CODE_LENGTH).replace(/^[6-9]\d{7}$/, '9$&');
  return /^(9\d{8}|[2-5]\d{7})$/.test(subscriberNumber)
    ? { phone: `+${COUNTRY_CODE}${areaCode}${subscriberNumber}`, error: null }
    : { phone: null, error: 'invalid_phone' };
}

/** Never ends in punctuation, so that backspace always removes a digit. */
function formatNationalDigits(digits: string): string {
  if (digits.length <= AREA_CODE_LENGTH) {
    return digits;
  }
  const subscriberNumber = digits.slice(AREA_CODE_LENGTH);
  const prefixLength = digits.length === MAX_NATIONAL_LENGTH ? 5 : 4;
  const groups = [subscriberNumber.slice(0, prefixLength), subscriberNumber.slice(prefixLength)];
  return `(${digits.slice(0, AREA_CODE_LENGTH)}) ${groups.filter(Boolean).join('-')}`;
}

/** Formats an E.164 `phone` as `(11) 98765-4321`. */
export function formatPhone(phone: string): string {
  return formatNationalDigits(extractNationalDigits(phone) ?? '');
}

/**
 * Formats `text` while it is typed or pasted. It never drops or adds a digit: input with a prefix,
 * or with too many digits, stays unformatted and `normalizePhone` reads it as the user wrote it.
 */
export function maskPhone(text: string): string {
  const dialed = stripPunctuation(text);
  const isNational = /^[1-9]/.test(dialed) && dialed.length <= MAX_NATIONAL_LENGTH;
  return isNational ? formatNationalDigits(dialed) : dialed;
}

/** Returns the display form of `text` when it is a valid number, and its masked form otherwise. */
export function formatPhoneInput(text: string): string {
  const { phone, error } = normalizePhone(text);
  if (phone !== null) return formatPhone(phone);
  // The mask would present the first two digits as the area code that is missing.
  return error === 'missing_area_code'
    ? stripPunctuation(text).replace(/\d{4}$/, '-$&')
    : maskPhone(text);
}

/** Of a contact's `phones`, prefers a mobile number, which WhatsApp needs, then any valid one. */
export function selectBestPhone(phones: readonly string[]): string {
  const validPhones = phones.flatMap((text) => normalizePhone(text).phone ?? []);
  const mobilePhone = validPhones.find(
    (phone) => extractNationalDigits(phone)?.length === MAX_NATIONAL_LENGTH,
  );
  return mobilePhone ?? validPhones[0] ?? phones[0] ?? '';
}
