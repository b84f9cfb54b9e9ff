import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Avatar, Badge, Banner, ListGroup, ListRow, Section } from '@/components';
import { useCourtName } from '@/features/bookings/useCourtName';
import { getCustomerName } from '@/features/customers/customerName';
import { useCustomersById, useFacilityConfig } from '@/sync';
import { formatMoney } from '@/utils/money';
import { formatDayMonth, formatTimeRange } from '@/utils/time';

export function AffectedBookings({ bookings }: { bookings: readonly Booking[] }): ReactElement {
  const { t } = useTranslation('closures');
  const { timezone } = useFacilityConfig().facility;
  const customersById = useCustomersById();
  const getCourtName = useCourtName();

  return (
    <Section title={t('form.affected', { count: bookings.length })}>
      {bookings.length === 0 ? (
        <Banner tone="success" message={t('form.noneAffected')} />
      ) : (
        <ListGroup>
          {bookings.map((booking) => {
            const name = getCustomerName(customersById.get(booking.customerId));
            return (
              <ListRow
                key={booking.id}
                leading={<Avatar name={name} size={36} />}
                title={name}
                subtitle={[
                  formatDayMonth(booking.businessDate),
                  formatTimeRange(booking.startsAt, booking.endsAt, timezone),
                  getCourtName(booking.courtId),
                ].join(' · ')}
                trailing={
                  booking.paidCents > 0 && (
                    <Badge tone="warning" label={formatMoney(booking.paidCents)} />
                  )
                }
              />
            );
          })}
        </ListGroup>
      )}
    </Section>
  );
}
