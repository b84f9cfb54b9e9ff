import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ChipGroup,
  DateField,
  Field,
  ListRow,
  Sheet,
  useDisclosure,
} from '@/components';
import { formatDate, type LocalDate } from '@/utils/time';

import {
  countOccurrences,
  formatFrequency,
  getOccurrenceDate,
  type Recurrence,
} from './recurrence';
import { useToday } from '@/features/calendar/useToday';

const NO_REPEAT = 0;
const OPEN_ENDED = 0;
const GAME_COUNT_PRESETS = [4, 8, 12];

interface RepeatFieldProps {
  value: Recurrence | null;
  onChange: (value: Recurrence | null) => void;
  /** The business date of the first game. */
  startDate: LocalDate;
}

/** The booking editor's row that turns a new booking into a series. */
export function RepeatField({ value, onChange, startDate }: RepeatFieldProps): ReactElement {
  const { t } = useTranslation('series');
  const sheet = useDisclosure();

  function formatValue(): string {
    if (!value) return t('repeat.none');
    const frequency = t(value.intervalWeeks === 1 ? 'repeat.weekly' : 'repeat.fortnightly');
    if (!value.endDate) return frequency;
    const count = countOccurrences(startDate, value.intervalWeeks, value.endDate);
    return t('repeat.finite', { frequency, games: t('gameCount', { count }) });
  }

  return (
    <>
      <ListRow title={t('repeat.label')} value={formatValue()} onPress={sheet.open} />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('repeat.label')}
        footer={<Button label={t('repeat.done')} onPress={sheet.close} />}
      >
        <ChipGroup<0 | 1 | 2>
          aria-label={t('repeat.frequency')}
          options={[
            { value: NO_REPEAT, label: t('repeat.none') },
            { value: 1, label: t('repeat.weekly') },
            { value: 2, label: t('repeat.fortnightly') },
          ]}
          value={value?.intervalWeeks ?? NO_REPEAT}
          onChange={(intervalWeeks) =>
            onChange(
              intervalWeeks === NO_REPEAT
                ? null
                : { intervalWeeks, endDate: value?.endDate ?? null },
            )
          }
        />
        {value && <SeriesLengthFields value={value} onChange={onChange} startDate={startDate} />}
      </Sheet>
    </>
  );
}

function SeriesLengthFields({
  value,
  onChange,
  startDate,
}: RepeatFieldProps & { value: Recurrence }): ReactElement {
  const { t } = useTranslation('series');
  const today = useToday();
  const { intervalWeeks, endDate } = value;
  const gameCount = endDate ? countOccurrences(startDate, intervalWeeks, endDate) : OPEN_ENDED;
  const schedule = formatFrequency(startDate, intervalWeeks);
  const getLastDate = (count: number): LocalDate =>
    getOccurrenceDate(startDate, intervalWeeks, count - 1);

  return (
    <>
      <Field label={t('repeat.length')}>
        <ChipGroup
          aria-label={t('repeat.length')}
          options={[
            { value: OPEN_ENDED, label: t('repeat.openEnded') },
            ...GAME_COUNT_PRESETS.map((count) => ({
              value: count,
              label: t('gameCount', { count }),
            })),
          ]}
          value={gameCount}
          onChange={(count) =>
            onChange({ intervalWeeks, endDate: count === OPEN_ENDED ? null : getLastDate(count) })
          }
        />
      </Field>
      {endDate && (
        <DateField
          label={t('repeat.endDate')}
          value={endDate}
          today={today}
          minDate={startDate}
          onChange={(date) => onChange({ intervalWeeks, endDate: date })}
        />
      )}
      <Banner
        tone="success"
        icon="repeat"
        message={
          endDate
            ? t('repeat.finiteSummary', {
                schedule,
                count: gameCount,
                date: formatDate(getLastDate(gameCount)),
              })
            : t('repeat.openEndedSummary', { schedule })
        }
      />
    </>
  );
}
