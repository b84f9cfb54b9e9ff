import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChipGroup,
  Column,
  Field,
  FormMoneyField,
  MultiChipGroup,
  Row,
  Text,
  TimeField,
  WeekdayPicker,
} from '@/components';
import { useCourts } from '@/features/courts/useCourts';
import { listCourtSports } from '@/utils/sports';

import {
  describeOvernightHours,
  type PriceRuleFields,
  type PriceRuleValues,
} from './priceRuleForm';
import { formatRuleSport } from './priceText';

interface PriceRuleInputsProps {
  control: Control<PriceRuleValues, unknown, PriceRuleFields>;
  /** A stored rule has one court or all; a new one can be created for several at once. */
  isNew: boolean;
}

export function PriceRuleInputs({ control, isNew }: PriceRuleInputsProps): ReactElement {
  const { t } = useTranslation('prices');
  const courts = useCourts();
  const courtIds = useController({ control, name: 'courtIds' }).field;
  const sport = useController({ control, name: 'sport' }).field;
  const weekdays = useController({ control, name: 'weekdays' });
  const start = useController({ control, name: 'start' }).field;
  const end = useController({ control, name: 'end' }).field;
  const overnightHint = describeOvernightHours(start.value, end.value);
  const courtOptions = [
    { value: null, label: t('allCourts') },
    ...courts.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function listSports(ids: readonly string[]): string[] {
    return listCourtSports(courts.filter(({ id }) => ids.length === 0 || ids.includes(id)));
  }

  /** `selection` ends with the chip just selected; null is "all courts". */
  function selectCourts(selection: (string | null)[]): void {
    const ids = selection.at(-1) === null ? [] : selection.filter((id) => id !== null);
    courtIds.onChange(ids);
    if (sport.value !== null && !listSports(ids).includes(sport.value)) sport.onChange(null);
  }

  return (
    <>
      <FormMoneyField control={control} name="pricePerHourCents" label={t('form.price')} />
      <Field label={t('form.weekdays')} error={weekdays.fieldState.error?.message}>
        <WeekdayPicker
          aria-label={t('form.weekdays')}
          values={weekdays.field.value}
          onChange={weekdays.field.onChange}
        />
      </Field>
      <Row gap="md" align="flex-start">
        <Column flex>
          <TimeField label={t('form.start')} value={start.value} onChange={start.onChange} />
        </Column>
        <Column flex>
          <TimeField label={t('form.end')} value={end.value} onChange={end.onChange} />
        </Column>
      </Row>
      {overnightHint !== undefined && <Text variant="secondary">{overnightHint}</Text>}
      <Field label={t('form.courts')}>
        {isNew ? (
          <MultiChipGroup
            aria-label={t('form.courts')}
            options={courtOptions}
            values={courtIds.value.length > 0 ? courtIds.value : [null]}
            onChange={selectCourts}
          />
        ) : (
          <ChipGroup
            aria-label={t('form.courts')}
            options={courtOptions}
            value={courtIds.value[0] ?? null}
            onChange={(courtId) => selectCourts([courtId])}
          />
        )}
      </Field>
      <Field label={t('form.sport')}>
        <ChipGroup
          aria-label={t('form.sport')}
          options={[...new Set([null, ...listSports(courtIds.value), sport.value])].map(
            (value) => ({ value, label: formatRuleSport(value) }),
          )}
          value={sport.value}
          onChange={sport.onChange}
        />
      </Field>
    </>
  );
}
