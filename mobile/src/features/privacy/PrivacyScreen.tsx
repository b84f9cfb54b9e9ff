import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListGroup, ListRow, Screen, Section } from '@/components';
import { SupportContactRow } from '@/features/help/SupportContactRow';
import { useSession } from '@/session';

import { LegalDocumentLinks } from './LegalDocumentLinks';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const { isOwner } = useSession();

  return (
    <Screen title={t('title')}>
      <EmptyState
        compact
        illustration="shield"
        title={t('summary.title')}
        message={t('summary.message')}
      />
      <Section title={t('dataSection')}>
        <ListGroup>
          {isOwner && (
            <ListRow
              icon="download-outline"
              title={t('export')}
              subtitle={t('exportHint')}
              onPress={() => router.push('/export')}
            />
          )}
          <ListRow
            icon="person-outline"
            title={t('customerRequest')}
            subtitle={t('customerRequestHint')}
            onPress={() => router.push('/help/customer-data')}
          />
          <SupportContactRow title={t('contact')} />
        </ListGroup>
      </Section>
      <LegalDocumentLinks />
      <ListGroup>
        <ListRow
          icon="trash-outline"
          title={t('deletion.title')}
          destructive
          onPress={() => router.push('/settings/delete-account')}
        />
      </ListGroup>
    </Screen>
  );
}
