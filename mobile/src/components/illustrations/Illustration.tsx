import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { DRAWINGS } from './drawings';

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({
  name,
  size = 200,
}: {
  name: IllustrationName;
  size?: number;
}): ReactElement {
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Circle cx={100} cy={100} r={98} fill={colors.primaryTint} />
        <Drawing />
      </Svg>
    </View>
  );
}
