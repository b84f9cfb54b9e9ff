import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, gradients, radii, spacing } from '@/constants/theme';

import { Touchable } from '../controls/Touchable';
import { CourtPattern } from '../illustrations/CourtLines';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  'aria-label': ariaLabel,
  padded = true,
  style,
}: CardProps): ReactElement {
  const cardStyle = [styles.card, padded && styles.padded, style];
  if (onPress) {
    return (
      <Touchable aria-label={ariaLabel} onPress={() => onPress()} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return (
    <View role={ariaLabel ? 'group' : undefined} aria-label={ariaLabel} style={cardStyle}>
      {children}
    </View>
  );
}

interface HeroCardProps {
  children: ReactNode;
  /** Draws court lines behind the content. */
  pattern?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The green card that opens a screen. Text on it uses the inverse colors. */
export function HeroCard({ children, pattern = true, style }: HeroCardProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, style]}
    >
      {pattern && <CourtPattern width={230} rotation={-14} style={styles.pattern} />}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padded: { padding: 14, gap: spacing.md },
  hero: {
    padding: spacing.lg,
    gap: spacing.xs,
    borderRadius: radii.hero,
    backgroundColor: colors.primaryDark,
    overflow: 'hidden',
  },
  pattern: { top: -14, right: -52 },
});
