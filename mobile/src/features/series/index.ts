export { moveRecurrenceStart, type Recurrence } from './recurrence';
export { RepeatField } from './RepeatField';
export { useActiveSeriesCount } from './seriesQueries';
export { useSeriesEditor } from './useSeriesEditor';
