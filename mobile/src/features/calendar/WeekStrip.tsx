import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text, Touchable } from '@/components';
import { colors, COMPACT_MAX_FONT_SCALE, durations, radii, spacing } from '@/constants/theme';
import { getWeekdayName } from '@/i18n/weekdays';
import { useCachedSchedules, useFacilityConfig } from '@/sync';
import { getOpenInterval } from '@/utils/openingHours';
import type { DayAllocations } from '@/utils/slots';
import {
  addDays,
  formatWeekdayDate,
  getDayOfMonth,
  getWeekday,
  getWeekStart,
  listDates,
  type LocalDate,
} from '@/utils/time';

import { measureDayUsage } from './dayUsage';

const SWIPE_ACTIVATION_DISTANCE = 12;
const SWIPE_COMMIT_DISTANCE = 40;

interface WeekStripProps {
  date: LocalDate;
  today: LocalDate;
  minDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** The week of `date`, with each cached day's booked share. A swipe selects the adjacent week. */
export function WeekStrip({ date, today, minDate, onSelect }: WeekStripProps): ReactElement {
  const { width } = useWindowDimensions();
  const weekStart = getWeekStart(date);
  const dates = useMemo(() => listDates(weekStart, addDays(weekStart, 6)), [weekStart]);
  const schedules = useCachedSchedules(dates);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / width,
    transform: [{ translateX: offset.get() }],
  }));

  function selectAdjacentWeek(direction: number): void {
    const adjacentDate = addDays(date, 7 * direction);
    onSelect(minDate && adjacentDate < minDate ? minDate : adjacentDate);
  }

  const swipe = Gesture.Pan()

    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_COMMIT_DISTANCE) {
        const direction = -Math.sign(translationX);
        scheduleOnRN(selectAdjacentWeek, direction);
        offset.set(direction * width);
      }
      offset.set(withTiming(0, { duration: durations.transition }));
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View role="radiogroup" style={[styles.week, slideStyle]}>
          {dates.map((day, index) => (
            <DayButton
              key={day}
              date={day}
              schedule={schedules[index]}
              isSelected={day === date}
              isToday={day === today}
              disabled={minDate !== undefined && day < minDate}
              onSelect={onSelect}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface DayButtonProps {
  date: LocalDate;
  schedule: DayAllocations | undefined;
  isSelected: boolean;
  isToday: boolean;
  disabled: boolean;
  onSelect: (date: LocalDate) => void;
}

const DayButton = memo(function DayButton({
  date,
  schedule,
  isSelected,
  isToday,
  disabled,
  onSelect,
}: DayButtonProps): ReactElement {
  const { t } = useTranslation('calendar');
  const config = useFacilityConfig();
  const isClosed = getOpenInterval(config.facility, date) === null;
  const percent = schedule && measureDayUsage(config, date, schedule)?.bookedPercent;
  const label = [
    formatWeekdayDate(date),
    isClosed && t('closed'),
    percent !== undefined && t('bookedShare', { percent }),
  ];
  const restingColor = isClosed ? 'textSecondary' : 'text';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'textInverseMuted' : 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {getWeekdayName(getWeekday(date), 'short')}
      </Text>
      <Text
        variant="heading"
        weight="semibold"
        color={isSelected ? 'textInverse' : restingColor}
        tabular
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </Text>
      <View style={styles.shareBar}>
        {percent !== undefined && (
          <View style={[styles.track, isSelected && styles.selectedTrack]}>
            <View
              style={[styles.fill, isSelected && styles.selectedFill, { width: `${percent}%` }]}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  week: { flexDirection: 'row', gap: spacing.xxs },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radii.card },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  shareBar: { width: 26, height: 4, marginVertical: 1 },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.border },
  selectedTrack: { backgroundColor: 'rgba(255, 255, 255, 0.35)' },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primaryBright },
  selectedFill: { backgroundColor: colors.textInverse },
});
