import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notification } from '@/api/types';
import { Column, IconTile, Row, Text, Touchable, type IconName } from '@/components';
import { colors, radii, spacing, type Tone } from '@/constants/theme';
import { getCustomerName } from '@/features/customers/customerName';
import { useSession } from '@/session';
import { useCustomer, useFacilityConfig } from '@/sync';
import { formatRelativeDateTime, formatTime } from '@/utils/time';

const TYPE_STYLES: Record<Notification['type'], { icon: IconName; tone: Tone }> = {
  new_booking: { icon: 'calendar-outline', tone: 'success' },
  cancellation: { icon: 'close-circle-outline', tone: 'danger' },
  reminder: { icon: 'alarm-outline', tone: 'warning' },
};

interface NotificationRowProps {
  notification: Notification;
  now: Date;
  onPress(notification: Notification): void;
}

export function NotificationRow({
  notification,
  now,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { facility, courts, members } = useFacilityConfig();
  const { me } = useSession();
  const { type, bookingCount, customerId, courtId, startsAt, actorId, read } = notification;
  const customer = useCustomer(customerId);

  const title = t(`types.${type}`, { count: bookingCount });
  const subject = [
    customerId && getCustomerName(customer),
    courts.find((court) => court.id === courtId)?.name,
  ]
    .filter(Boolean)
    .join(' · ');
  const actorName = members.find((member) => member.userId === actorId)?.name;
  const details = [
    startsAt && formatRelativeDateTime(startsAt, now, facility.timezone),
    actorId === me?.user.id ? t('bySelf') : actorName && t('byActor', { name: actorName }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      aria-label={[!read && t('unread'), title, subject, details].filter(Boolean).join('. ')}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      <IconTile {...TYPE_STYLES[type]} />
      <Column flex gap="xxs">
        <Row>
          <Text weight={read ? 'medium' : 'bold'} style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" tabular>
            {formatTime(notification.createdAt, facility.timezone)}
          </Text>
          {!read && <View style={styles.unreadDot} />}
        </Row>
        {subject ? (
          <Text variant="secondary" color={read ? 'textSecondary' : 'text'} numberOfLines={2}>
            {subject}
          </Text>
        ) : null}
        {details ? (
          <Text variant="caption" numberOfLines={2}>
            {details}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
});
