export const LABEL_FONT_SIZE = 11;
/** Inter's digits are about this share of the font size wide. SVG text cannot be measured. */
const CHARACTER_WIDTH_RATIO = 0.6;
const MIN_LABEL_GAP = 9;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function estimateTextWidth(text: string, fontSize: number = LABEL_FONT_SIZE): number {
  return text.length * fontSize * CHARACTER_WIDTH_RATIO;
}

/** Returns the center nearest to `x` at which `text` stays inside `chartWidth`. */
export function fitTextCenter(
  text: string,
  x: number,
  chartWidth: number,
  fontSize?: number,
): number {
  const halfWidth = estimateTextWidth(text, fontSize) / 2;
  return clampValue(x, halfWidth, chartWidth - halfWidth);
}

export interface PositionedLabel {
  text: string;
  centerX: number;
}

/**
 * Takes one label per column between `left` and `chartWidth`, and returns evenly spaced ones that
 * neither overlap nor cross the chart's edges.
 */
export function layOutAxisLabels(
  labels: readonly string[],
  left: number,
  chartWidth: number,
): PositionedLabel[] {
  const columnWidth = (chartWidth - left) / labels.length;
  const widestLabel = Math.max(...labels.map((label) => estimateTextWidth(label)));
  const interval = Math.ceil((widestLabel + MIN_LABEL_GAP) / columnWidth);
  return labels
    .map((text, index) => ({ text, centerX: left + (index + 0.5) * columnWidth }))
    .filter(({ text, centerX }) => fitTextCenter(text, centerX, chartWidth) === centerX)
    .filter((_, index) => index % interval === 0);
}

/** Returns which of `count` equal parts of `length` is nearest to `offset`. */
export function getIndexAt(offset: number, length: number, count: number): number {
  return clampValue(Math.floor((offset / length) * count), 0, count - 1);
}
