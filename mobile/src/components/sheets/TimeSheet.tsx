import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { formatTimeOfDay } from '@/utils/time';

import { Chip } from '../controls/Chip';
import { Sheet, type SheetControlProps } from './Sheet';

/** Every half hour of a day, as `HH:mm`. */
export const HALF_HOUR_TIMES: readonly string[] = Array.from({ length: 48 }, (_, index) =>
  formatTimeOfDay(index * 30),
);

interface TimeGridProps {
  /** `HH:mm` */
  value: string | null | undefined;
  options?: readonly string[];
  disabledOptions?: readonly string[];
  onSelect: (time: string) => void;
}

export function TimeGrid({
  value,
  options = HALF_HOUR_TIMES,
  disabledOptions = [],
  onSelect,
}: TimeGridProps): ReactElement {
  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map((time) => (
        <View key={time} style={styles.cell}>
          <Chip
            role="radio"
            label={time}
            selected={time === value}
            disabled={disabledOptions.includes(time)}
            adjustsFontSizeToFit
            style={styles.chip}
            onPress={() => onSelect(time)}
          />
        </View>
      ))}
    </View>
  );
}

export type TimeSheetProps = SheetControlProps & TimeGridProps;

export function TimeSheet({
  isOpen,
  onClose,
  title,
  onSelect,
  ...gridProps
}: TimeSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <TimeGrid
        {...gridProps}
        onSelect={(time) => {
          onSelect(time);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  chip: { paddingHorizontal: 0, borderRadius: radii.input },
});
