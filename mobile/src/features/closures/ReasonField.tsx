import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field, FormTextField } from '@/components';

import { type ClosureValues, REASON_PRESETS } from './closureSchema';

export function ReasonField({ control }: { control: Control<ClosureValues> }): ReactElement {
  const { t } = useTranslation('closures');
  const { field } = useController({ control, name: 'reason' });
  const [preset, setPreset] = useState<(typeof REASON_PRESETS)[number]>('rain');

  return (
    <>
      <Field label={t('form.reason')}>
        <ChipGroup
          scrollable
          aria-label={t('form.reason')}
          options={REASON_PRESETS.map((value) => ({ value, label: t(`form.reasons.${value}`) }))}
          value={preset}
          onChange={(value) => {
            if (value === preset) return;
            setPreset(value);
            field.onChange(value === 'other' ? '' : t(`form.reasons.${value}`));
          }}
        />
      </Field>
      {preset === 'other' && (
        <FormTextField autoFocus control={control} name="reason" label={t('form.otherReason')} />
      )}
    </>
  );
}
