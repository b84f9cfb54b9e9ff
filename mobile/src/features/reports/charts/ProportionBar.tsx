import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii } from '@/constants/theme';

interface ProportionBarProps extends Omit<ViewProps, 'style'> {
  /** The filled share, from 0 to 1. */
  proportion: number;
}

export function ProportionBar({ proportion, ...viewProps }: ProportionBarProps): ReactElement {
  return (
    <View {...viewProps} style={styles.track}>
      <View style={[styles.fill, { width: `${proportion * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primaryBright },
});
