import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  TOUCH_TARGET,
  type ColorName,
} from '@/constants/theme';
import { getWeekdayName, WEEKDAYS_FROM_MONDAY } from '@/i18n/weekdays';
import {
  addDays,
  formatWeekdayDate,
  getDayOfMonth,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  listDates,
  type LocalDate,
} from '@/utils/time';

import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { MonthStepper } from '../controls/MonthStepper';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Flex';
import { Sheet, type SheetControlProps } from './Sheet';

/** Six weeks hold any month, so the sheet keeps its height from one month to the next. */
const WEEK_OFFSETS = [0, 7, 14, 21, 28, 35];

interface MonthGridProps {
  value: LocalDate | null | undefined;
  today: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export type DateSheetProps = SheetControlProps & MonthGridProps;

export function DateSheet({
  isOpen,
  onClose,
  title,
  onSelect,
  ...gridProps
}: DateSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <MonthGrid
        {...gridProps}
        onSelect={(date) => {
          onSelect(date);
          onClose();
        }}
      />
    </Sheet>
  );
}

function MonthGrid({ value, today, minDate, maxDate, onSelect }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const [monthStart, setMonthStart] = useState(getMonthStart(value ?? minDate ?? today));
  const monthEnd = getMonthEnd(monthStart);
  const firstMonday = getWeekStart(monthStart);

  function isSelectable(date: LocalDate): boolean {
    return date >= (minDate ?? date) && date <= (maxDate ?? date);
  }

  return (
    <View>
      <MonthStepper
        value={monthStart}
        minDate={minDate}
        maxDate={maxDate}
        onChange={setMonthStart}
      />
      <Row gap="none" aria-hidden style={styles.weekdays}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <Text key={weekday} variant="caption" align="center" style={styles.weekday}>
            {getWeekdayName(weekday, 'short')}
          </Text>
        ))}
      </Row>
      {WEEK_OFFSETS.map((offset) => (
        <Row key={offset} gap="none">
          {listDates(addDays(firstMonday, offset), addDays(firstMonday, offset + 6)).map((date) =>
            date >= monthStart && date <= monthEnd ? (
              <DayCell
                key={date}
                date={date}
                isSelected={date === value}
                isToday={date === today}
                disabled={!isSelectable(date)}
                onSelect={onSelect}
              />
            ) : (
              <View key={date} style={styles.day} />
            ),
          )}
        </Row>
      ))}
      {isSelectable(today) && (
        <Button
          variant="tinted"
          size="small"
          label={t('today')}
          onPress={() => onSelect(today)}
          style={styles.todayButton}
        />
      )}
    </View>
  );
}

interface DayCellProps {
  date: LocalDate;
  isSelected: boolean;
  isToday: boolean;
  disabled: boolean;
  onSelect: (date: LocalDate) => void;
}

function getDayColor({ isSelected, isToday, disabled }: DayCellProps): ColorName {
  if (isSelected) return 'textInverse';
  if (disabled) return 'textDisabled';
  return isToday ? 'primaryDark' : 'text';
}

function DayCell(props: DayCellProps): ReactElement {
  const { date, isSelected, isToday, disabled, onSelect } = props;
  return (
    <Touchable
      aria-label={formatWeekdayDate(date)}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      onPress={() => onSelect(date)}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text
        weight={isSelected || isToday ? 'bold' : 'medium'}
        color={getDayColor(props)}
        tabular
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  weekdays: { height: 28 },
  weekday: { flex: 1 },
  day: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  today: { backgroundColor: colors.primarySoft },
  selected: { backgroundColor: colors.primary },
  todayButton: { marginTop: 4 },
});
