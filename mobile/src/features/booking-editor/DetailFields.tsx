import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField, ListGroup, ListRow, SwitchRow } from '@/components';
import { RepeatField } from '@/features/series';

import { MAX_NOTE_LENGTH } from './bookingForm';
import type { BookingForm } from './useBookingForm';
import { useConfirmedPreference } from './useConfirmedPreference';

interface DetailFieldsProps {
  editor: BookingForm;
  canRepeat: boolean;
}

/** Confirmation and repetition, which only a new booking has, and the note. */
export function DetailFields({ editor, canRepeat }: DetailFieldsProps): ReactElement {
  const { t } = useTranslation(['bookingEditor', 'common']);
  const { form, values, baseBooking } = editor;
  const [, setConfirmedPreference] = useConfirmedPreference();
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  const [hadNote] = useState(values.note !== '');
  const isNew = baseBooking === undefined;
  const showsNoteField = !isNew || hadNote || isNoteRequested;

  return (
    <>
      {isNew && (
        <ListGroup>
          {/* The occurrences of a series are always confirmed. */}
          {values.recurrence === null && (
            <SwitchRow
              title={t('confirmed')}
              value={values.isConfirmed}
              onChange={(isConfirmed) => {
                form.setValue('isConfirmed', isConfirmed, { shouldDirty: true });
                setConfirmedPreference(isConfirmed);
              }}
            />
          )}
          {canRepeat && (
            <RepeatField
              value={values.recurrence}
              startDate={values.slot.date}
              onChange={(recurrence) =>
                form.setValue('recurrence', recurrence, { shouldDirty: true })
              }
            />
          )}
          {!showsNoteField && (
            <ListRow
              title={t('note')}
              value={t('common:optional')}
              onPress={() => setIsNoteRequested(true)}
            />
          )}
        </ListGroup>
      )}
      {showsNoteField && (
        <FormTextField
          control={form.control}
          name="note"
          label={t('note')}
          placeholder={t('notePlaceholder')}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          autoFocus={isNoteRequested}
        />
      )}
    </>
  );
}
