import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiSchema } from '@/api/types';
import { Button, Card, Column, EmptyState, Icon, Row, Screen, Section, Text } from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/features/connection/QueryPlaceholder';
import { useNow } from '@/services';
import { useFacilityConfig } from '@/sync';
import { toInterval } from '@/utils/interval';

import { formatClosurePeriod, getClosureStatus, isClosureCurrent } from './closurePeriod';
import { useClosures } from './closureQueries';
import { ClosureStatusBadge } from './ClosureStatusBadge';
import { formatCourtNames } from './courtNames';

type CourtClosure = ApiSchema<'CourtClosure'>;

export function ClosureListScreen(): ReactElement {
  const { t } = useTranslation('closures');
  const now = useNow();
  const { data: closures, dataUpdatedAt, error, refetch } = useClosures();
  const isCurrent = (closure: CourtClosure): boolean => isClosureCurrent(closure, now);

  function renderContent(): ReactElement {
    if (!closures) return <QueryPlaceholder query={{ error, refetch }} />;
    if (closures.length === 0)
      return (
        <EmptyState
          illustration="rain"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      );
    return (
      <>
        <ClosureSection title={t('list.current')} closures={closures.filter(isCurrent).reverse()} />
        <ClosureSection
          title={t('list.past')}
          closures={closures.filter((closure) => !isCurrent(closure))}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('title')}
      banner={<ConnectionBanner loadedAt={dataUpdatedAt} />}
      onRefresh={refetch}
      footer={
        <Button
          icon="rainy-outline"
          label={t('add')}
          onPress={() => router.push('/closures/new')}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

function ClosureSection({
  title,
  closures,
}: {
  title: string;
  closures: readonly CourtClosure[];
}): ReactElement | null {
  const { t } = useTranslation('closures');
  const { facility, courts } = useFacilityConfig();
  const now = useNow();
  if (closures.length === 0) return null;

  return (
    <Section title={title}>
      {closures.map((closure) => (
        <Card key={closure.id} onPress={() => router.push(`/closures/${closure.id}`)}>
          <Row>
            <Column gap="xs" flex>
              <Row wrap>
                <Text variant="bodyStrong">{closure.reason}</Text>
                <ClosureStatusBadge status={getClosureStatus(closure, now)} />
              </Row>
              <Text tabular>{formatClosurePeriod(toInterval(closure), facility.timezone)}</Text>
              <Text variant="secondary">
                {`${formatCourtNames(courts, closure.courtIds)} · ${t('cancelledCount', { count: closure.cancelledBookingIds.length })}`}
              </Text>
            </Column>
            <Icon name="chevron-forward" size={18} color="textDisabled" />
          </Row>
        </Card>
      ))}
    </Section>
  );
}
