import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { BookingLoader } from '@/features/bookings/BookingLoader';

import { BookingEditor } from './BookingEditor';
import { getSavedFormValues } from './bookingForm';

export function EditBookingScreen(): ReactElement {
  const { t } = useTranslation('bookingEditor');
  return (
    <BookingLoader title={t('editTitle')} navigation="close">
      {(booking) => <SavedBookingEditor latestBooking={booking} />}
    </BookingLoader>
  );
}

function SavedBookingEditor({ latestBooking }: { latestBooking: Booking }): ReactElement {
  const { t } = useTranslation('bookingEditor');
  // The form keeps the version that it opened on, so that the server can detect a stale edit.
  const [booking] = useState(latestBooking);
  return (
    <BookingEditor
      title={t('editTitle')}
      bookingId={booking.id}
      initialValues={getSavedFormValues(booking)}
      savedBooking={booking}
    />
  );
}
