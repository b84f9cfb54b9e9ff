import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.primary, foreground: 'textInverse' },
  tinted: { background: colors.primaryTint, foreground: 'primaryDark' },
  neutral: { background: colors.input, foreground: 'textNeutral' },
  danger: { background: colors.dangerTint, foreground: 'danger' },
  text: { background: 'transparent', foreground: 'primary' },
} as const satisfies Record<string, { background: string; foreground: ColorName }>;

const SMALL_HEIGHT = 40;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { background, foreground } = VARIANTS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      hitSlop={isSmall ? (TOUCH_TARGET - SMALL_HEIGHT) / 2 : undefined}
      style={[
        styles.base,
        styles[size],
        variant === 'text' && styles.text,
        { backgroundColor: background },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />
      )}
      <Text
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={isSmall ? styles.smallLabel : styles.largeLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: 52, borderRadius: radii.card },
  small: { minHeight: SMALL_HEIGHT, borderRadius: radii.input },
  text: { paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  largeLabel: { fontSize: 16 },
  smallLabel: { fontSize: 14 },
});
