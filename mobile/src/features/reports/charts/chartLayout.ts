export const LABEL_FONT_SIZE = 11;
/** Inter's digits are about this share of the font size wide. SVG text cannot be measured. */
const CHARACTER_WIDTH_RATIO = 0.6;
const MIN_LABEL_GAP = 9;

export function clampValue(value: number, min: number, max: number): number {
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

/** Returns n such that labelling every nth column of `columnWidth` leaves no overlap. */
export function getLabelInterval(labels: readonly string[], columnWidth: number): number {
  const widestLabel = Math.max(...labels.map((label) => estimateTextWidth(label)));
  return Math.ceil((widestLabel + MIN_LABEL_GAP) / columnWidth);
}

/** Returns which of `count` equal parts of `length` is nearest to `offset`. */
export function getIndexAt(offset: number, length: number, count: number): number {
  return clampValue(Math.floor((offset / length) * count), 0, count - 1);
}
