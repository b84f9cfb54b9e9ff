import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Avatar, Banner, ListGroup, ListRow, Section } from '@/components';
import { useCourtName } from '@/features/bookings/useCourtName';
import { getCustomerName } from '@/features/customers/customerName';
import { useCustomersById, useFacilityConfig } from '@/sync';
import { formatMoney } from '@/utils/money';

import { formatBookingSlot } from './closureNotices';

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
            const slot = formatBookingSlot(booking, getCourtName(booking.courtId), timezone);
            return (
              <ListRow
                key={booking.id}
                leading={<Avatar name={name} size={36} />}
                title={name}
                subtitle={
                  booking.paidCents > 0
                    ? `${slot}\n${t('deposit.paid', { amount: formatMoney(booking.paidCents) })}`
                    : slot
                }
              />
            );
          })}
        </ListGroup>
      )}
    </Section>
  );
}
