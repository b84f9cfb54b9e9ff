import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { getWeekdayName, WEEKDAYS_FROM_MONDAY } from '@/i18n/weekdays';

import { Text } from '../content/Text';
import { Chip } from './Chip';
import { toggleValue } from './options';

interface WeekdayPickerProps {
  'aria-label': string;
  /** Weekday numbers; 0 is Sunday. */
  values: readonly number[];
  onChange: (values: number[]) => void;
}

export function WeekdayPicker({
  'aria-label': ariaLabel,
  values,
  onChange,
}: WeekdayPickerProps): ReactElement {
  return (
    <View role="group" aria-label={ariaLabel} style={styles.row}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          label={getWeekdayName(weekday, 'short')}
          aria-label={getWeekdayName(weekday, 'long')}
          selected={values.includes(weekday)}
          onPress={() => onChange(toggleValue(values, weekday).sort((a, b) => a - b))}
          adjustsFontSizeToFit
          style={styles.day}
        />
      ))}
    </View>
  );
}

/** Read-only week with the weekdays in `values` highlighted. */
export function WeekdayPills({ values }: { values: readonly number[] }): ReactElement {
  const spokenLabel = WEEKDAYS_FROM_MONDAY.filter((weekday) => values.includes(weekday))
    .map((weekday) => getWeekdayName(weekday, 'long'))
    .join(', ');

  return (
    <View accessible role="img" aria-label={spokenLabel} style={styles.row}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const isIncluded = values.includes(weekday);
        return (
          <View key={weekday} style={[styles.pill, isIncluded && styles.includedPill]}>
            <Text
              variant="caption"
              weight={isIncluded ? 'semibold' : 'regular'}
              color={isIncluded ? 'primaryDark' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {getWeekdayName(weekday, 'short')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    borderRadius: radii.input,
  },
  pill: {
    flex: 1,
    maxWidth: 44,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
  includedPill: { backgroundColor: colors.primarySoft },
});
