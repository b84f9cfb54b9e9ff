import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'success', icon }: BadgeProps): ReactElement {
  return (
    // The outer row keeps the pill at its content width inside a column.
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="caption" weight="semibold" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
