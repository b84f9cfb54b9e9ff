import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field, FormTextField, OptionField } from '@/components';
import { formatDuration } from '@/utils/time';

import type { FacilityFormValues } from './facilityForm';
import { WeeklyHoursField } from './WeeklyHoursField';

const SLOT_LENGTHS = [30, 60] as const;
const CANCEL_NOTICE_HOURS = [0, 1, 2, 3, 4, 6, 8, 12, 24, 36, 48, 72];

/** The fields of the setup form and the settings form. Requires a `FormProvider`. */
export function FacilityFields(): ReactElement {
  const { t } = useTranslation('facility');
  const { control, setFocus } = useFormContext<FacilityFormValues>();
  const timezone = useController({ control, name: 'timezone' });
  const openingHours = useController({ control, name: 'openingHours' });
  const slotMinutes = useController({ control, name: 'slotMinutes' }).field;
  const cancelNotice = useController({ control, name: 'cancelNoticeHours' }).field;

  const timezoneOptions = Object.entries(t('timezones', { returnObjects: true })).map(
    ([value, texts]) => ({ value, ...texts }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('city')}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('city')}
        placeholder={t('cityPlaceholder')}
        autoCapitalize="words"
        textContentType="addressCity"
      />
      <OptionField
        label={t('timezone')}
        hint={t('timezoneHint')}
        error={timezone.fieldState.error?.message}
        options={timezoneOptions}
        value={timezone.field.value}
        onChange={timezone.field.onChange}
      />
      <WeeklyHoursField
        days={openingHours.field.value}
        error={openingHours.fieldState.error?.message}
        onChange={openingHours.field.onChange}
      />
      <Field
        label={t('slotMinutes')}
        hint={t(slotMinutes.value === 30 ? 'slotMinutesHint.halfHour' : 'slotMinutesHint.hour')}
      >
        <ChipGroup<number>
          aria-label={t('slotMinutes')}
          options={SLOT_LENGTHS.map((value) => ({ value, label: formatDuration(value) }))}
          value={slotMinutes.value}
          onChange={slotMinutes.onChange}
        />
      </Field>
      <OptionField
        label={t('cancelNotice')}
        hint={t('cancelNoticeHint')}
        options={CANCEL_NOTICE_HOURS.map((value) => ({
          value,
          label: t('cancelNoticeOption', { count: value }),
        }))}
        value={cancelNotice.value}
        onChange={cancelNotice.onChange}
      />
    </>
  );
}
