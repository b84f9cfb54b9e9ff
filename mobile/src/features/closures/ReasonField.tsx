import { type ReactElement, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field, FormTextField } from '@/components';

import { type ClosureValues, REASON_PRESETS } from './closureSchema';

export function ReasonField({ form }: { form: UseFormReturn<ClosureValues> }): ReactElement {
  const { t } = useTranslation('closures');
  const [preset, setPreset] = useState<(typeof REASON_PRESETS)[number]>('rain');

  return (
    <>
      <Field label={t('form.reason')}>
        <ChipGroup
          aria-label={t('form.reason')}
          options={REASON_PRESETS.map((value) => ({ value, label: t(`form.reasons.${value}`) }))}
          value={preset}
          onChange={(value) => {
            if (value === preset) return;
            setPreset(value);
            form.setValue('reason', value === 'other' ? '' : t(`form.reasons.${value}`));
            form.clearErrors('reason');
          }}
        />
      </Field>
      {preset === 'other' && (
        <FormTextField
          autoFocus
          control={form.control}
          name="reason"
          label={t('form.otherReason')}
        />
      )}
    </>
  );
}
