import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/components';
import { spacing, statusTones, tones } from '@/constants/theme';
import { getStatusLabel, STATUS_ICONS } from '@/features/bookings/bookingStatus';
import { getCustomerName } from '@/features/customers/customerName';
import { t } from '@/i18n';
import { useCustomer } from '@/sync';
import { getSportLabel } from '@/utils/sports';
import { countMinutesBetween, formatDuration, formatTime, formatTimeRange } from '@/utils/time';

import { type CellProps, cellStyles, countCellLines, getCellFrame, getCellTextWidth } from './cell';
import { CellText } from './CellText';
import { type GridBooking, MARKER_ICONS } from './gridBooking';
import { shortenWords } from './shortenWords';

const MAX_NAME_LINES = 3;
/** The text width that fits "18:00 · 1h30". */
const MIN_WIDTH_FOR_DURATION = 70;
const MIN_WIDTH_FOR_SPORT = 156;

export function BookingCell({
  court,
  layout,
  timezone,
  booking,
}: CellProps & { booking: GridBooking }): ReactElement {
  const name = getCustomerName(useCustomer(booking.customerId));
  const { start, end, markers, status } = booking;
  const isRejected = markers.includes('rejected');
  const tone = isRejected ? 'danger' : statusTones[status];
  const frame = getCellFrame(layout, booking);
  // One line is for the icons, and one for the time when the name keeps at least one.
  const textLineCount = countCellLines(layout, frame) - 1;
  const textWidth = isRejected ? 0 : getCellTextWidth(layout);
  const isWide = textWidth >= MIN_WIDTH_FOR_SPORT;
  const details = [
    formatTime(start, timezone),
    textWidth >= MIN_WIDTH_FOR_DURATION && formatDuration(countMinutesBetween(start, end)),
    isWide && getSportLabel(booking.sport),
  ];
  const label = [
    name,
    court.name,
    formatTimeRange(start, end, timezone),
    ...(isRejected ? [] : [getStatusLabel(status)]),
    ...markers.map((marker) => t(`calendar:${marker}`)),
  ];

  return (
    <Touchable
      aria-label={label.join(', ')}
      onPress={() => router.push(booking.href)}
      style={[
        cellStyles.cell,
        styles.booking,
        isWide && styles.wide,
        isRejected && styles.rejected,
        frame,
        { backgroundColor: tones[tone].fill, borderColor: tones[tone].text },
      ]}
    >
      <CellText
        isTitle
        tone={tone}
        numberOfLines={isRejected ? 1 : Math.min(Math.max(textLineCount - 1, 1), MAX_NAME_LINES)}
      >
        {isRejected ? name : shortenWords(name, textWidth)}
      </CellText>
      {textLineCount > 1 && <CellText tone={tone}>{details.filter(Boolean).join(' · ')}</CellText>}
      <View style={styles.icons}>
        {markers.map((marker) => (
          <Icon key={marker} name={MARKER_ICONS[marker]} size={13} tone={tone} />
        ))}
        {!isRejected && <Icon name={STATUS_ICONS[status]} size={13} tone={tone} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  booking: { borderLeftWidth: 3, paddingRight: spacing.xxs },
  wide: { paddingLeft: spacing.sm },
  // A rejected booking holds no slot, so whatever took its place stays visible beside it.
  rejected: { left: '40%', zIndex: 1, borderWidth: 1, borderLeftWidth: 1, borderStyle: 'dashed' },
  icons: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    gap: spacing.xxs,
  },
});
