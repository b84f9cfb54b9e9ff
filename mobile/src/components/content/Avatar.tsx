import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { Text } from './Text';

/** Returns the first letters of the first and last words of `name` that contain a letter. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[A-Za-zÀ-ÖØ-öø-ÿ]/) ?? []);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase() || '#';
}

export function Avatar({ name, size = 42 }: { name: string; size?: number }): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size }]} aria-hidden>
      <Text
        variant={size >= 56 ? 'title' : 'bodyStrong'}
        weight="bold"
        color="primaryDark"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
});
