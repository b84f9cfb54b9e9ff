import phoneCases from '../../../fixtures/phone-cases.json';

import { formatPhone, formatPhoneInput, maskPhone, normalizePhone, selectBestPhone } from './phone';

const validCases = phoneCases.filter(({ phone }) => phone !== undefined);

function typeCharacters(text: string) {
  return [...text].reduce((value, character) => maskPhone(value + character), '');
}

describe('normalizePhone', () => {
  it.each(phoneCases)('reads "$input" as the server does', ({ input, phone, error }) => {
    expect(normalizePhone(input)).toEqual({ phone: phone ?? null, error: error ?? null });
  });
});

describe('formatPhone', () => {
  it.each([
    ['+5511987654321', '(11) 98765-4321'],
    ['+551131234567', '(11) 3123-4567'],
    ['+5555987654321', '(55) 98765-4321'],
  ])('formats %s as %s', (phone, expected) => {
    expect(formatPhone(phone)).toBe(expected);
  });
});

describe('maskPhone', () => {
  it.each(validCases)('keeps the number of "$input" typed key by key', ({ input, phone }) => {
    expect(normalizePhone(typeCharacters(input)).phone).toBe(phone);
  });

  it.each(validCases)('keeps the number of "$input" when pasted', ({ input, phone }) => {
    expect(normalizePhone(maskPhone(input)).phone).toBe(phone);
  });

  it('adds punctuation while a national number is typed', () => {
    expect(typeCharacters('11987654321')).toBe('(11) 98765-4321');
  });

  it.each([
    ['(11) ', '11'],
    ['(11) 9876-', '(11) 9876'],
  ])('drops the trailing punctuation of %j, so backspace makes progress', (text, expected) => {
    expect(maskPhone(text)).toBe(expected);
  });

  it('keeps an excess digit for validation to reject', () => {
    expect(normalizePhone(maskPhone('(11) 98765-43210')).error).toBe('invalid_phone');
  });
});

describe('formatPhoneInput', () => {
  it('shows no area code for a number that lacks one', () => {
    expect(formatPhoneInput('(98) 7654-321')).toBe('98765-4321');
  });

  it('shows a valid number without its prefix and with the ninth digit', () => {
    expect(formatPhoneInput('+55 31 8765-4321')).toBe('(31) 98765-4321');
  });
});

describe('selectBestPhone', () => {
  it('prefers a mobile number to a landline', () => {
    expect(selectBestPhone(['(11) 3123-4567', '11 98765-4321'])).toBe('+5511987654321');
  });

  it('returns an invalid number as written when the contact has no other', () => {
    expect(selectBestPhone(['98765-4321'])).toBe('98765-4321');
  });
});
