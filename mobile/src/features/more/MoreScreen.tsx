import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard, ListGroup, ListRow, Screen, Section, Text } from '@/components';
import { useSignOut } from '@/features/auth/useSignOut';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { useActiveSeriesCount } from '@/features/series';
import { useServices } from '@/services';
import { useSession } from '@/session';
import { useFacilityConfig } from '@/sync';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['more', 'auth']);
  const { isOwner } = useSession();
  const { facility } = useFacilityConfig();
  const { appVersion } = useServices();
  const seriesCount = useActiveSeriesCount();
  const signOut = useSignOut();

  return (
    <Screen
      title={t('title')}
      navigation="none"
      actions={<NotificationBell />}
      banner={<ConnectionBanner />}
    >
      <HeroCard>
        <Text variant="title" color="textInverse">
          {facility.name}
        </Text>
        <Text color="textInverseMuted">
          {t(isOwner ? 'subtitle.owner' : 'subtitle.manager', { city: facility.city })}
        </Text>
      </HeroCard>

      {isOwner && <FacilitySection />}

      <Section title={t('routineSection')}>
        <ListGroup>
          <ListRow
            icon="repeat-outline"
            title={t('series')}
            value={seriesCount ? String(seriesCount) : undefined}
            onPress={() => router.push('/series')}
          />
          <ListRow
            icon="search-outline"
            title={t('availability')}
            onPress={() => router.push('/availability')}
          />
          <ListRow
            icon="rainy-outline"
            title={t('closures')}
            onPress={() => router.push('/closures')}
          />
        </ListGroup>
      </Section>

      <Section title={t('accountSection')}>
        <ListGroup>
          <ListRow
            icon="person-outline"
            title={t('profile')}
            onPress={() => router.push('/settings/profile')}
          />
          <ListRow
            icon="notifications-outline"
            title={t('notifications')}
            onPress={() => router.push('/settings/notifications')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('privacy')}
            onPress={() => router.push('/settings/privacy')}
          />
          <ListRow
            icon="help-circle-outline"
            title={t('help')}
            onPress={() => router.push('/help')}
          />
        </ListGroup>
      </Section>

      <ListGroup>
        <ListRow
          icon="log-out-outline"
          title={t('auth:signOut.action')}
          destructive
          chevron={false}
          onPress={signOut}
        />
      </ListGroup>
      <Text variant="caption" align="center">
        {t('version', { version: appVersion })}
      </Text>
    </Screen>
  );
}

function FacilitySection(): ReactElement {
  const { t } = useTranslation('more');
  const { courts, members } = useFacilityConfig();
  const activeCourtCount = courts.filter((court) => court.active).length;
  const activeMemberCount = members.filter((member) => member.active).length;

  return (
    <Section title={t('facilitySection')}>
      <ListGroup>
        <ListRow
          icon="apps-outline"
          title={t('courts')}
          value={t('activeCourts', { count: activeCourtCount })}
          onPress={() => router.push('/courts')}
        />
        <ListRow
          icon="pricetag-outline"
          title={t('prices')}
          onPress={() => router.push('/prices')}
        />
        <ListRow
          icon="time-outline"
          title={t('facility')}
          onPress={() => router.push('/settings/facility')}
        />
        <ListRow
          icon="people-outline"
          title={t('staff')}
          value={String(activeMemberCount)}
          onPress={() => router.push('/staff')}
        />
      </ListGroup>
    </Section>
  );
}
