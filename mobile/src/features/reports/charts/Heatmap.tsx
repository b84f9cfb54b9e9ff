import type { ReactElement } from 'react';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '@/constants/theme';
import { getWeekdayName } from '@/i18n/weekdays';

import { formatAxisHour } from '../reportFormats';
import type { HeatmapCell } from '../reportTypes';
import { AXIS_HEIGHT, AxisLabels } from './AxisLabels';
import { ChartCanvas, type ChartTouch } from './ChartCanvas';
import { getIndexAt, LABEL_FONT_SIZE } from './chartLayout';
import { getOccupancyColor, type HeatmapGrid } from './heatmapGrid';

const WEEKDAY_COLUMN_WIDTH = 30;
const ROW_HEIGHT = 22;
const CELL_GAP = 3;
const CELL_RADIUS = 4;
const SELECTION_STROKE_WIDTH = 2;

interface HeatmapProps {
  grid: HeatmapGrid;
  summary: string;
  selectedCell: HeatmapCell | undefined;
  onSelect: (cell: HeatmapCell) => void;
}

export function Heatmap({ grid, summary, selectedCell, onSelect }: HeatmapProps): ReactElement {
  const { hours, rows } = grid;
  const gridHeight = rows.length * ROW_HEIGHT;

  function selectTouchedCell({ x, y, chartWidth }: ChartTouch): void {
    const gridWidth = chartWidth - WEEKDAY_COLUMN_WIDTH;
    const hourIndex = getIndexAt(x - WEEKDAY_COLUMN_WIDTH, gridWidth, hours.length);
    const cell = rows[getIndexAt(y, gridHeight, rows.length)]?.cells[hourIndex];
    if (cell) onSelect(cell);
  }

  function renderChart(width: number): ReactElement {
    const columnWidth = (width - WEEKDAY_COLUMN_WIDTH) / hours.length;
    return (
      <>
        {rows.map(({ weekday, cells }, rowIndex) => (
          <G key={weekday}>
            <SvgText
              y={(rowIndex + 0.5) * ROW_HEIGHT + LABEL_FONT_SIZE / 3}
              fontFamily={fonts.regular}
              fontSize={LABEL_FONT_SIZE}
              fill={colors.textSecondary}
            >
              {getWeekdayName(weekday, 'short')}
            </SvgText>
            {cells.map(
              (cell, hourIndex) =>
                cell && (
                  <Rect
                    key={cell.hour}
                    x={WEEKDAY_COLUMN_WIDTH + hourIndex * columnWidth + CELL_GAP / 2}
                    y={rowIndex * ROW_HEIGHT + CELL_GAP / 2}
                    width={columnWidth - CELL_GAP}
                    height={ROW_HEIGHT - CELL_GAP}
                    rx={CELL_RADIUS}
                    fill={getOccupancyColor(cell.occupancyRate)}
                    stroke={cell === selectedCell ? colors.text : 'none'}
                    strokeWidth={SELECTION_STROKE_WIDTH}
                  />
                ),
            )}
          </G>
        ))}
        <AxisLabels
          labels={hours.map(formatAxisHour)}
          left={WEEKDAY_COLUMN_WIDTH}
          top={gridHeight}
          chartWidth={width}
          color={colors.textSecondary}
        />
      </>
    );
  }

  return (
    <ChartCanvas summary={summary} height={gridHeight + AXIS_HEIGHT} onTouch={selectTouchedCell}>
      {renderChart}
    </ChartCanvas>
  );
}
