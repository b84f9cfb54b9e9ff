import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useRequestId } from '@/api';
import type { ApiSchema } from '@/api/types';
import {
  Banner,
  Button,
  ChipGroup,
  DateField,
  Field,
  FormMoneyField,
  ListGroup,
  ListRow,
  Screen,
  useDiscardGuard,
  useErrorToast,
  useGoBack,
  useToast,
} from '@/components';
import { QueryPlaceholder } from '@/features/connection/QueryPlaceholder';
import { getCustomerName } from '@/features/customers/customerName';
import { amountSchema } from '@/features/payments/amountSchema';
import { useCustomer, useFacilityConfig } from '@/sync';
import { formatAmount, formatMoney } from '@/utils/money';
import { MAX_DAYS_AHEAD } from '@/utils/slots';
import { addDays } from '@/utils/time';

import { formatSeriesSchedule } from './recurrence';
import { useRepriceSeries, useSeriesDetail } from './seriesQueries';
import { getTablePriceCents } from './tablePrice';

import { useToday } from '@/features/calendar/useToday';

const agreedPriceSchema = v.object({ amount: amountSchema });

export function RepriceSeriesScreen(): ReactElement {
  const { t } = useTranslation('series');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useSeriesDetail(id, useToday());

  if (data) return <RepriceForm series={data.series} />;
  return (
    <Screen title={t('reprice.title')} navigation="close">
      <QueryPlaceholder query={{ error, refetch }} />
    </Screen>
  );
}

function RepriceForm({ series }: { series: ApiSchema<'BookingSeries'> }): ReactElement {
  const { t } = useTranslation('series');
  const config = useFacilityConfig();
  const customer = useCustomer(series.customerId);
  const today = useToday();
  const goBack = useGoBack();
  const showToast = useToast();
  const showError = useErrorToast();
  const getRequestId = useRequestId();
  const reprice = useRepriceSeries();
  const tablePriceCents = getTablePriceCents(config, series);
  const [source, setSource] = useState<'table' | 'agreed'>(
    series.priceOverridden || tablePriceCents === series.priceCents ? 'agreed' : 'table',
  );
  const [fromDate, setFromDate] = useState(today);
  const form = useForm({
    resolver: valibotResolver(agreedPriceSchema),
    defaultValues: { amount: formatAmount(series.priceCents) },
  });
  const allowExit = useDiscardGuard(form.formState.isDirty);
  const usesTablePrice = source === 'table' && tablePriceCents !== null;

  function savePrice(price: { priceCents: number } | { expectedPriceCents: number }): void {
    const fields = { ...price, fromDate };
    reprice.mutate(
      { path: { id: series.id }, body: { ...fields, requestId: getRequestId(fields) } },
      {
        onSuccess: ({ priceCents }) => {
          showToast({ message: t('reprice.done', { amount: formatMoney(priceCents) }) });
          allowExit();
          goBack();
        },
        onError: showError,
      },
    );
  }

  function submit(): void {
    if (usesTablePrice) savePrice({ expectedPriceCents: tablePriceCents });
    else void form.handleSubmit(({ amount }) => savePrice({ priceCents: amount }))();
  }

  return (
    <Screen
      title={t('reprice.title')}
      navigation="close"
      footer={<Button label={t('reprice.submit')} loading={reprice.isPending} onPress={submit} />}
    >
      <ListGroup>
        <ListRow
          strong
          icon="repeat"
          title={getCustomerName(customer)}
          subtitle={formatSeriesSchedule(series, config.facility.timezone)}
        />
        <ListRow title={t('reprice.currentPrice')} value={formatMoney(series.priceCents)} />
      </ListGroup>
      {tablePriceCents !== null && (
        <Field label={t('reprice.source')}>
          <ChipGroup
            aria-label={t('reprice.source')}
            options={[
              {
                value: 'table',
                label: t('reprice.tablePrice', { amount: formatMoney(tablePriceCents) }),
              },
              { value: 'agreed', label: t('reprice.agreedPrice') },
            ]}
            value={source}
            onChange={setSource}
          />
        </Field>
      )}
      {!usesTablePrice && (
        <FormMoneyField control={form.control} name="amount" label={t('reprice.amount')} />
      )}
      <DateField
        label={t('reprice.fromDate')}
        value={fromDate}
        today={today}
        minDate={today}
        maxDate={addDays(today, MAX_DAYS_AHEAD)}
        onChange={setFromDate}
      />
      <Banner tone="neutral" message={t('reprice.hint')} />
    </Screen>
  );
}
