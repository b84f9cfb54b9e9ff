import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateSheet, Icon, Row, Text, Touchable, useDisclosure } from '@/components';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { formatWeekdayDate, type LocalDate } from '@/utils/time';

import { WeekStrip } from './WeekStrip';

interface DateBarProps {
  date: LocalDate;
  today: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
  trailing?: ReactNode;
}

/** The selected date, which opens a month sheet, above its week. */
export function DateBar({ trailing, maxDate, ...selection }: DateBarProps): ReactElement {
  const { t } = useTranslation('calendar');
  const monthSheet = useDisclosure();
  const dateText = formatWeekdayDate(selection.date);

  return (
    <View>
      <Row justify="space-between" gap="xs" style={styles.dateRow}>
        <Touchable
          aria-label={t('chooseDateLabel', { date: dateText })}
          onPress={monthSheet.open}
          hitSlop={{ top: spacing.md }}
          style={styles.dateButton}
        >
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {dateText}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Touchable>
        {trailing}
      </Row>
      <WeekStrip {...selection} />
      <DateSheet
        isOpen={monthSheet.isOpen}
        onClose={monthSheet.close}
        title={t('chooseDate')}
        value={selection.date}
        today={selection.today}
        minDate={selection.minDate}
        maxDate={maxDate}
        onSelect={selection.onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dateRow: { paddingHorizontal: spacing.xs },
  dateButton: {
    flexShrink: 1,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
