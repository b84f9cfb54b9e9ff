import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createId, useApi } from '@/api';
import { useWrite } from '@/sync';

import { CourtEditor } from './CourtEditor';
import type { CourtFields } from './courtForm';

export function NewCourtScreen(): ReactElement {
  const { t } = useTranslation('courts');
  const api = useApi();
  const [courtId] = useState(createId);
  const creation = useWrite({
    mutationFn: (fields: CourtFields) => api.post('/courts', { body: { id: courtId, ...fields } }),
    getChanges: (court) => ({ courts: [court] }),
  });

  async function createCourt(fields: CourtFields): Promise<string> {
    await creation.mutateAsync(fields);
    return t('editor.saved');
  }

  return <CourtEditor courtId={courtId} onSave={createCourt} />;
}
