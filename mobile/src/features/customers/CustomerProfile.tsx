import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Customer } from '@/api/types';
import {
  Avatar,
  Banner,
  Button,
  Card,
  Column,
  Divider,
  Row,
  Section,
  Text,
  useDisclosure,
} from '@/components';
import { buildCustomerBalanceMessage } from '@/features/messages/bookingMessages';
import { MessageSheet } from '@/features/messages/MessageSheet';
import { useMessaging } from '@/features/messages/useMessaging';
import { useFacilityConfig } from '@/sync';
import { formatMoney } from '@/utils/money';
import { formatPhone } from '@/utils/phone';
import { getSportLabel } from '@/utils/sports';
import { formatDate, toLocalDate } from '@/utils/time';

import { CustomerWarning } from './CustomerWarning';

function ContactCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation('customers');
  const { callPhone, openWhatsApp } = useMessaging();
  const { name, phone } = customer;
  const counts = [
    { label: t('detail.bookings'), count: customer.bookingCount },
    { label: t('detail.cancellations'), count: customer.cancellationCount },
    { label: t('detail.noShows'), count: customer.noShowCount },
  ];
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={56} />
        <Column gap="none" flex>
          <Text variant="heading" role="heading">
            {name}
          </Text>
          <Text color="textSecondary" selectable>
            {formatPhone(phone)}
          </Text>
        </Column>
      </Row>
      <CustomerWarning customer={customer} />
      <Row>
        <Button
          variant="tinted"
          size="small"
          icon="call-outline"
          label={t('detail.call')}
          aria-label={t('call', { name })}
          style={styles.contactButton}
          onPress={() => callPhone(phone)}
        />
        <Button
          variant="tinted"
          size="small"
          icon="logo-whatsapp"
          label={t('detail.whatsApp')}
          aria-label={t('openWhatsApp', { name })}
          style={styles.contactButton}
          onPress={() => openWhatsApp(phone)}
        />
      </Row>
      <Divider />
      <Row justify="space-around" wrap>
        {counts.map(({ label, count }) => (
          <Column key={label} gap="none" accessible role="group" aria-label={`${label}: ${count}`}>
            <Text variant="title" align="center" tabular>
              {count}
            </Text>
            <Text variant="caption" align="center">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function BalanceNotice({ customer, balanceCents }: CustomerProfileProps): ReactElement {
  const { t } = useTranslation('customers');
  const { facility } = useFacilityConfig();
  const sheet = useDisclosure();
  return (
    <>
      <Banner
        tone="info"
        icon="cash-outline"
        title={t('detail.balanceTitle', { amount: formatMoney(balanceCents) })}
        message={t('detail.balanceMessage')}
        action={{ label: t('detail.collect'), onPress: sheet.open }}
      />
      <MessageSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        isPaymentRequest
        phone={customer.phone}
        text={buildCustomerBalanceMessage(customer.name, balanceCents, facility)}
      />
    </>
  );
}

function AboutSection({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation('customers');
  const { timezone } = useFacilityConfig().facility;
  const facts = [
    [t('form.preferredSports'), customer.preferredSports.map(getSportLabel).join(', ')],
    [t('form.preferredTimes'), customer.preferredTimes],
    [t('form.notes'), customer.notes],
    [t('form.email'), customer.email],
    [t('detail.lastVisit'), customer.lastVisitDate && formatDate(customer.lastVisitDate)],
    [t('detail.since'), formatDate(toLocalDate(customer.createdAt, timezone))],
  ].filter(([, value]) => value);
  return (
    <Section title={t('detail.about')}>
      <Card>
        {facts.map(([label, value]) => (
          <Column key={label} gap="none">
            <Text variant="caption">{label}</Text>
            <Text selectable>{value}</Text>
          </Column>
        ))}
      </Card>
    </Section>
  );
}

interface CustomerProfileProps {
  customer: Customer;
  balanceCents: number;
}

export function CustomerProfile({ customer, balanceCents }: CustomerProfileProps): ReactElement {
  return (
    <>
      <ContactCard customer={customer} />
      {balanceCents > 0 && <BalanceNotice customer={customer} balanceCents={balanceCents} />}
      <AboutSection customer={customer} />
    </>
  );
}

const styles = StyleSheet.create({
  contactButton: { flex: 1 },
});
