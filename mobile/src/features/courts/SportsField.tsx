import { useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Chip, Field, FormTextField, Row, toggleValue } from '@/components';
import { BUILT_IN_SPORTS, getSportLabel, listCourtSports } from '@/utils/sports';

import { addTypedSport, type CourtFields, type CourtFormValues } from './courtForm';
import { useCourts } from './useCourts';

export function SportsField({
  form,
}: {
  form: UseFormReturn<CourtFormValues, unknown, CourtFields>;
}): ReactElement {
  const { t } = useTranslation('courts');
  const courts = useCourts();
  const { field, fieldState } = useController({ control: form.control, name: 'sports' });
  const [isTypingSport, setIsTypingSport] = useState(false);
  const offeredSports = [
    ...new Set([...BUILT_IN_SPORTS, ...listCourtSports(courts), ...field.value]),
  ];

  async function addOtherSport(): Promise<void> {
    if (!(await form.trigger('otherSport'))) return;
    field.onChange(addTypedSport(field.value, form.getValues('otherSport'), courts));
    form.setValue('otherSport', '');
    setIsTypingSport(false);
  }

  return (
    <>
      <Field label={t('editor.sports')} error={fieldState.error?.message} messagePosition="top">
        <Row wrap role="group" aria-label={t('editor.sports')}>
          {offeredSports.map((sport) => (
            <Chip
              key={sport}
              role="checkbox"
              label={getSportLabel(sport)}
              selected={field.value.includes(sport)}
              onPress={() => field.onChange(toggleValue(field.value, sport))}
            />
          ))}
          {!isTypingSport && (
            <Chip
              icon="add"
              label={t('editor.otherSport')}
              onPress={() => setIsTypingSport(true)}
            />
          )}
        </Row>
      </Field>
      {isTypingSport && (
        <FormTextField
          control={form.control}
          name="otherSport"
          label={t('editor.otherSportName')}
          placeholder={t('editor.otherSportPlaceholder')}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={addOtherSport}
          trailing={
            <Button
              variant="text"
              size="small"
              label={t('editor.addSport')}
              onPress={addOtherSport}
            />
          }
        />
      )}
    </>
  );
}
