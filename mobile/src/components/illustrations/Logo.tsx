import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** The app's mark on a white tile: a court whose last quarter is a booked slot. */
export function Logo({ size = 44 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 44 44">
        <Rect width={44} height={44} rx={12} fill={colors.card} />
        <Rect
          x={10}
          y={10}
          width={24}
          height={24}
          rx={6}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.8}
        />
        <Path d="M22 10V34 M10 22H34" stroke={colors.primary} strokeWidth={2} />
        <Path d="M22 22H34V28a6 6 0 0 1-6 6H22Z" fill={colors.primary} />
      </Svg>
    </View>
  );
}
