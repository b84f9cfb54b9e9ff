import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getErrorCodeMessage } from '@/api';
import { Banner, Chip } from '@/components';
import { spacing, tones } from '@/constants/theme';
import { useCourtName } from '@/features/bookings/useCourtName';
import { getCustomerName } from '@/features/customers/customerName';
import { useCustomersById } from '@/sync';
import { formatMoney } from '@/utils/money';
import { formatTime } from '@/utils/time';

import { findNearestStarts } from './slotRules';
import { describeChanges } from './staleEdit';
import type { BookingForm } from './useBookingForm';

interface NoticeProps {
  editor: BookingForm;
}

/** Says why the slot cannot be booked, and offers the nearest free ones. */
export function SlotProblemNotice({
  editor,
  onChooseTime,
}: NoticeProps & { onChooseTime: () => void }): ReactElement | null {
  const { t } = useTranslation('bookingEditor');
  const { context, refusal } = editor;
  const problem = editor.slotProblem ?? (refusal?.code === 'slot_conflict' ? refusal.code : null);
  if (!problem) return null;
  const alternatives =
    context.dayStatus === 'ready' ? findNearestStarts(context, editor.values.slot) : [];

  return (
    <View style={styles.problem}>
      <Banner variant="bar" tone="danger" message={getErrorCodeMessage(problem)} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View role="group" aria-label={t('slot.nearest')} style={styles.alternatives}>
          {alternatives.map(({ court, start }) => (
            <Chip
              key={`${court.id}:${start}`}
              label={t('slot.nearestOption', {
                time: formatTime(start, context.facility.timezone),
                court: court.name,
              })}
              onPress={() => editor.changeSlot({ courtId: court.id, start })}
            />
          ))}
          <Chip icon="calendar-outline" label={t('slot.otherTime')} onPress={onChooseTime} />
        </View>
      </ScrollView>
    </View>
  );
}

export function PriceChangeNotice({ editor }: NoticeProps): ReactElement | null {
  const { t } = useTranslation('bookingEditor');
  const { refusal } = editor;
  if (refusal?.code !== 'price_changed') return null;
  return (
    <Banner
      variant="bar"
      title={t('price.changedTitle')}
      message={t('price.changedMessage', { price: formatMoney(refusal.priceCents ?? 0) })}
    />
  );
}

/** Lists what someone else changed while the form was open. */
export function StaleEditNotice({ editor }: NoticeProps): ReactElement | null {
  const { t } = useTranslation('bookingEditor');
  const customersById = useCustomersById();
  const getCourtName = useCourtName();
  const { staleBooking, baseBooking } = editor;
  if (!staleBooking || !baseBooking) return null;

  const changes = describeChanges(staleBooking, baseBooking, {
    timezone: editor.context.facility.timezone,
    getCourtName,
    getCustomerName: (customerId) => getCustomerName(customersById.get(customerId)),
  });
  return (
    <Banner
      variant="bar"
      title={t('stale.title')}
      action={{ label: t('stale.dismiss'), onPress: editor.dismissStaleBooking }}
      message={['', ...changes.map((change) => `• ${change}`), t('stale.message')].join('\n')}
    />
  );
}

const styles = StyleSheet.create({
  problem: { backgroundColor: tones.danger.fill },
  alternatives: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
