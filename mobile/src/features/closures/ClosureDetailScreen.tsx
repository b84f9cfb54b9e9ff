import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiSchema } from '@/api/types';
import {
  Banner,
  Button,
  Column,
  HeroCard,
  ListSkeleton,
  Row,
  Screen,
  Section,
  Skeleton,
  Text,
  useConfirm,
  useErrorToast,
  useToast,
} from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/features/connection/QueryPlaceholder';
import { useNow } from '@/services';
import { useFacilityConfig } from '@/sync';
import { toInterval } from '@/utils/interval';

import { groupNotices } from './closureNotices';
import { formatClosurePeriod, getClosureStatus, isClosureCurrent } from './closurePeriod';
import { useClosureDetail, useLiftClosure } from './closureQueries';
import { ClosureStatusBadge } from './ClosureStatusBadge';
import { formatCourtNames } from './courtNames';
import { CustomerNoticeCard } from './CustomerNoticeCard';

export function ClosureDetailScreen(): ReactElement {
  const { t } = useTranslation('closures');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, dataUpdatedAt, error, refetch } = useClosureDetail(id);
  const now = useNow();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const liftClosure = useLiftClosure();

  async function confirmLift(): Promise<void> {
    if (
      !(await confirm({
        title: t('detail.liftTitle'),
        message: t('detail.liftMessage'),
        confirmLabel: t('detail.liftConfirm'),
      }))
    )
      return;
    liftClosure.mutate(id, {
      onSuccess: () => showToast({ message: t('detail.lifted') }),
      onError: showError,
    });
  }

  function renderContent(): ReactElement {
    if (data) return <ClosureContent {...data} />;
    return (
      <QueryPlaceholder query={{ error, refetch }}>
        <Skeleton height={140} />
        <ListSkeleton rowCount={3} />
      </QueryPlaceholder>
    );
  }

  return (
    <Screen
      title={t('detail.title')}
      banner={<ConnectionBanner loadedAt={dataUpdatedAt} />}
      onRefresh={refetch}
      footer={
        data && isClosureCurrent(data.closure, now) ? (
          <Button
            variant="tinted"
            icon="sunny-outline"
            label={t('detail.lift')}
            loading={liftClosure.isPending}
            onPress={() => void confirmLift()}
          />
        ) : undefined
      }
    >
      {renderContent()}
    </Screen>
  );
}

function ClosureContent({ closure, bookings }: ApiSchema<'ClosureDetail'>): ReactElement {
  const { t } = useTranslation('closures');
  const { facility, courts } = useFacilityConfig();
  const now = useNow();
  const notices = groupNotices(bookings);
  const notifiedCount = notices.filter((notice) =>
    closure.notifiedCustomerIds.includes(notice.customerId),
  ).length;

  return (
    <>
      <HeroCard>
        <Row>
          <ClosureStatusBadge status={getClosureStatus(closure, now)} />
        </Row>
        <Column gap="xs">
          <Text variant="title" color="textInverse">
            {closure.reason}
          </Text>
          <Text variant="bodyStrong" color="textInverse" tabular>
            {formatClosurePeriod(toInterval(closure), facility.timezone)}
          </Text>
          <Text variant="secondary" color="textInverseMuted">
            {`${formatCourtNames(courts, closure.courtIds)} · ${t('cancelledCount', { count: bookings.length })}`}
          </Text>
        </Column>
      </HeroCard>
      {notices.length === 0 ? (
        <Banner tone="success" message={t('detail.noCustomers')} />
      ) : (
        <Section title={t('detail.customers', { notifiedCount, totalCount: notices.length })}>
          {notices.map((notice) => (
            <CustomerNoticeCard key={notice.customerId} closure={closure} notice={notice} />
          ))}
        </Section>
      )}
    </>
  );
}
