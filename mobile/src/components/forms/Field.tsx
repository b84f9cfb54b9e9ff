import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Text } from '../content/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Column } from '../layout/Flex';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no `error`. */
  hint?: string;
}

interface FieldLayoutProps extends FieldProps {
  children: ReactNode;
  /** `top` keeps the error in view when the control is taller than a small screen. */
  messagePosition?: 'top' | 'bottom';
}

export function Field({
  label,
  error,
  hint,
  children,
  messagePosition = 'bottom',
}: FieldLayoutProps): ReactElement {
  useAnnouncement(error);
  const message = error ? (
    <Text variant="secondary" color="danger" weight="medium" role="alert">
      {error}
    </Text>
  ) : (
    hint !== undefined && <Text variant="secondary">{hint}</Text>
  );

  return (
    <Column gap="sm" style={styles.field}>
      <Text variant="overline">{label}</Text>
      {messagePosition === 'top' && message}
      {children}
      {messagePosition === 'bottom' && message}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.xs },
});

/** The box shared by text inputs and by fields that open a sheet. */
export const inputBoxStyles = StyleSheet.create({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.input, backgroundColor: colors.input },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primarySoft}` },
  invalid: { borderColor: colors.danger, boxShadow: 'none' },
});
