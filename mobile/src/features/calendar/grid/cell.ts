import { StyleSheet } from 'react-native';

import type { Court } from '@/api/types';
import { radii } from '@/constants/theme';
import type { Interval } from '@/utils/interval';

import { type Frame, getFrame, type GridLayout } from './gridLayout';

const CELL_INSET = 2;
const CELL_PADDING = 4;
/** The column's rule, and a cell's insets, status border and padding. */
const CELL_HORIZONTAL_MARGINS = 14;

export const CELL_LINE_HEIGHT = 15;

export interface CellProps {
  court: Court;
  layout: GridLayout;
  timezone: string;
}

export function getCellFrame(layout: GridLayout, interval: Interval): Frame {
  const { top, height } = getFrame(layout, interval);
  return { top: top + CELL_INSET, height: height - 2 * CELL_INSET + 1 };
}

/** Returns how many lines of text fit in a cell. */
export function countCellLines(layout: GridLayout, frame: Frame): number {
  return Math.floor((frame.height - 2 * CELL_PADDING) / (CELL_LINE_HEIGHT * layout.fontScale));
}

/** Returns the width left for text in a cell, at the default font scale. */
export function getCellTextWidth(layout: GridLayout): number {
  return (layout.columnWidth - CELL_HORIZONTAL_MARGINS) / layout.fontScale;
}

export const cellStyles = StyleSheet.create({
  cell: {
    position: 'absolute',
    left: CELL_INSET,
    right: CELL_INSET,
    paddingVertical: CELL_PADDING,
    paddingHorizontal: CELL_PADDING,
    borderRadius: radii.block,
    overflow: 'hidden',
  },
  text: { flexShrink: 0, lineHeight: CELL_LINE_HEIGHT },
});
