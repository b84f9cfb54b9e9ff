import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, Row, Text } from '@/components';
import { heatmapScale } from '@/constants/theme';

import { Heatmap } from './charts/Heatmap';
import { buildHeatmapGrid, type HeatmapGrid } from './charts/heatmapGrid';
import { FigureRow } from './FigureRow';
import { ReportCard } from './ReportCard';
import { formatBookedTime, formatHourOfWeek, formatRate } from './reportFormats';
import type { HeatmapCell, Report } from './reportTypes';

function describeFullestHours({ rows }: HeatmapGrid): string[] {
  return rows.flatMap(({ cells }) => {
    const fullestCell = cells.reduce((left, right) =>
      (right?.occupancyRate ?? 0) > (left?.occupancyRate ?? 0) ? right : left,
    );
    if (!fullestCell?.occupancyRate) return [];
    return `${formatHourOfWeek(fullestCell)}, ${formatRate(fullestCell.occupancyRate, 0)}`;
  });
}

export function HeatmapCard({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation('reports');
  const [touchedCell, setTouchedCell] = useState<HeatmapCell>();
  if (report.heatmap.length === 0) return null;

  const grid = buildHeatmapGrid(report.heatmap);
  const fullestHours = describeFullestHours(grid);
  const summary =
    fullestHours.length > 0
      ? t('heatmap.summary', { values: fullestHours.join('; ') })
      : t('heatmap.emptySummary');
  // Looked up again, so that the selection shows current figures after the report reloads.
  const selectedCell = report.heatmap.find(
    ({ weekday, hour }) => weekday === touchedCell?.weekday && hour === touchedCell.hour,
  );

  return (
    <ReportCard title={t('heatmap.title')} explanation={t('heatmap.explanation')}>
      <Heatmap
        grid={grid}
        summary={summary}
        selectedCell={selectedCell}
        onSelect={setTouchedCell}
      />
      <Row gap="xs" justify="flex-end">
        <Text variant="caption">{t('heatmap.empty')}</Text>
        {heatmapScale.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
        ))}
        <Text variant="caption">{t('heatmap.full')}</Text>
      </Row>
      {selectedCell && (
        <>
          <Divider />
          <FigureRow
            title={formatHourOfWeek(selectedCell)}
            detail={formatBookedTime(selectedCell)}
            value={formatRate(selectedCell.occupancyRate)}
          />
        </>
      )}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: 4 },
});
