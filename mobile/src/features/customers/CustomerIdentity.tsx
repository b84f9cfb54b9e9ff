import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar, Column, Icon, IconTile, Row, Text } from '@/components';
import { useToday } from '@/features/calendar/useToday';
import { formatPhone } from '@/utils/phone';

import { getCustomerName } from './customerName';
import { type CustomerIncidents, hasCustomerWarning } from './warningRule';

/** On a narrower screen, or with larger text, the name and phone need the avatar's space. */
const MIN_WIDTH_FOR_AVATAR = 360;

interface CustomerIdentityProps {
  /** Undefined for a deleted customer. */
  customer: ({ name: string; phone: string } & CustomerIncidents) | undefined;
  /** Replaces the phone number. */
  subtitle?: string;
  nameLineCount?: number;
  trailing?: ReactNode;
}

/** One row with a customer's avatar, name, warning icon and phone number. */
export function CustomerIdentity({
  customer,
  subtitle = customer && formatPhone(customer.phone),
  nameLineCount = 1,
  trailing,
}: CustomerIdentityProps): ReactElement {
  const { t } = useTranslation('customers');
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForAvatar = width / fontScale >= MIN_WIDTH_FOR_AVATAR;
  const avatar = customer ? (
    <Avatar name={customer.name} />
  ) : (
    <IconTile icon="person-outline" tone="neutral" />
  );
  return (
    <Row gap="md">
      {hasRoomForAvatar && avatar}
      <Column gap="none" flex>
        <Row gap="xs">
          <Text variant="bodyStrong" numberOfLines={nameLineCount} style={styles.name}>
            {getCustomerName(customer)}
          </Text>
          {customer && hasCustomerWarning(customer, today) && (
            <View accessible role="img" aria-label={t('warning')}>
              <Icon name="warning" size={15} tone="warning" />
            </View>
          )}
        </Row>
        {subtitle !== undefined && (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
