import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Skeleton } from '@/components';
import { radii, spacing } from '@/constants/theme';

export function ReportSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.stack}>
      <Skeleton height={250} radius={radii.hero} />
      <Row>
        {[0, 1, 2].map((tileIndex) => (
          <Column key={tileIndex} flex={1}>
            <Skeleton height={82} radius={radii.card} />
          </Column>
        ))}
      </Row>
      <Skeleton height={280} radius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
