import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durations, radii, shadows } from '@/constants/theme';

import { ListRow, type ListRowProps } from '../content/ListRow';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const THUMB_MARGIN = 2;

/** The drawing of a switch. The pressable around it carries the role and the state. */
function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  const thumbOffset = value ? TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: durations.feedback }) }],
  }));

  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A list row that toggles as a whole, so it is one large target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator value={value} />}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_MARGIN,
    borderRadius: radii.pill,
    backgroundColor: colors.textDisabled,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    ...shadows.raised,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
