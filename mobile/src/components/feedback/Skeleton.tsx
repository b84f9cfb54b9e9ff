import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '@/constants/theme';

import { ListGroup } from '../content/ListRow';
import { Column, Row } from '../layout/Flex';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 16,
  radius = radii.block,
}: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={[styles.block, { width, height, borderRadius: radius }, pulseStyle]} />
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={42} height={42} radius={radii.pill} />
            <Column gap="sm" flex>
              <Skeleton width="60%" height={14} />
              <Skeleton width="40%" height={12} />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
  row: { padding: spacing.md },
});
