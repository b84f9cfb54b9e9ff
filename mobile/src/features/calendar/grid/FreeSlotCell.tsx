import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import { t } from '@/i18n';
import type { Interval } from '@/utils/interval';
import { formatTime, toIsoString } from '@/utils/time';

import { type CellProps, cellStyles } from './cell';
import { getFrame } from './gridLayout';

// A day has hundreds of these cells, so their constant text is translated once.
const HINT = t('calendar:freeSlotHint');
const LABEL_PREFIX = t('calendar:freeSlot');
const ACCESSIBILITY_ACTIONS = [{ name: 'block', label: t('blocks:blockAction') }];

/** A touch that becomes a scroll within this time does not highlight the slot. */
const PRESS_DELAY_MS = 80;

interface FreeSlotCellProps extends CellProps {
  slot: Interval;
  onBlock: (courtId: string, slot: Interval) => void;
}

export function FreeSlotCell({
  court,
  layout,
  timezone,
  slot,
  onBlock,
}: FreeSlotCellProps): ReactElement {
  const blockSlot = (): void => onBlock(court.id, slot);
  return (
    <Pressable
      role="button"
      aria-label={`${LABEL_PREFIX}, ${court.name}, ${formatTime(slot.start, timezone)}`}
      accessibilityHint={HINT}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={blockSlot}
      unstable_pressDelay={PRESS_DELAY_MS}
      onLongPress={blockSlot}
      onPress={() =>
        router.push({
          pathname: '/bookings/new',
          params: { courtId: court.id, startsAt: toIsoString(slot.start) },
        })
      }
      style={({ pressed }) => [cellStyles.cell, getFrame(layout, slot), pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.primaryTint },
});
