import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId, hasErrorCode } from '@/api';
import type { ApiSchema, PaymentMethod } from '@/api/types';
import { useDisclosure, useErrorToast, useToast } from '@/components';
import { PaymentMethodSheet } from '@/features/payments/PaymentMethodSheet';
import { formatMoney } from '@/utils/money';
import type { LocalDate } from '@/utils/time';

import { toMonth, usePayMonth } from './seriesQueries';

type MonthBalance = Pick<ApiSchema<'SeriesSummary'>, 'series' | 'balanceCents'>;

interface MonthPayment {
  /** Render once in the screen that uses the hook. */
  sheet: ReactElement | undefined;
  /** Asks for the payment method, then records the whole balance. */
  startPayment: (balance: MonthBalance) => void;
  pendingSeriesId: string | undefined;
}

export function useMonthPayment(month: LocalDate): MonthPayment {
  const { t } = useTranslation('series');
  const showToast = useToast();
  const showError = useErrorToast();
  const payMonth = usePayMonth();
  const disclosure = useDisclosure();
  const [balance, setBalance] = useState<MonthBalance>();

  async function recordPayment(
    { series, balanceCents }: MonthBalance,
    method: PaymentMethod,
  ): Promise<void> {
    try {
      // A new requestId is safe: after a lost response, expectedAmountCents no longer matches.
      await payMonth.mutateAsync({
        path: { id: series.id },
        body: {
          requestId: createId(),
          month: toMonth(month),
          method,
          expectedAmountCents: balanceCents,
        },
      });
      showToast({ message: t('monthReceived', { amount: formatMoney(balanceCents) }) });
    } catch (error) {
      if (!hasErrorCode(error, 'price_changed')) {
        showError(error);
      } else if (error.problem?.priceCents === 0) {
        showToast({ message: t('monthAlreadyReceived') });
      } else {
        showToast({ tone: 'error', message: t('balanceChanged') });
      }
    }
  }

  return {
    startPayment: (selectedBalance) => {
      setBalance(selectedBalance);
      disclosure.open();
    },
    pendingSeriesId: payMonth.isPending ? payMonth.variables.path.id : undefined,
    sheet: balance && (
      <PaymentMethodSheet
        isOpen={disclosure.isOpen}
        onClose={disclosure.close}
        amountCents={balance.balanceCents}
        onSelect={(method) => void recordPayment(balance, method)}
      />
    ),
  };
}
