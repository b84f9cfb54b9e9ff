import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createId } from '@/api';
import type { CreateCustomerRequest, Customer } from '@/api/types';
import { Banner, Button, Screen, SearchField, Section, useConfirmDiscard } from '@/components';
import { spacing } from '@/constants/theme';
import { useCourtName } from '@/features/bookings/useCourtName';
import { CustomerQuickAdd } from '@/features/customers/CustomerQuickAdd';
import { useCustomers, useFacilityConfig } from '@/sync';
import { formatWeekdayDateTime, toIsoString } from '@/utils/time';

import type { BookingSlot } from './bookingForm';
import { CustomerList } from './CustomerList';

interface CustomerStepProps {
  title: string;
  slot: BookingSlot;
  onSelect: (customer: Customer) => void;
  onAdd: (customer: CreateCustomerRequest) => void;
  /** Reports whether the quick-add form holds typed text. */
  onDirtyChange: (isDirty: boolean) => void;
  isDirty: boolean;
  /** Returns to the form. Without it, the header's button closes the editor. */
  onCancel?: () => void;
}

/** The editor's first step: pick a likely customer, search for one or add one. */
export function CustomerStep({
  title,
  slot,
  onSelect,
  onAdd,
  onDirtyChange,
  isDirty,
  onCancel,
}: CustomerStepProps): ReactElement {
  const { t } = useTranslation('bookingEditor');
  const { timezone } = useFacilityConfig().facility;
  const getCourtName = useCourtName();
  const hasCustomers = useCustomers().length > 0;
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(!hasCustomers);
  const confirmDiscard = useConfirmDiscard();

  async function leaveQuickAdd(leave: () => void): Promise<void> {
    if (!isDirty || (await confirmDiscard())) leave();
  }

  function openBlockEditor(): void {
    const startsAt = slot.start === null ? undefined : toIsoString(slot.start);
    router.replace({ pathname: '/blocks/new', params: { courtId: slot.courtId, startsAt } });
  }

  const screenProps = {
    title,
    navigation: onCancel ? 'back' : 'close',
    onNavigateBack: onCancel && (() => leaveQuickAdd(onCancel)),
    actions: !onCancel && (
      <Button
        variant="text"
        size="small"
        label={t('customer.block')}
        aria-label={t('customer.blockLabel')}
        onPress={openBlockEditor}
      />
    ),
    banner: slot.start !== null && (
      <Banner
        variant="bar"
        tone="success"
        icon="calendar-outline"
        message={`${formatWeekdayDateTime(slot.start, timezone)} · ${getCourtName(slot.courtId)}`}
      />
    ),
  } as const;

  if (isAdding) {
    return (
      <Screen {...screenProps}>
        <Section title={t('customer.add')}>
          <CustomerQuickAdd
            query={query}
            onAdd={(fields) => onAdd({ id: createId(), ...fields })}
            onSelectExisting={onSelect}
            onDirtyChange={onDirtyChange}
          />
        </Section>
        {hasCustomers && (
          <Button
            variant="text"
            icon="search"
            label={t('customer.backToSearch')}
            onPress={() => leaveQuickAdd(() => setIsAdding(false))}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} scrollable={false} padded={false}>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('customer.search')} />
      </View>
      <CustomerList query={query} slot={slot} onSelect={onSelect} onAdd={() => setIsAdding(true)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
