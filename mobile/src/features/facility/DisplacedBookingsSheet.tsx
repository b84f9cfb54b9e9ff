import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Button, ListGroup, ListRow, Sheet, Text } from '@/components';
import { useCourtName } from '@/features/bookings/useCourtName';
import { getCustomerName } from '@/features/customers/customerName';
import { useCustomersById, useFacilityConfig } from '@/sync';
import { formatWeekdayDateTime } from '@/utils/time';

const MAX_LISTED_BOOKINGS = 20;

interface DisplacedBookingsSheetProps {
  isOpen: boolean;
  bookings: readonly Booking[];
  onClose: () => void;
  onConfirm: () => void;
}

export function DisplacedBookingsSheet({
  isOpen,
  bookings,
  onClose,
  onConfirm,
}: DisplacedBookingsSheetProps): ReactElement {
  const { t } = useTranslation('facility');
  const { facility } = useFacilityConfig();
  const customersById = useCustomersById();
  const getCourtName = useCourtName();
  const unlistedCount = bookings.length - MAX_LISTED_BOOKINGS;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('outside.title', { count: bookings.length })}
      footer={<Button label={t('outside.confirm')} onPress={onConfirm} />}
    >
      <Text color="textSecondary">{t('outside.message')}</Text>
      <ListGroup>
        {bookings.slice(0, MAX_LISTED_BOOKINGS).map((booking) => (
          <ListRow
            key={booking.id}
            title={getCustomerName(customersById.get(booking.customerId))}
            subtitle={`${formatWeekdayDateTime(booking.startsAt, facility.timezone)} · ${getCourtName(booking.courtId)}`}
          />
        ))}
      </ListGroup>
      {unlistedCount > 0 && (
        <Text variant="secondary">{t('outside.remaining', { count: unlistedCount })}</Text>
      )}
    </Sheet>
  );
}
