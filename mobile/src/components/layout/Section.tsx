import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from './Flex';

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactElement {
  return (
    <Row justify="space-between" style={styles.title}>
      <Text variant="overline" role="heading">
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} hitSlop={spacing.lg}>
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

export function Section({
  children,
  ...titleProps
}: SectionTitleProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionTitle {...titleProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
});
