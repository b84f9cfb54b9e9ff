import type { ReactElement } from 'react';
import { Rect, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '@/constants/theme';

import { AXIS_HEIGHT, AxisLabels } from './AxisLabels';
import { ChartCanvas } from './ChartCanvas';
import { fitTextCenter, getIndexAt } from './chartLayout';

const VALUE_FONT_SIZE = 12;
const VALUE_HEIGHT = 26;
const VALUE_GAP = 6;
const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 44;
const MAX_BAR_RADIUS = 6;
const BAR_WIDTH_RATIO = 0.78;
const UNSELECTED_BAR_OPACITY = 0.36;
const BASELINE = VALUE_HEIGHT + MAX_BAR_HEIGHT;

export interface Bar {
  value: number;
  valueLabel: string;
  axisLabel: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  summary: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** White bars for a green surface. The selected bar shows its value. */
export function BarChart({ bars, summary, selectedIndex, onSelect }: BarChartProps): ReactElement {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const selectedBar = bars[selectedIndex];

  function renderChart(width: number): ReactElement {
    const columnWidth = width / bars.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
    const getCenter = (index: number): number => (index + 0.5) * columnWidth;
    return (
      <>
        {bars.map((bar, index) => {
          const barHeight = Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * MAX_BAR_HEIGHT);
          return (
            <Rect
              key={index}
              x={getCenter(index) - barWidth / 2}
              y={BASELINE - barHeight}
              width={barWidth}
              height={barHeight}
              rx={Math.min(MAX_BAR_RADIUS, barWidth / 3, barHeight / 2)}
              fill={colors.textInverse}
              opacity={index === selectedIndex ? 1 : UNSELECTED_BAR_OPACITY}
            />
          );
        })}
        {selectedBar && (
          <SvgText
            x={fitTextCenter(
              selectedBar.valueLabel,
              getCenter(selectedIndex),
              width,
              VALUE_FONT_SIZE,
            )}
            y={VALUE_HEIGHT - VALUE_GAP}
            textAnchor="middle"
            fontFamily={fonts.semibold}
            fontSize={VALUE_FONT_SIZE}
            fill={colors.textInverse}
          >
            {selectedBar.valueLabel}
          </SvgText>
        )}
        <AxisLabels
          labels={bars.map((bar) => bar.axisLabel)}
          top={BASELINE}
          chartWidth={width}
          color={colors.textInverseMuted}
        />
      </>
    );
  }

  return (
    <ChartCanvas
      summary={summary}
      height={BASELINE + AXIS_HEIGHT}
      onTouch={({ x, chartWidth }) => onSelect(getIndexAt(x, chartWidth, bars.length))}
    >
      {renderChart}
    </ChartCanvas>
  );
}
