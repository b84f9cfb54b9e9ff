import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createId, useApi, useCreateResource } from '@/api';
import { useWrite } from '@/sync';

import { CourtEditor } from './CourtEditor';
import type { CourtFields } from './courtForm';

export function NewCourtScreen(): ReactElement {
  const { t } = useTranslation('courts');
  const api = useApi();
  const [courtId] = useState(createId);
  const createResource = useCreateResource();
  const creation = useWrite({
    mutationFn: (fields: CourtFields) =>
      createResource({
        id: courtId,
        create: () => api.post('/courts', { body: { id: courtId, ...fields } }),
        reconcile: () => api.patch('/courts/{id}', { path: { id: courtId }, body: fields }),
      }),
    getChanges: (court) => ({ courts: [court] }),
  });

  async function createCourt(fields: CourtFields): Promise<string> {
    await creation.mutateAsync(fields);
    return t('editor.saved');
  }

  return <CourtEditor courtId={courtId} onSave={createCourt} />;
}
