import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Facility } from '@/api/types';
import { Text } from '@/components';
import { colors, COMPACT_MAX_FONT_SCALE, radii } from '@/constants/theme';
import { getOpenInterval } from '@/utils/openingHours';
import { formatTime, getMinuteOfDay, type LocalDate, MINUTE_MS } from '@/utils/time';

import { getFrame, getOffset, type GridLayout } from './gridLayout';

/** Holds one line at the largest font scale. */
const LABEL_HEIGHT = 20;

interface TimeAxisProps {
  facility: Facility;
  date: LocalDate;
  layout: GridLayout;
  now: number;
}

/**
 * Everything behind the columns that depends only on time: labels, row lines, the shade over past
 * and closed hours, and the current-time line. Drawing it once keeps the columns light.
 */
export function TimeAxis({ facility, date, layout, now }: TimeAxisProps): ReactElement {
  const openInterval = getOpenInterval(facility, date) ?? { start: layout.end, end: layout.end };
  const upcomingHours = {
    start: Math.min(Math.max(openInterval.start, now), openInterval.end),
    end: openInterval.end,
  };
  const nowOffset = now >= layout.start && now < layout.end ? getOffset(layout, now) : null;
  const columnsArea = { left: layout.timeColumnWidth };

  const rowStarts: number[] = [];
  for (let start = layout.start; start <= layout.end; start += facility.slotMinutes * MINUTE_MS) {
    rowStarts.push(start);
  }

  return (
    <View aria-hidden style={styles.axis}>
      <View style={[styles.shade, columnsArea]} />
      <View style={[styles.upcomingHours, columnsArea, getFrame(layout, upcomingHours)]} />
      {rowStarts.map((start, index) => {
        const top = getOffset(layout, start);
        const isMajor =
          facility.slotMinutes === 60 ||
          index === 0 ||
          getMinuteOfDay(start, facility.timezone) % 60 === 0;
        const isCoveredByNow = nowOffset !== null && Math.abs(nowOffset - top) < LABEL_HEIGHT;
        return (
          <RowLine
            key={index}
            top={top}
            labelWidth={layout.timeColumnWidth}
            label={isMajor && !isCoveredByNow ? formatTime(start, facility.timezone) : null}
            isMajor={isMajor}
          />
        );
      })}
      {nowOffset !== null && (
        <View testID="current-time-line" style={[styles.row, { top: nowOffset }]}>
          <View style={[styles.nowLabel, { width: layout.timeColumnWidth - 4 }]}>
            <Text
              variant="micro"
              weight="bold"
              color="textInverse"
              align="center"
              tabular
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {formatTime(now, facility.timezone)}
            </Text>
          </View>
          <View style={styles.nowLine} />
        </View>
      )}
    </View>
  );
}

interface RowLineProps {
  top: number;
  label: string | null;
  labelWidth: number;
  isMajor: boolean;
}

const RowLine = memo(function RowLine({
  top,
  label,
  labelWidth,
  isMajor,
}: RowLineProps): ReactElement {
  return (
    <View style={[styles.row, { top }]}>
      <Text
        variant="micro"
        weight="regular"
        color="textSecondary"
        align="center"
        tabular
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={{ width: labelWidth }}
      >
        {label}
      </Text>
      <View style={[styles.line, isMajor && styles.majorLine]} />
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  shade: { position: 'absolute', top: 0, right: 0, bottom: 0, backgroundColor: colors.page },
  upcomingHours: { position: 'absolute', right: 0, backgroundColor: colors.card },
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
  majorLine: { backgroundColor: colors.border },
  nowLabel: {
    height: LABEL_HEIGHT,
    marginLeft: 2,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.danger },
});
