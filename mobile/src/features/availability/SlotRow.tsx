import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { colors, radii, spacing, TOUCH_TARGET } from '@/constants/theme';
import { formatTime, formatTimeRange } from '@/utils/time';

import { formatOfferPrice } from './availabilityText';
import type { AvailableSlot } from './findAvailability';

interface SlotRowProps {
  slot: AvailableSlot;
  timezone: string;
  onBook: (courtId: string) => void;
}

export function SlotRow({ slot, timezone, onBook }: SlotRowProps): ReactElement {
  const { t } = useTranslation('availability');
  const time = formatTimeRange(slot.start, slot.end, timezone);

  return (
    <View style={styles.row}>
      <View style={styles.time}>
        <Text variant="heading" tabular>
          {formatTime(slot.start, timezone)}
        </Text>
        <Text variant="caption" tabular>
          {t('until', { time: formatTime(slot.end, timezone) })}
        </Text>
      </View>
      <View style={styles.offers}>
        {slot.offers.map(({ courtId, courtName, priceCents }) => (
          <Touchable
            key={courtId}
            aria-label={t('bookSlot', {
              court: courtName,
              time,
              price: formatOfferPrice(priceCents),
            })}
            style={styles.offer}
            onPress={() => onBook(courtId)}
          >
            <View style={styles.offerText}>
              <Text variant="label" color="primaryDark" numberOfLines={1}>
                {courtName}
              </Text>
              <Text variant="caption" color="primaryDark" tabular>
                {formatOfferPrice(priceCents)}
              </Text>
            </View>
            <Icon name="add-circle" size={20} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, padding: spacing.md },
  time: { minHeight: TOUCH_TARGET, minWidth: 60, justifyContent: 'center' },
  offers: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  offerText: { flex: 1 },
  offer: {
    minHeight: TOUCH_TARGET,
    flexGrow: 1,
    flexBasis: 112,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
});
