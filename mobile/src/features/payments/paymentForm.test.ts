import * as v from 'valibot';

import { createPaymentSchema } from './paymentForm';

function parseAmount(amountCents: string) {
  return v.safeParse(createPaymentSchema(12_000), { amountCents, method: 'pix' });
}

describe('createPaymentSchema', () => {
  it('accepts the whole balance', () => {
    expect(parseAmount('R$ 120').output).toEqual({ amountCents: 12_000, method: 'pix' });
  });

  it.each([
    ['', 'Digite o valor.'],
    ['abc', 'Confira o valor. Exemplo: 120,00'],
    ['0', 'Digite um valor maior que zero.'],
    ['120,01', 'Falta receber só R$\u00a0120,00.'],
  ])('rejects %j and says why', (text, expectedMessage) => {
    expect(parseAmount(text).issues?.[0].message).toBe(expectedMessage);
  });
});
