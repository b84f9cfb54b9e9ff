import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Court } from '@/api/types';
import {
  Banner,
  ChipGroup,
  ListGroup,
  ListRow,
  type Option,
  OptionSheet,
  Section,
  useDisclosure,
} from '@/components';
import { isActiveBooking } from '@/features/bookings/bookingRules';
import { useCourtName } from '@/features/bookings/useCourtName';
import { listActiveCourts } from '@/features/calendar/activeCourts';
import { listDurations } from '@/utils/slots';
import { getSportLabel, toSportOption } from '@/utils/sports';
import { formatDuration, formatWeekdayDateTime } from '@/utils/time';

import { getSlotInterval } from './bookingForm';
import { canFitDuration, isCourtFree } from './slotRules';
import type { BookingForm } from './useBookingForm';

interface SlotFieldsProps {
  editor: BookingForm;
  onChooseTime: () => void;
}

/** When, where, which sport and for how long. */
export function SlotFields({ editor, onChooseTime }: SlotFieldsProps): ReactElement {
  const { t } = useTranslation('bookingEditor');
  const courtSheet = useDisclosure();
  const { context, baseBooking, changeSlot } = editor;
  const { slot } = editor.values;
  const courtName = useCourtName()(slot.courtId);
  const interval = getSlotInterval(slot);
  const isLocked = baseBooking !== undefined && !isActiveBooking(baseBooking);
  const isUnverified = context.dayStatus === 'offline' || context.dayStatus === 'error';
  const timeText = interval
    ? formatWeekdayDateTime(interval.start, context.facility.timezone)
    : t('slot.chooseTime');

  // A saved booking may have a sport or duration that is no longer offered.
  const courtSports = context.courts.find(({ id }) => id === slot.courtId)?.sports ?? [];
  const sports = [...new Set([...courtSports, slot.sport])];
  const durations = [
    ...new Set([...listDurations(context.facility.slotMinutes), slot.durationMinutes]),
  ].sort((first, second) => first - second);

  function toCourtOption(court: Court): Option<string> {
    const isOccupied = interval !== null && !isCourtFree(context, court.id, interval);
    const sportsText = court.sports.map(getSportLabel).join(', ');
    const isKnownFree = interval !== null && context.dayStatus === 'ready';
    const freeText = isKnownFree ? `${t('slot.courtFree')} · ${sportsText}` : sportsText;
    return {
      value: court.id,
      label: court.name,
      description: isOccupied ? t('slot.courtOccupied') : freeText,
      disabled: isOccupied,
    };
  }

  return (
    <>
      <ListGroup>
        <ListRow
          strong
          icon="calendar-outline"
          title={timeText}
          aria-label={t('slot.label', { value: timeText })}
          onPress={isLocked ? undefined : onChooseTime}
        />
        <ListRow
          strong
          icon="apps-outline"
          title={courtName}
          aria-label={t('slot.courtLabel', { value: courtName })}
          onPress={isLocked ? undefined : courtSheet.open}
        />
      </ListGroup>
      {isUnverified && <Banner icon="cloud-offline-outline" message={t('slot.unverified')} />}
      {isLocked ? (
        <Banner tone="neutral" icon="lock-closed-outline" message={t('slot.locked')} />
      ) : (
        <>
          <Section title={t('slot.sport')}>
            <ChipGroup
              aria-label={t('slot.sport')}
              options={sports.map(toSportOption)}
              value={slot.sport}
              onChange={(sport) => changeSlot({ sport })}
            />
          </Section>
          <Section title={t('slot.duration')}>
            <ChipGroup
              scrollable
              aria-label={t('slot.duration')}
              options={durations.map((minutes) => ({
                value: minutes,
                label: formatDuration(minutes),
                disabled:
                  minutes !== slot.durationMinutes && !canFitDuration(context, slot, minutes),
              }))}
              value={slot.durationMinutes}
              onChange={(durationMinutes) => changeSlot({ durationMinutes })}
            />
          </Section>
        </>
      )}
      <OptionSheet
        isOpen={courtSheet.isOpen}
        onClose={courtSheet.close}
        title={t('slot.court')}
        options={listActiveCourts(context.courts).map(toCourtOption)}
        value={slot.courtId}
        onSelect={(courtId) => changeSlot({ courtId })}
      />
    </>
  );
}
