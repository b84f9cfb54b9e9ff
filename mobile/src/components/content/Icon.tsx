import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type ColorName, type Tone } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Uses the tone's text color instead of `color`. */
  tone?: Tone;
}

/** A decorative glyph. The control or text beside it carries the spoken label. */
export function Icon({ name, size = 20, color = 'primary', tone }: IconProps): ReactElement {
  return (
    <Ionicons name={name} size={size} color={tone ? tones[tone].text : colors[color]} aria-hidden />
  );
}

export function IconTile({ icon, tone }: { icon: IconName; tone?: Tone }): ReactElement {
  return (
    <View style={[styles.tile, tone && { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input - 2,
    backgroundColor: colors.primaryTint,
  },
});
