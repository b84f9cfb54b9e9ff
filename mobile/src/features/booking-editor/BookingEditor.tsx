import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, useDiscardGuard, useDisclosure, useGoBack } from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import type { QueuedBooking } from '@/sync';

import { CustomerCard } from './CustomerCard';
import { CustomerStep } from './CustomerStep';
import { DetailFields } from './DetailFields';
import { PriceChangeNotice, SlotProblemNotice, StaleEditNotice } from './notices';
import { PriceSummary } from './PriceSummary';
import { DiscardQueuedButton, QueueNotice } from './QueuedBookingParts';
import { SlotFields } from './SlotFields';
import { SlotSheet } from './SlotSheet';
import { type BookingFormOptions, useBookingForm } from './useBookingForm';
import { useSaveBooking } from './useSaveBooking';

interface BookingEditorProps extends BookingFormOptions {
  title: string;
  /** The queue entry that the form edits, for as long as it is in the queue. */
  queuedBooking?: QueuedBooking;
}

export function BookingEditor({
  title,
  queuedBooking,
  ...options
}: BookingEditorProps): ReactElement {
  const { t } = useTranslation('bookingEditor');
  const editor = useBookingForm(options);
  const [isQuickAddDirty, setIsQuickAddDirty] = useState(false);
  const allowExit = useDiscardGuard(editor.form.formState.isDirty || isQuickAddDirty);
  const goBack = useGoBack();
  const closeEditor = (): void => {
    allowExit();
    goBack();
  };
  const { save, isSaving, sheets } = useSaveBooking(options.bookingId, editor, closeEditor);
  const [isChangingCustomer, setIsChangingCustomer] = useState(false);
  const slotSheet = useDisclosure();
  const { customerId, newCustomer, slot } = editor.values;

  if (customerId === null || isChangingCustomer) {
    return (
      <CustomerStep
        title={isChangingCustomer ? t('customer.changeTitle') : title}
        slot={slot}
        onCancel={isChangingCustomer ? () => setIsChangingCustomer(false) : undefined}
        onDirtyChange={setIsQuickAddDirty}
        isDirty={isQuickAddDirty}
        onSelect={(customer) => {
          editor.selectCustomer(customer);
          setIsChangingCustomer(false);
        }}
        onAdd={(customer) => {
          editor.selectNewCustomer(customer);
          setIsChangingCustomer(false);
        }}
      />
    );
  }

  const isBeingSent = queuedBooking?.status === 'sending' && !isSaving;
  return (
    <Screen
      title={title}
      navigation="close"
      // Notices sit outside the scroll view, so that a refused save is never out of sight.
      banner={
        <>
          <ConnectionBanner />
          {!isSaving && <StaleEditNotice editor={editor} />}
          {!isSaving && <PriceChangeNotice editor={editor} />}
          {!isSaving && <SlotProblemNotice editor={editor} onChooseTime={slotSheet.open} />}
        </>
      }
      footer={
        <>
          <PriceSummary editor={editor} />
          <Button label={t('save')} loading={isSaving} disabled={isBeingSent} onPress={save} />
        </>
      }
    >
      {queuedBooking && <QueueNotice entry={queuedBooking} />}
      <CustomerCard
        customerId={customerId}
        newCustomer={newCustomer}
        onChange={() => setIsChangingCustomer(true)}
      />
      <SlotFields editor={editor} onChooseTime={slotSheet.open} />
      <DetailFields editor={editor} canRepeat={!options.isQueued} />
      {queuedBooking && <DiscardQueuedButton entry={queuedBooking} onDiscarded={closeEditor} />}
      <SlotSheet
        isOpen={slotSheet.isOpen}
        onClose={slotSheet.close}
        slot={slot}
        bookingId={options.bookingId}
        onSelect={editor.changeSlot}
      />
      {sheets}
    </Screen>
  );
}
