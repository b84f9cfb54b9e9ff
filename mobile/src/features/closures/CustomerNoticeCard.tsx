import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiSchema } from '@/api/types';
import { Badge, Button, Card, Column, Row, Text } from '@/components';
import { useCourtName } from '@/features/bookings/useCourtName';
import { CustomerIdentity } from '@/features/customers/CustomerIdentity';
import { useMessaging } from '@/features/messages/useMessaging';
import { useCustomer, useFacilityConfig } from '@/sync';
import { formatMoney } from '@/utils/money';

import { buildNoticeMessage, type CustomerNotice, formatBookingSlot } from './closureNotices';
import { useMarkNotified } from './closureQueries';

interface CustomerNoticeCardProps {
  closure: ApiSchema<'CourtClosure'>;
  notice: CustomerNotice;
}

export function CustomerNoticeCard({ closure, notice }: CustomerNoticeCardProps): ReactElement {
  const { t } = useTranslation('closures');
  const { facility } = useFacilityConfig();
  const { customerId, refundedCents, keptCents } = notice;
  const customer = useCustomer(customerId);
  const getCourtName = useCourtName();
  const { openWhatsApp } = useMessaging();
  const markNotified = useMarkNotified();
  // The local state keeps the mark on this phone when saving it fails for lack of a connection.
  const isNotified = closure.notifiedCustomerIds.includes(customerId) || !markNotified.isIdle;

  function notifyCustomer({ name, phone }: { name: string; phone: string }): void {
    markNotified.mutate({ id: closure.id, customerId });
    void openWhatsApp(
      phone,
      buildNoticeMessage({
        facility,
        customerName: name,
        reason: closure.reason,
        notice,
        getCourtName,
      }),
    );
  }

  return (
    <Card>
      <CustomerIdentity customer={customer} />
      <Row>
        <Column gap="xs" flex>
          {notice.bookings.map((booking) => (
            <Text key={booking.id} variant="secondary" tabular>
              {formatBookingSlot(booking, getCourtName(booking.courtId), facility.timezone)}
            </Text>
          ))}
          {refundedCents > 0 && (
            <Badge
              tone="warning"
              label={t('deposit.refunded', { amount: formatMoney(refundedCents) })}
            />
          )}
          {keptCents > 0 && (
            <Badge tone="neutral" label={t('deposit.kept', { amount: formatMoney(keptCents) })} />
          )}
        </Column>
        {customer && (
          <Button
            size="small"
            variant={isNotified ? 'tinted' : 'primary'}
            icon={isNotified ? 'checkmark-done' : 'logo-whatsapp'}
            label={t(isNotified ? 'detail.notified' : 'detail.notify')}
            aria-label={t(isNotified ? 'detail.notifyAgain' : 'detail.notifyCustomer', {
              name: customer.name,
            })}
            onPress={() => notifyCustomer(customer)}
          />
        )}
      </Row>
    </Card>
  );
}
