import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  Column,
  CourtThumbnail,
  EmptyState,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Section,
  Text,
  useDisclosure,
} from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { useFacilityConfig, useSyncNow } from '@/sync';
import { getSportLabel } from '@/utils/sports';

import { CourtOrderEditor } from './CourtOrderEditor';
import { useCourts } from './useCourts';

function openNewCourt(): void {
  router.push('/courts/new');
}

export function CourtsScreen(): ReactElement {
  const { t } = useTranslation('courts');
  const courts = useCourts();
  const { priceIntervals } = useFacilityConfig();
  const syncNow = useSyncNow();
  const orderEditor = useDisclosure();

  if (orderEditor.isOpen) return <CourtOrderEditor courts={courts} onClose={orderEditor.close} />;

  if (courts.length === 0) {
    return (
      <Screen title={t('title')} banner={<ConnectionBanner />} onRefresh={syncNow}>
        <EmptyState
          illustration="court"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), icon: 'add', onPress: openNewCourt }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      banner={<ConnectionBanner />}
      onRefresh={syncNow}
      actions={
        courts.length > 1 && (
          <Button variant="text" size="small" label={t('order.start')} onPress={orderEditor.open} />
        )
      }
      footer={<Button icon="add" label={t('add')} onPress={openNewCourt} />}
    >
      <Section title={t('count', { count: courts.length })}>
        <ListGroup>
          {courts.map((court) => (
            <ListRow
              key={court.id}
              leading={<CourtThumbnail isActive={court.active} />}
              title={court.name}
              strong
              subtitle={court.sports.map(getSportLabel).join(', ')}
              trailing={
                court.active ? (
                  <Badge label={t('active')} />
                ) : (
                  <Badge tone="neutral" label={t('inactive')} />
                )
              }
              onPress={() => router.push(`/courts/${court.id}`)}
            />
          ))}
        </ListGroup>
      </Section>
      {priceIntervals.length === 0 && courts.some((court) => court.active) && <NextStepCard />}
    </Screen>
  );
}

function NextStepCard(): ReactElement {
  const { t } = useTranslation('courts');
  return (
    <Card>
      <Column gap="xs">
        <Text variant="bodyStrong">{t('nextStep.title')}</Text>
        <Text variant="secondary">{t('nextStep.message')}</Text>
      </Column>
      <Row>
        <Column flex>
          <Button
            variant="tinted"
            size="small"
            label={t('nextStep.prices')}
            onPress={() => router.push('/prices')}
          />
        </Column>
        <Column flex>
          <Button
            variant="neutral"
            size="small"
            label={t('nextStep.calendar')}
            onPress={() => router.dismissTo('/')}
          />
        </Column>
      </Row>
    </Card>
  );
}
