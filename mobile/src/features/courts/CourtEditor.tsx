import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyFieldErrors } from '@/api';
import type { Court } from '@/api/types';
import {
  Button,
  FormTextField,
  ListGroup,
  Screen,
  SwitchRow,
  useDiscardGuard,
  useErrorToast,
  useGoBack,
  useToast,
} from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';

import { createCourtSchema, type CourtFields } from './courtForm';
import { SportsField } from './SportsField';
import { useCourts } from './useCourts';

/** Resolves to the success message, or to null when the user backed out of a confirmation. */
type CourtAction = () => Promise<string | null>;

interface CourtEditorProps {
  courtId: string;
  /** Absent for a new court. */
  court?: Court;
  onSave: (fields: CourtFields) => ReturnType<CourtAction>;
  onDelete?: CourtAction;
  isDeleting?: boolean;
}

export function CourtEditor({
  courtId,
  court,
  onSave,
  onDelete,
  isDeleting,
}: CourtEditorProps): ReactElement {
  const { t } = useTranslation('courts');
  const showToast = useToast();
  const showError = useErrorToast();
  const goBack = useGoBack();
  const otherCourts = useCourts().filter(({ id }) => id !== courtId);
  const form = useForm({
    resolver: valibotResolver(createCourtSchema(otherCourts)),
    // The default mode skips the sports rule, which spans two fields, after an error in the name.
    criteriaMode: 'all',
    defaultValues: {
      name: court?.name ?? '',
      sports: court?.sports ?? [],
      active: court?.active ?? true,
      otherSport: '',
    },
  });
  const active = useController({ control: form.control, name: 'active' }).field;
  const allowExit = useDiscardGuard(form.formState.isDirty);

  async function runAction(action: CourtAction): Promise<void> {
    try {
      const message = await action();
      if (message === null) return;
      showToast({ message });
      allowExit();
      goBack();
    } catch (error) {
      if (!applyFieldErrors(error, form.setError, ['name', 'sports'])) showError(error);
    }
  }

  return (
    <Screen
      title={t(court ? 'editor.editTitle' : 'add')}
      navigation="close"
      banner={<ConnectionBanner />}
      footer={
        <Button
          label={t('editor.save')}
          loading={form.formState.isSubmitting}
          onPress={form.handleSubmit((fields) => runAction(() => onSave(fields)))}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        hint={t('editor.nameHint')}
        autoCapitalize="words"
      />
      <SportsField form={form} />
      <ListGroup>
        <SwitchRow
          title={t('editor.active')}
          subtitle={t(active.value ? 'editor.activeHint' : 'editor.inactiveHint')}
          value={active.value}
          onChange={active.onChange}
        />
      </ListGroup>
      {onDelete && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('delete.action')}
          loading={isDeleting}
          onPress={() => runAction(onDelete)}
        />
      )}
    </Screen>
  );
}
