import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Column,
  Field,
  HALF_HOUR_TIMES,
  ListGroup,
  ListRow,
  Row,
  Sheet,
  SwitchRow,
  Text,
  TimeField,
  useDisclosure,
  WeekdayPicker,
} from '@/components';
import { colors } from '@/constants/theme';
import { getWeekdayName, WEEKDAYS_FROM_MONDAY } from '@/i18n/weekdays';

import { copyDayHours, formatDayHours, isOpenPastMidnight, type DayHours } from './weeklyHours';

/** Returns every half hour of a day, starting at `firstTime` and wrapping past midnight. */
function listTimesFrom(firstTime: string): string[] {
  const firstIndex = HALF_HOUR_TIMES.indexOf(firstTime);
  return [...HALF_HOUR_TIMES.slice(firstIndex), ...HALF_HOUR_TIMES.slice(0, firstIndex)];
}

// The likely choices come first, so they need no scrolling.
const OPENING_TIMES = listTimesFrom('05:00');
const CLOSING_TIMES = listTimesFrom('16:00');

interface WeeklyHoursFieldProps {
  days: readonly DayHours[];
  error?: string;
  onChange: (days: DayHours[]) => void;
}

export function WeeklyHoursField({ days, error, onChange }: WeeklyHoursFieldProps): ReactElement {
  const { t } = useTranslation('facility');
  const [expandedWeekday, setExpandedWeekday] = useState<number | null>(null);

  return (
    <Field label={t('hours.title')} hint={t('hours.hint')} error={error} messagePosition="top">
      <ListGroup>
        {days.map((day) => {
          const isExpanded = day.weekday === expandedWeekday;
          return (
            <View key={day.weekday} style={isExpanded && styles.expanded}>
              <ListRow
                title={getWeekdayName(day.weekday, 'long')}
                subtitle={isOpenPastMidnight(day) ? t('hours.closesNextDay') : undefined}
                value={formatDayHours(day)}
                expanded={isExpanded}
                onPress={() => setExpandedWeekday(isExpanded ? null : day.weekday)}
              />
              {isExpanded && (
                <DayHoursEditor
                  day={day}
                  onApply={(hours, weekdays) => onChange(copyDayHours(days, hours, weekdays))}
                />
              )}
            </View>
          );
        })}
      </ListGroup>
    </Field>
  );
}

interface DayHoursEditorProps {
  day: DayHours;
  /** Gives `hours` to every day in `weekdays`. */
  onApply: (hours: DayHours, weekdays: readonly number[]) => void;
}

function DayHoursEditor({ day, onApply }: DayHoursEditorProps): ReactElement {
  const { t } = useTranslation('facility');
  const copySheet = useDisclosure();
  const [targetWeekdays, setTargetWeekdays] = useState(WEEKDAYS_FROM_MONDAY);

  function updateDay(changes: Partial<DayHours>): void {
    onApply({ ...day, ...changes }, [day.weekday]);
  }

  return (
    <>
      <SwitchRow
        title={t('hours.isOpen')}
        value={day.isOpen}
        onChange={(isOpen) => updateDay({ isOpen })}
      />
      <Column style={styles.editor}>
        {day.isOpen && (
          <Row gap="md">
            <Column flex>
              <TimeField
                label={t('hours.opensAt')}
                value={day.open}
                options={OPENING_TIMES}
                onChange={(open) => updateDay({ open })}
              />
            </Column>
            <Column flex>
              <TimeField
                label={t('hours.closesAt')}
                value={day.close}
                options={CLOSING_TIMES}
                onChange={(close) => updateDay({ close })}
              />
            </Column>
          </Row>
        )}
        <Button
          variant="tinted"
          size="small"
          icon="copy-outline"
          label={t('hours.copy')}
          onPress={copySheet.open}
        />
      </Column>

      <Sheet isOpen={copySheet.isOpen} onClose={copySheet.close} title={t('hours.copy')}>
        <Text color="textSecondary">
          {t('hours.copyMessage', {
            weekday: getWeekdayName(day.weekday, 'long'),
            hours: formatDayHours(day),
          })}
        </Text>
        <WeekdayPicker
          aria-label={t('hours.copyTargets')}
          values={targetWeekdays}
          onChange={setTargetWeekdays}
        />
        <Button
          label={t('hours.copyConfirm')}
          disabled={targetWeekdays.length === 0}
          onPress={() => {
            onApply(day, targetWeekdays);
            copySheet.close();
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  expanded: { backgroundColor: colors.page },
  editor: { paddingHorizontal: 14, paddingBottom: 14 },
});
