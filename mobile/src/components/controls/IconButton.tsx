import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing, TOUCH_TARGET, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

const SIZE = 42;
const MAX_BADGE_COUNT = 99;

interface FabProps {
  icon: IconName;
  'aria-label': string;
  onPress: () => void;
}

interface IconButtonProps extends FabProps {
  variant?: 'plain' | 'tinted';
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  'aria-label': ariaLabel,
  onPress,
  variant = 'plain',
  color = 'primaryDark',
  badgeCount = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const isTinted = variant === 'tinted';
  return (
    <Touchable
      aria-label={ariaLabel}
      onPress={() => onPress()}
      disabled={disabled}
      hitSlop={(TOUCH_TARGET - SIZE) / 2}
      style={[styles.button, isTinted && styles.tinted]}
    >
      <Icon name={icon} size={isTinted ? 21 : 24} color={disabled ? 'textDisabled' : color} />
      {badgeCount > 0 && (
        <View style={styles.badge} aria-hidden>
          <Text variant="micro" weight="bold" color="textInverse" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** Floating action button, positioned at the bottom right of its parent. */
export function Fab({ icon, 'aria-label': ariaLabel, onPress }: FabProps): ReactElement {
  return (
    <Touchable aria-label={ariaLabel} onPress={() => onPress()} style={styles.fab}>
      <Icon name={icon} size={28} color="textInverse" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  tinted: { borderRadius: radii.input, backgroundColor: colors.primaryTint },
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  fab: {
    ...shadows.floating,
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.hero,
    backgroundColor: colors.primary,
  },
});
