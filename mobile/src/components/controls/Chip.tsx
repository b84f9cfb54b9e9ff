import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { toggleValue, type Option, type OptionValue } from './options';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_HEIGHT = 40;

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
  /** For a chip whose width is set by a grid: large text shrinks instead of being cut. */
  adjustsFontSizeToFit?: boolean;
  style?: TouchableProps['style'];
}

export function Chip({
  label,
  onPress,
  selected = false,
  disabled = false,
  icon,
  trailingIcon,
  role = 'button',
  'aria-label': ariaLabel = label,
  adjustsFontSizeToFit,
  style,
}: ChipProps): ReactElement {
  const enabledColor: ColorName = selected ? 'primaryDark' : 'text';
  const color = disabled ? 'textDisabled' : enabledColor;

  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      hitSlop={(TOUCH_TARGET - CHIP_HEIGHT) / 2}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        weight={selected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit={adjustsFontSizeToFit}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

interface ChipListProps {
  'aria-label': string;
  /** Keeps the chips on one line that scrolls sideways, instead of wrapping them. */
  scrollable?: boolean;
}

function ChipList({
  scrollable,
  ...viewProps
}: ChipListProps & { role: 'radiogroup' | 'group'; children: ReactNode }): ReactElement {
  if (!scrollable) return <View {...viewProps} style={[styles.list, styles.wrapped]} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View {...viewProps} style={[styles.list, styles.scrolled]} />
    </ScrollView>
  );
}

interface ChipGroupProps<Value extends OptionValue> extends ChipListProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...listProps
}: ChipGroupProps<Value>): ReactElement {
  return (
    <ChipList {...listProps} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          disabled={option.disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipList>
  );
}

interface MultiChipGroupProps<Value extends OptionValue> extends ChipListProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value extends OptionValue>({
  options,
  values,
  onChange,
  ...listProps
}: MultiChipGroupProps<Value>): ReactElement {
  return (
    <ChipList {...listProps} role="group">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="checkbox"
          label={option.label}
          icon={option.icon}
          disabled={option.disabled}
          selected={values.includes(option.value)}
          onPress={() => onChange(toggleValue(values, option.value))}
        />
      ))}
    </ChipList>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  disabled: { borderColor: colors.input, backgroundColor: colors.input },
  label: { fontSize: 14 },
  list: { flexDirection: 'row', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  // The negative margin lets the chips scroll to the edge of a padded screen.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrolled: { paddingHorizontal: spacing.lg },
});
