import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, fonts, tones, typography, type ColorName, type Tone } from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  /** Uses the tone's text color instead of `color`. */
  tone?: Tone;
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for times and amounts. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  tone,
  weight,
  align,
  tabular,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        typography[variant],
        color && { color: colors[color] },
        tone && { color: tones[tone].text },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
        props.adjustsFontSizeToFit && styles.fitted,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { color: colors.text, flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS shrinks the font but not a fixed line height, so a frame that is rounded down by a fraction
  // of a point never fits and the text falls to 4 points.
  fitted: { lineHeight: undefined },
});
