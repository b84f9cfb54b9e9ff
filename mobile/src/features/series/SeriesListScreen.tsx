import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ApiSchema } from '@/api/types';
import {
  Button,
  Column,
  EmptyState,
  HeroCard,
  MonthStepper,
  Row,
  Screen,
  SectionTitle,
  Text,
  useRefreshControl,
} from '@/components';
import { spacing } from '@/constants/theme';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/features/connection/QueryPlaceholder';
import { formatMoney } from '@/utils/money';
import { getMonthStart } from '@/utils/time';

import { SeriesCard } from './SeriesCard';
import { useSeriesList } from './seriesQueries';
import { useMonthPayment } from './useMonthPayment';
import { useToday } from '@/features/calendar/useToday';

function openSeriesEditor(): void {
  router.push({ pathname: '/bookings/new', params: { intervalWeeks: 1 } });
}

export function SeriesListScreen(): ReactElement {
  const { t } = useTranslation('series');
  const [month, setMonth] = useState(getMonthStart(useToday()));
  const { data: summaries, dataUpdatedAt, error, refetch } = useSeriesList(month);
  const refreshControl = useRefreshControl(refetch);
  const payment = useMonthPayment(month);

  function renderPlaceholder(): ReactElement {
    if (summaries)
      return (
        <EmptyState
          illustration="series"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      );
    return <QueryPlaceholder query={{ error, refetch }} />;
  }

  return (
    <Screen
      title={t('title')}
      scrollable={false}
      padded={false}
      banner={<ConnectionBanner loadedAt={dataUpdatedAt} />}
      footer={<Button icon="add" label={t('list.add')} onPress={openSeriesEditor} />}
    >
      <FlashList
        {...refreshControl}
        data={summaries}
        keyExtractor={(summary) => summary.series.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="xs">
            <MonthStepper value={month} onChange={setMonth} />
            {summaries && summaries.length > 0 && <MonthOverview summaries={summaries} />}
          </Column>
        }
        ListEmptyComponent={renderPlaceholder()}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <SeriesCard
              summary={item}
              month={month}
              isPaying={payment.pendingSeriesId === item.series.id}
              onPay={() => payment.startPayment(item)}
            />
          </View>
        )}
      />
      {payment.sheet}
    </Screen>
  );
}

function MonthOverview({
  summaries,
}: {
  summaries: readonly ApiSchema<'SeriesSummary'>[];
}): ReactElement {
  const { t } = useTranslation('series');
  const totalCents = summaries.reduce((sum, summary) => sum + summary.totalCents, 0);
  const balanceCents = summaries.reduce((sum, summary) => sum + summary.balanceCents, 0);

  return (
    <Column gap="lg" style={styles.overview}>
      <HeroCard>
        <OverviewFigure variant="display" label={t('list.balance')} amountCents={balanceCents} />
        <Row gap="xl" wrap>
          <OverviewFigure
            variant="bodyStrong"
            label={t('list.received')}
            amountCents={totalCents - balanceCents}
          />
          <OverviewFigure
            variant="bodyStrong"
            label={t('list.monthTotal')}
            amountCents={totalCents}
          />
        </Row>
      </HeroCard>
      <SectionTitle title={t('list.count', { count: summaries.length })} />
    </Column>
  );
}

interface OverviewFigureProps {
  variant: 'display' | 'bodyStrong';
  label: string;
  amountCents: number;
}

function OverviewFigure({ variant, label, amountCents }: OverviewFigureProps): ReactElement {
  return (
    <View>
      <Text variant="secondary" color="textInverseMuted">
        {label}
      </Text>
      <Text variant={variant} color="textInverse" tabular>
        {formatMoney(amountCents)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  overview: { paddingBottom: spacing.sm },
  item: { paddingBottom: spacing.md },
});
