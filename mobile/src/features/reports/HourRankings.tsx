import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components';
import { colors, COMPACT_MAX_FONT_SCALE, radii } from '@/constants/theme';

import { FigureRow } from './FigureRow';
import { getPriceRuleParams } from './priceShortcut';
import { ReportCard } from './ReportCard';
import { formatBookedTime, formatHourOfWeek, formatHours, formatRate } from './reportFormats';
import type { HeatmapCell } from './reportTypes';

export function TopHoursCard({ cells }: { cells: HeatmapCell[] }): ReactElement | null {
  const { t } = useTranslation('reports');
  if (cells.length === 0) return null;
  return (
    <ReportCard title={t('topHours.title')} explanation={t('topHours.explanation')}>
      {cells.map((cell, index) => (
        <FigureRow
          key={formatHourOfWeek(cell)}
          title={formatHourOfWeek(cell)}
          detail={formatBookedTime(cell)}
          value={formatRate(cell.occupancyRate, 0)}
          leading={
            <View style={styles.rank}>
              <Text variant="label" tone="success" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
                {index + 1}
              </Text>
            </View>
          }
        />
      ))}
    </ReportCard>
  );
}

interface EmptiestHoursCardProps {
  cells: HeatmapCell[];
  /** The report's court filter, which the new price rule inherits. */
  courtId: string | null;
}

export function EmptiestHoursCard({ cells, courtId }: EmptiestHoursCardProps): ReactElement | null {
  const { t } = useTranslation('reports');
  if (cells.length === 0) return null;
  return (
    <ReportCard title={t('emptiestHours.title')} explanation={t('emptiestHours.explanation')}>
      {cells.map((cell) => (
        <FigureRow
          key={formatHourOfWeek(cell)}
          title={formatHourOfWeek(cell)}
          detail={t('emptiestHours.freeTime', {
            rate: formatRate(cell.occupancyRate, 0),
            duration: formatHours(cell.openMinutes - cell.bookedMinutes),
          })}
          trailing={
            <Button
              variant="tinted"
              size="small"
              label={t('emptiestHours.action')}
              aria-label={t('emptiestHours.actionFor', { hour: formatHourOfWeek(cell) })}
              onPress={() =>
                router.push({ pathname: '/prices/new', params: getPriceRuleParams(cell, courtId) })
              }
            />
          }
        />
      ))}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  rank: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
});
