import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, Screen, Text } from '@/components';
import { useOperator } from '@/features/help/useOperator';
import { formatDate } from '@/utils/time';

import { fillOperatorPlaceholders, LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalDocumentScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const operator = useOperator() ?? {
    name: t('unknownOperatorName'),
    contactEmail: t('unknownOperatorEmail'),
  };
  const legalDocument = LEGAL_DOCUMENTS.get(documentId);

  if (!legalDocument) {
    return (
      <Screen title={t('documentsSection')}>
        <EmptyState illustration="search" title={t('documentNotFound')} />
      </Screen>
    );
  }

  return (
    <Screen title={legalDocument.title}>
      <Text variant="secondary">
        {t('effectiveDate', { date: formatDate(legalDocument.effectiveDate) })}
      </Text>
      {legalDocument.sections.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <Text variant="bodyStrong" role="heading" color="primaryDark">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textNeutral" selectable>
              {fillOperatorPlaceholders(paragraph, operator)}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
