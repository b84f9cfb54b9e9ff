import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '@/components';

import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalDocumentLinks(): ReactElement {
  const { t } = useTranslation('privacy');
  return (
    <Section title={t('documentsSection')}>
      <ListGroup>
        {[...LEGAL_DOCUMENTS].map(([documentId, { title }]) => (
          <ListRow
            key={documentId}
            icon="document-text-outline"
            title={title}
            onPress={() => router.push(`/legal/${documentId}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
