import * as v from 'valibot';

import { createTextSchema } from './textSchema';

const nameSchema = createTextSchema({
  minLength: 2,
  maxLength: 10,
  requiredMessage: 'Informe o nome.',
});

describe('createTextSchema', () => {
  it('cleans up pasted whitespace', () => {
    expect(v.parse(nameSchema, '  Ana \n Lima ')).toBe('Ana Lima');
  });

  it.each([
    ['   ', 'Informe o nome.'],
    ['A', 'Use pelo menos 2 caracteres.'],
    ['Ana Lima Souza', 'Use no máximo 10 caracteres.'],
  ])('refuses %j with one message', (text, expected) => {
    expect(v.safeParse(nameSchema, text).issues?.map(({ message }) => message)).toEqual([expected]);
  });

  it('accepts an empty text when it is optional', () => {
    expect(v.parse(createTextSchema({ maxLength: 10 }), ' ')).toBe('');
  });
});
