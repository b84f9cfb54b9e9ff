import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, useApi } from '@/api';
import type { Court } from '@/api/types';
import { EmptyState, Screen, useConfirm, useToast } from '@/components';
import { useWrite } from '@/sync';
import { pickChangedFields } from '@/utils/changedFields';

import { CourtEditor } from './CourtEditor';
import type { CourtFields } from './courtForm';
import { useCourts } from './useCourts';

export function EditCourtScreen(): ReactElement {
  const { t } = useTranslation('courts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const courts = useCourts();
  // The court as it was on opening: the editor stays mounted while its own deletion syncs.
  const [court] = useState(() => courts.find((candidate) => candidate.id === id));

  if (court) return <ExistingCourtEditor court={court} />;
  return (
    <Screen title={t('editor.editTitle')} navigation="close">
      <EmptyState
        illustration="search"
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    </Screen>
  );
}

function ExistingCourtEditor({ court }: { court: Court }): ReactElement {
  const { t } = useTranslation('courts');
  const api = useApi();
  const confirm = useConfirm();
  const showToast = useToast();
  const path = { id: court.id };
  const update = useWrite({
    mutationFn: (body: Partial<CourtFields>) => api.patch('/courts/{id}', { path, body }),
    getChanges: (updatedCourt) => ({ courts: [updatedCourt] }),
  });
  const deletion = useWrite({ mutationFn: () => api.delete('/courts/{id}', { path }) });

  function confirmDeactivation(title: string, ...reasons: string[]): Promise<boolean> {
    return confirm({
      title,
      message: [...reasons, t('deactivate.message')].join('\n\n'),
      confirmLabel: t('deactivate.confirm'),
      destructive: true,
    });
  }

  async function updateCourt(fields: CourtFields): Promise<string | null> {
    const changes = pickChangedFields<CourtFields>(court, fields);
    if (
      changes.active === false &&
      !(await confirmDeactivation(t('deactivate.title', { name: court.name })))
    )
      return null;
    await update.mutateAsync(changes);
    return t('editor.saved');
  }

  async function offerDeactivation(): Promise<string | null> {
    if (!court.active) {
      showToast({ tone: 'error', message: t('delete.refusedInactive') });
      return null;
    }
    if (!(await confirmDeactivation(t('delete.refusedTitle'), t('delete.refusedMessage'))))
      return null;
    await update.mutateAsync({ active: false });
    return t('deactivate.done');
  }

  async function deleteCourt(): Promise<string | null> {
    const isConfirmed = await confirm({
      title: t('delete.title', { name: court.name }),
      message: t('delete.message'),
      confirmLabel: t('delete.action'),
      destructive: true,
    });
    if (!isConfirmed) return null;
    try {
      await deletion.mutateAsync();
      return t('delete.done');
    } catch (error) {
      if (hasErrorCode(error, 'court_has_future_bookings')) return offerDeactivation();
      throw error;
    }
  }

  return (
    <CourtEditor
      courtId={court.id}
      court={court}
      onSave={updateCourt}
      onDelete={deleteCourt}
      isDeleting={deletion.isPending}
    />
  );
}
