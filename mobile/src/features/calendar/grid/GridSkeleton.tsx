import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Skeleton } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';

const CELL_HEIGHTS_BY_COLUMN = [
  [72, 108, 72, 144],
  [144, 72, 108, 72],
  [108, 72, 144, 72],
  [72, 144, 72, 108],
];

export function GridSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="progressbar" aria-label={t('loading')} align="flex-start" style={styles.grid}>
      {CELL_HEIGHTS_BY_COLUMN.map((heights, columnIndex) => (
        <Column key={columnIndex} flex gap="sm">
          <Skeleton height={28} radius={radii.block} />
          {heights.map((height, cellIndex) => (
            <Skeleton key={cellIndex} height={height} radius={radii.block} />
          ))}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, padding: spacing.md, overflow: 'hidden', backgroundColor: colors.card },
});
