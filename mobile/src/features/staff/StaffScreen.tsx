import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import type { ApiSchema } from '@/api/types';
import { Button, EmptyState, ListGroup, Screen, Section } from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/features/connection/QueryPlaceholder';
import { useServerQuery } from '@/sync';

import { StaffMemberRow } from './StaffMemberRow';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation('staff');
  const api = useApi();
  const {
    data: members,
    error,
    refetch,
  } = useServerQuery({
    queryKey: ['staff'],
    queryFn: ({ signal }) => api.get('/staff', { signal }),
  });

  function renderContent(): ReactElement {
    if (!members) return <QueryPlaceholder query={{ error, refetch }} />;
    return (
      <>
        <StaffSection
          title={t('members')}
          members={members.filter(({ status }) => status === 'active')}
        />
        <StaffSection
          title={t('invitations')}
          members={members.filter(({ status }) => status === 'invited')}
        />
        {members.every(({ role }) => role === 'owner') && (
          <EmptyState
            compact
            illustration="team"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t('title')}
      banner={<ConnectionBanner />}
      onRefresh={refetch}
      footer={
        <Button
          icon="person-add-outline"
          label={t('invite.title')}
          onPress={() => router.push('/staff/invite')}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

function StaffSection({
  title,
  members,
}: {
  title: string;
  members: ApiSchema<'StaffMember'>[];
}): ReactElement | null {
  if (members.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {members.map((member) => (
          <StaffMemberRow key={member.id} member={member} />
        ))}
      </ListGroup>
    </Section>
  );
}
