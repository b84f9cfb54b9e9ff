import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, radii, shadows, spacing } from '@/constants/theme';

import { Text } from '../content/Text';
import type { Option, OptionValue } from './options';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends OptionValue> {
  'aria-label': string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends OptionValue>({
  'aria-label': ariaLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={ariaLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 2 * TRACK_PADDING, bottom: 2 * TRACK_PADDING }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'primaryDark' : 'textNeutral'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.input,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.input - TRACK_PADDING,
  },
  selected: { ...shadows.raised, backgroundColor: colors.card },
});
