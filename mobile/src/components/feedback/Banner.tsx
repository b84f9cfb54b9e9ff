import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle',
  warning: 'warning',
  info: 'information-circle',
  danger: 'alert-circle',
  neutral: 'information-circle-outline',
  inverse: 'information-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** `bar` spans the screen below the header; `compact` fits inside a card. */
  variant?: 'card' | 'bar' | 'compact';
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  action,
  variant = 'card',
}: BannerProps): ReactElement {
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, styles[variant], { backgroundColor: tones[tone].fill }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text
        variant={variant === 'compact' ? 'caption' : 'secondary'}
        tone={tone}
        style={styles.message}
      >
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
            {variant === 'card' ? '\n' : ' '}
          </Text>
        ) : null}
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} hitSlop={spacing.lg}>
          <Text variant="label" weight="bold" tone={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  card: { padding: spacing.md, borderRadius: radii.input },
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  compact: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: radii.input - 2 },
  message: { flex: 1 },
});
