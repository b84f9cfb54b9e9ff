import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking, Customer } from '@/api/types';
import { SegmentedControl } from '@/components';
import { useCourtName } from '@/features/bookings/useCourtName';
import { useNow } from '@/services';
import { useFacilityConfig } from '@/sync';

import { buildBookingMessage, listMessageKinds, type MessageKind } from './bookingMessages';
import { MessageSheet } from './MessageSheet';

interface BookingMessageSheetProps {
  isOpen: boolean;
  onClose: () => void;
  booking: Booking;
  customer: Customer;
}

export function BookingMessageSheet({
  booking,
  customer,
  ...sheetProps
}: BookingMessageSheetProps): ReactElement | null {
  const { t } = useTranslation('messages');
  const { facility } = useFacilityConfig();
  const courtName = useCourtName()(booking.courtId);
  const now = useNow();
  const [selectedKind, setSelectedKind] = useState<MessageKind>();
  const kinds = listMessageKinds(booking, now);
  const kind = kinds.find((candidate) => candidate === selectedKind) ?? kinds[0];
  if (!kind) return null;

  const input = { booking, customerName: customer.name, courtName, facility, now };
  return (
    <MessageSheet
      {...sheetProps}
      phone={customer.phone}
      text={buildBookingMessage(kind, input)}
      isPaymentRequest={kind === 'amountDue'}
    >
      {kinds.length > 1 && (
        <SegmentedControl
          aria-label={t('kind')}
          options={kinds.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          value={kind}
          onChange={setSelectedKind}
        />
      )}
    </MessageSheet>
  );
}
