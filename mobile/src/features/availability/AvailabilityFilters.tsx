import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChipGroup,
  Column,
  DateSheet,
  IconButton,
  Row,
  SegmentedControl,
  Text,
  Touchable,
  Icon,
  useDisclosure,
} from '@/components';
import { listDurations, MAX_DAYS_AHEAD } from '@/utils/slots';
import { toSportOption } from '@/utils/sports';
import { addDays, formatDuration, formatRelativeDate, type LocalDate } from '@/utils/time';

import { DAY_PARTS, type DayPart } from './findAvailability';

export interface Filters {
  date: LocalDate;
  sport: string;
  durationMinutes: number;
  dayPart: DayPart | 'all';
}

interface AvailabilityFiltersProps {
  value: Filters;
  onChange: (changes: Partial<Filters>) => void;
  today: LocalDate;
  sports: readonly string[];
  slotMinutes: number;
}

export function AvailabilityFilters({
  value,
  onChange,
  today,
  sports,
  slotMinutes,
}: AvailabilityFiltersProps): ReactElement {
  const { t } = useTranslation('availability');
  const dateSheet = useDisclosure();
  const maxDate = addDays(today, MAX_DAYS_AHEAD - 1);
  const dateLabel = formatRelativeDate(value.date, today);

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          aria-label={t('previousDay')}
          disabled={value.date <= today}
          onPress={() => onChange({ date: addDays(value.date, -1) })}
        />
        <Touchable
          aria-label={t('changeDate', { date: dateLabel })}
          hitSlop={12}
          onPress={dateSheet.open}
        >
          <Row>
            <Icon name="calendar-outline" size={18} />
            <Text variant="bodyStrong">{dateLabel}</Text>
          </Row>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          aria-label={t('nextDay')}
          disabled={value.date >= maxDate}
          onPress={() => onChange({ date: addDays(value.date, 1) })}
        />
      </Row>
      {sports.length > 1 && (
        <ChipGroup
          scrollable
          aria-label={t('sport')}
          options={sports.map(toSportOption)}
          value={value.sport}
          onChange={(sport) => onChange({ sport })}
        />
      )}
      <ChipGroup
        scrollable
        aria-label={t('duration')}
        options={listDurations(slotMinutes).map((minutes) => ({
          value: minutes,
          label: formatDuration(minutes),
        }))}
        value={value.durationMinutes}
        onChange={(durationMinutes) => onChange({ durationMinutes })}
      />
      <SegmentedControl
        aria-label={t('dayPart')}
        options={(['all', ...DAY_PARTS] as const).map((dayPart) => ({
          value: dayPart,
          label: t(`dayParts.${dayPart}`),
        }))}
        value={value.dayPart}
        onChange={(dayPart) => onChange({ dayPart })}
      />
      <DateSheet
        isOpen={dateSheet.isOpen}
        onClose={dateSheet.close}
        title={t('date')}
        value={value.date}
        today={today}
        minDate={today}
        maxDate={maxDate}
        onSelect={(date) => onChange({ date })}
      />
    </Column>
  );
}
