import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { Chip } from '../controls/Chip';
import { Sheet, type SheetControlProps } from './Sheet';

/** Every half hour of a day, as `HH:mm`. */
export const HALF_HOUR_TIMES: readonly string[] = Array.from({ length: 24 }, (_, hour) =>
  String(hour).padStart(2, '0'),
).flatMap((hour) => [`${hour}:00`, `${hour}:30`]);

export interface TimeSheetProps extends SheetControlProps {
  /** `HH:mm` */
  value: string | null | undefined;
  options?: readonly string[];
  disabledOptions?: readonly string[];
  onSelect: (time: string) => void;
}

export function TimeSheet({
  value,
  options = HALF_HOUR_TIMES,
  disabledOptions = [],
  onSelect,
  ...sheetProps
}: TimeSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" style={styles.grid}>
        {options.map((time) => (
          <View key={time} style={styles.cell}>
            <Chip
              role="radio"
              label={time}
              selected={time === value}
              disabled={disabledOptions.includes(time)}
              style={styles.chip}
              onPress={() => {
                onSelect(time);
                sheetProps.onClose();
              }}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  chip: { paddingHorizontal: 0, borderRadius: radii.input },
});
