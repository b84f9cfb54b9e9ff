import { buildBooking } from '@test/builders';

import { getPaymentSummary } from './paymentSummary';

describe('getPaymentSummary', () => {
  it.each([
    [{ paidCents: 0 }, 10_000, 'A receber'],
    [{ paidCents: 3000 }, 7000, 'A receber de R$\u00a0100,00'],
    [{ paidCents: 10_000 }, 10_000, 'Paga'],
    [{ paidCents: 12_000 }, 10_000, 'Paga, com R$\u00a020,00 a mais'],
    [{ priceCents: 0 }, 0, 'Sem cobrança'],
    [{ status: 'cancelled' }, 10_000, 'Nada a receber'],
    [{ status: 'cancelled', paidCents: 3000 }, 3000, 'Ficou com o espaço'],
  ] as const)('summarizes a R$ 100 booking with %j', (overrides, amountCents, caption) => {
    expect(getPaymentSummary(buildBooking(overrides))).toEqual({ amountCents, caption });
  });
});
