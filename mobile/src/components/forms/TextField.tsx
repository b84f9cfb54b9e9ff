import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, spacing } from '@/constants/theme';

import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Field, inputBoxStyles, type FieldProps } from './Field';

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  /** Gray fill, for inputs on a white surface. */
  filled?: boolean;
}

function InputBox({
  icon,
  prefix,
  trailing,
  filled,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps & { isInvalid?: boolean }): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        inputBoxStyles.box,
        (filled === true || inputProps.editable === false) && inputBoxStyles.filled,
        isFocused && inputBoxStyles.focused,
        isInvalid && inputBoxStyles.invalid,
      ]}
    >
      {icon && <Icon name={icon} color="textSecondary" />}
      {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

export type TextFieldProps = FieldProps & InputBoxProps;

export function TextField({ label, error, hint, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Field label={label} error={error} hint={hint}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        isInvalid={Boolean(error)}
      />
    </Field>
  );
}

interface SearchFieldProps extends InputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the spoken label. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            aria-label={t('clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box around the input draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  trailing: { marginRight: -10 },
});
