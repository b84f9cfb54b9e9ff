import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { formatDate } from '@/utils/time';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import type { Option, OptionValue } from '../controls/options';
import { Touchable } from '../controls/Touchable';
import { DateSheet, type DateSheetProps } from '../sheets/DateSheet';
import { OptionSheet } from '../sheets/OptionSheet';
import { TimeSheet, type TimeSheetProps } from '../sheets/TimeSheet';
import { useDisclosure } from '../sheets/useDisclosure';
import { Field, inputBoxStyles, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface SelectFieldProps extends PickerFieldProps {
  /** The current choice as display text. */
  value: string | null | undefined;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
function SelectField({
  value,
  placeholder,
  icon,
  disabled,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = value ?? placeholder ?? t('select');

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[
          inputBoxStyles.box,
          disabled && inputBoxStyles.filled,
          Boolean(fieldProps.error) && inputBoxStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} />}
        <Text color={value ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.value}>
          {text}
        </Text>
        <Icon
          name={disabled ? 'lock-closed-outline' : 'chevron-down'}
          size={18}
          color="textSecondary"
        />
      </Touchable>
    </Field>
  );
}

interface OptionFieldProps<Value extends OptionValue> extends PickerFieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function OptionField<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>): ReactElement {
  const { isOpen, open, close } = useDisclosure();
  return (
    <>
      <SelectField
        {...fieldProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={open}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={close}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

type DateFieldProps = PickerFieldProps &
  Pick<DateSheetProps, 'value' | 'today' | 'minDate' | 'maxDate'> & {
    onChange: (date: string) => void;
  };

export function DateField({
  value,
  today,
  minDate,
  maxDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { isOpen, open, close } = useDisclosure();
  return (
    <>
      <SelectField {...fieldProps} value={value ? formatDate(value) : null} onPress={open} />
      <DateSheet
        isOpen={isOpen}
        onClose={close}
        title={fieldProps.label}
        value={value}
        today={today}
        minDate={minDate}
        maxDate={maxDate}
        onSelect={onChange}
      />
    </>
  );
}

type TimeFieldProps = PickerFieldProps &
  Pick<TimeSheetProps, 'value' | 'options' | 'disabledOptions'> & {
    onChange: (time: string) => void;
  };

export function TimeField({
  value,
  options,
  disabledOptions,
  onChange,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const { isOpen, open, close } = useDisclosure();
  return (
    <>
      <SelectField {...fieldProps} value={value} onPress={open} />
      <TimeSheet
        isOpen={isOpen}
        onClose={close}
        title={fieldProps.label}
        value={value}
        options={options}
        disabledOptions={disabledOptions}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm, fontSize: 16 },
});
