import type { ReactElement } from 'react';
import { G, Text as SvgText } from 'react-native-svg';

import { fonts } from '@/constants/theme';

import { fitTextCenter, getLabelInterval, LABEL_FONT_SIZE } from './chartLayout';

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
  const columnWidth = (chartWidth - left) / labels.length;
  const interval = getLabelInterval(labels, columnWidth);
  return (
    <G>
      {labels.map(
        (label, index) =>
          index % interval === 0 && (
            <SvgText
              key={index}
              x={fitTextCenter(label, left + (index + 0.5) * columnWidth, chartWidth)}
              y={top + BASELINE_OFFSET}
              textAnchor="middle"
              fontFamily={fonts.regular}
              fontSize={LABEL_FONT_SIZE}
              fill={color}
            >
              {label}
            </SvgText>
          ),
      )}
    </G>
  );
}
