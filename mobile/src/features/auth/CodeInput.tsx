import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { inputBoxStyles, Row, Text } from '@/components';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';

import { CODE_LENGTH, extractCode } from './signInCode';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box per digit, under a single transparent input that receives typing, paste and autofill. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputBoxStyles.box,
              styles.digit,
              index === value.length && inputBoxStyles.focused,
              isInvalid && inputBoxStyles.invalid,
            ]}
          >
            <Text variant="title" tabular maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('code.label')}
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  digit: { flex: 1, height: 58, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
