import type { ReactElement } from 'react';
import { G, Text as SvgText } from 'react-native-svg';

import { fonts } from '@/constants/theme';

import { LABEL_FONT_SIZE, layOutAxisLabels } from './chartLayout';

export const AXIS_HEIGHT = 18;
const BASELINE_OFFSET = 14;

interface AxisLabelsProps {
  /** One per column. As many as fit are drawn, evenly spaced. */
  labels: readonly string[];
  left?: number;
  top: number;
  chartWidth: number;
  color: string;
}

export function AxisLabels({
  labels,
  left = 0,
  top,
  chartWidth,
  color,
}: AxisLabelsProps): ReactElement {
  return (
    <G>
      {layOutAxisLabels(labels, left, chartWidth).map(({ text, centerX }) => (
        <SvgText
          key={centerX}
          x={centerX}
          y={top + BASELINE_OFFSET}
          textAnchor="middle"
          fontFamily={fonts.regular}
          fontSize={LABEL_FONT_SIZE}
          fill={color}
        >
          {text}
        </SvgText>
      ))}
    </G>
  );
}
