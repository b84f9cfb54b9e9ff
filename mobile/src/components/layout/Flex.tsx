import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, spacing, type Spacing } from '@/constants/theme';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  flex?: boolean | number;
}

export function Column({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...props
}: FlexProps): ReactElement {
  const layout: ViewStyle = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, flex ? { flex: Number(flex) } : null, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrapped, style]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapped: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.divider },
});
