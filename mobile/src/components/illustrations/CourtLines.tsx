import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** The markings of a tennis court in a 200 by 116 box. */
export const COURT_LINES_PATH =
  'M0 0H200V116H0Z M0 15H200 M0 101H200 M100 0V116 M46 15V101 M154 15V101 M46 58H154';

interface CourtPatternProps {
  width: number;
  /** Degrees, clockwise. */
  rotation: number;
  /** Offsets inside the parent, which must clip its content. */
  style: StyleProp<ViewStyle>;
}

/** Faint court markings for the background of a green surface. */
export function CourtPattern({ width, rotation, style }: CourtPatternProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.pattern, { transform: [{ rotate: `${rotation}deg` }] }, style]}
    >
      <Svg width={width} height={(width * 120) / 204} viewBox="-2 -2 204 120">
        <Path
          d={COURT_LINES_PATH}
          fill="none"
          stroke={colors.textInverse}
          strokeWidth={2.6}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** A small upright court, for list rows. */
export function CourtThumbnail({ isActive }: { isActive: boolean }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={36} height={48} viewBox="0 0 180 240">
        <Rect
          width={180}
          height={240}
          rx={40}
          fill={isActive ? colors.primary : colors.textDisabled}
        />
        <G transform="translate(142 30) rotate(90) scale(0.9)">
          <Path d={COURT_LINES_PATH} fill="none" stroke={colors.textInverse} strokeWidth={5} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { position: 'absolute', opacity: 0.11, pointerEvents: 'none' },
});
