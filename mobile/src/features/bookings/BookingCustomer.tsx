import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Booking } from '@/api/types';
import { IconButton, Row, Touchable, useDisclosure } from '@/components';
import { CustomerIdentity } from '@/features/customers/CustomerIdentity';
import { BookingMessageSheet } from '@/features/messages/BookingMessageSheet';
import { listMessageKinds } from '@/features/messages/bookingMessages';
import { useMessaging } from '@/features/messages/useMessaging';
import { useNow } from '@/services';
import { useCustomer } from '@/sync';

/** The booking's customer, with the buttons that call and message them. */
export function BookingCustomer({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation(['bookings', 'customers', 'messages']);
  const customer = useCustomer(booking.customerId);
  const now = useNow();
  const { callPhone, openWhatsApp } = useMessaging();
  const messageSheet = useDisclosure();
  if (!customer) return <CustomerIdentity customer={undefined} />;

  const { id, name, phone } = customer;
  const hasReadyMessage = listMessageKinds(booking, now).length > 0;
  return (
    <Row>
      <Touchable
        aria-label={t('detail.openCustomer', { name })}
        style={styles.identity}
        onPress={() => router.push({ pathname: '/customers/[id]', params: { id } })}
      >
        <CustomerIdentity customer={customer} nameLineCount={2} />
      </Touchable>
      <IconButton
        variant="tinted"
        icon="call-outline"
        aria-label={t('customers:call', { name })}
        onPress={() => callPhone(phone)}
      />
      <IconButton
        variant="tinted"
        icon="logo-whatsapp"
        aria-label={t('messages:open', { name })}
        onPress={hasReadyMessage ? messageSheet.open : () => openWhatsApp(phone)}
      />
      <BookingMessageSheet
        isOpen={messageSheet.isOpen}
        onClose={messageSheet.close}
        booking={booking}
        customer={customer}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
});
