import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/api/types';
import { Badge, Column, HeroCard, Row, Text } from '@/components';
import { useFacilityConfig } from '@/sync';
import { getSportLabel } from '@/utils/sports';
import { formatTime, formatWeekdayDate, toLocalDate } from '@/utils/time';

import { BookingStatusBadge } from './BookingStatusBadge';
import { useCourtName } from './useCourtName';

export function BookingHero({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('bookings');
  const { timezone } = useFacilityConfig().facility;
  const getCourtName = useCourtName();
  const details = [
    formatWeekdayDate(toLocalDate(booking.startsAt, timezone)),
    getCourtName(booking.courtId),
    getSportLabel(booking.sport),
  ];
  return (
    <HeroCard>
      <Column gap="sm">
        <Row wrap>
          <BookingStatusBadge status={booking.status} />
          {booking.lateCancel && (
            <Badge label={t('detail.lateCancel')} tone="warning" icon="warning" />
          )}
        </Row>
        <Column gap="xs">
          <Text variant="display" color="textInverse" tabular>
            {formatTime(booking.startsAt, timezone)} – {formatTime(booking.endsAt, timezone)}
          </Text>
          <Text color="textInverseMuted">{details.join(' · ')}</Text>
        </Column>
      </Column>
    </HeroCard>
  );
}
