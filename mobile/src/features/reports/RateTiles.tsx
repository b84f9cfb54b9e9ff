import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, Text, useDisclosure } from '@/components';
import { spacing } from '@/constants/theme';

import { ChangeCaption } from './ChangeIndicator';
import { ExplanationSheet, type ExplainedFigure } from './ExplanationSheet';
import { describeComparison, getOccupancyChange, type Change } from './reportChanges';
import { formatBookingCount, formatHours, formatNumber, formatRate } from './reportFormats';
import type { Report } from './reportTypes';

export function RateTiles({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const booked = formatHours(report.bookedMinutes);
  const open = formatHours(report.openMinutes);

  function renderOutcomeTile(
    key: 'cancellations' | 'noShows',
    rate: number | null,
    count: number,
  ): ReactElement {
    const part = formatNumber(count);
    return (
      <RateTile
        figure={{
          title: t(`${key}.title`),
          value: formatRate(rate),
          explanation: t(`${key}.explanation`),
          details: [t('shareOfBookings', { part, total: formatBookingCount(report.bookingCount) })],
        }}
        caption={t('shareOfBookings', { part, total: formatNumber(report.bookingCount) })}
      />
    );
  }

  return (
    <Row align="stretch" wrap>
      <RateTile
        figure={{
          title: t('occupancy.title'),
          value: formatRate(report.occupancyRate),
          explanation: t('occupancy.explanation'),
          details: [
            t('occupancy.detail', { booked, open }),
            describeComparison(report.comparison, (figures) => formatRate(figures.occupancyRate)),
          ],
        }}
        caption={booked}
        change={getOccupancyChange(report.comparison)}
      />
      {renderOutcomeTile('cancellations', report.cancellationRate, report.cancellationCount)}
      {renderOutcomeTile('noShows', report.noShowRate, report.noShowCount)}
    </Row>
  );
}

interface RateTileProps {
  figure: ExplainedFigure;
  caption: string;
  /** Replaces `caption`. */
  change?: Change | null;
}

function RateTile({ figure, caption, change }: RateTileProps): ReactElement {
  const explanationSheet = useDisclosure();
  return (
    <>
      <Card
        aria-label={`${figure.title}: ${figure.value}, ${change?.spokenText ?? caption}`}
        onPress={explanationSheet.open}
        padded={false}
        style={styles.tile}
      >
        <Text variant="caption">{figure.title}</Text>
        <Text variant="heading" tabular>
          {figure.value}
        </Text>
        {change ? <ChangeCaption change={change} /> : <Text variant="caption">{caption}</Text>}
      </Card>
      <ExplanationSheet figure={figure} disclosure={explanationSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '25%', gap: spacing.xxs, padding: 10 },
});
