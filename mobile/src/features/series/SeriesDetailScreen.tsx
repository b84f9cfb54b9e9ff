import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isConnectionError } from '@/api';
import type { ApiSchema } from '@/api/types';
import {
  Button,
  Column,
  ErrorState,
  ListSkeleton,
  MonthStepper,
  Screen,
  Skeleton,
} from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useMessaging } from '@/features/messages/useMessaging';
import { useStaleDataNotice } from '@/features/messages/useStaleDataNotice';
import { useCustomer, useFacilityConfig } from '@/sync';
import { joinParagraphs } from '@/utils/messageText';
import { formatMoney } from '@/utils/money';
import { getMonthStart, isLocalDate, type LocalDate } from '@/utils/time';

import { SeriesActions } from './SeriesActions';
import { SeriesGames } from './SeriesGames';
import { SeriesHeader } from './SeriesHeader';
import { useSeriesDetail } from './seriesQueries';
import { buildMonthStatement } from './seriesText';
import { useMonthPayment } from './useMonthPayment';
import { useToday } from '@/features/calendar/useToday';

export function SeriesDetailScreen(): ReactElement {
  const { t } = useTranslation('series');
  const params = useLocalSearchParams<{ id: string; month?: string }>();
  const today = useToday();
  const [month, setMonth] = useState(
    getMonthStart(isLocalDate(params.month) ? params.month : today),
  );
  // The header does not depend on the month, so it stays while another month loads.
  const [initialMonth] = useState(month);
  const initialDetail = useSeriesDetail(params.id, initialMonth).data;
  const { data: monthDetail, dataUpdatedAt, error, refetch } = useSeriesDetail(params.id, month);
  const detail = monthDetail ?? initialDetail;
  const payment = useMonthPayment(month);

  function renderGames(): ReactElement {
    if (monthDetail) return <SeriesGames detail={monthDetail} month={month} />;
    if (!error) return <ListSkeleton rowCount={4} />;
    const isOffline = isConnectionError(error);
    return (
      <ErrorState
        offline={isOffline}
        message={isOffline ? undefined : getErrorMessage(error)}
        onRetry={refetch}
      />
    );
  }

  return (
    <Screen
      title={t('detailTitle')}
      banner={<ConnectionBanner loadedAt={dataUpdatedAt} />}
      onRefresh={refetch}
      footer={
        monthDetail && monthDetail.balanceCents > 0 ? (
          <Button
            icon="cash-outline"
            label={t('receiveMonthAmount', { amount: formatMoney(monthDetail.balanceCents) })}
            loading={payment.pendingSeriesId !== undefined}
            onPress={() => payment.startPayment(monthDetail)}
          />
        ) : undefined
      }
    >
      {detail ? <SeriesHeader summary={detail} /> : !error && <Skeleton height={140} />}
      <Column gap="none">
        {detail && <MonthStepper value={month} onChange={setMonth} />}
        {renderGames()}
      </Column>
      {monthDetail && monthDetail.gameCount > 0 && (
        <StatementButton detail={monthDetail} month={month} loadedAt={dataUpdatedAt} />
      )}
      {detail?.nextBooking && <SeriesActions detail={detail} nextBooking={detail.nextBooking} />}
      {payment.sheet}
    </Screen>
  );
}

interface StatementButtonProps {
  detail: ApiSchema<'SeriesDetail'>;
  month: LocalDate;
  loadedAt: number;
}

function StatementButton({ detail, month, loadedAt }: StatementButtonProps): ReactElement | null {
  const { t } = useTranslation('series');
  const { facility } = useFacilityConfig();
  const customer = useCustomer(detail.series.customerId);
  const { openWhatsApp } = useMessaging();
  const staleDataNotice = useStaleDataNotice(loadedAt);
  if (!customer) return null;

  return (
    <Button
      variant="tinted"
      icon="logo-whatsapp"
      label={t('detail.sendStatement')}
      onPress={() =>
        openWhatsApp(
          customer.phone,
          joinParagraphs(
            buildMonthStatement({ facility, customerName: customer.name, month, detail }),
            staleDataNotice,
          ),
        )
      }
    />
  );
}
