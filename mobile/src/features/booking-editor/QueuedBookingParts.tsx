import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCodeMessage, getErrorMessage } from '@/api';
import { Banner, Button, useConfirm, useToast } from '@/components';
import { type QueuedBooking, useBookingQueue } from '@/sync';

export function QueueNotice({ entry }: { entry: QueuedBooking }): ReactElement {
  const { t } = useTranslation('bookingEditor');
  const { status, rejection } = entry;
  if (status !== 'rejected') {
    const message = t(status === 'sending' ? 'queue.sending' : 'queue.waiting');
    return <Banner tone="info" icon="time-outline" message={message} />;
  }
  // A conflict has its own notice, with the nearest free slots.
  const hasOtherCause = rejection !== null && rejection.code !== 'slot_conflict';
  return (
    <Banner
      title={hasOtherCause ? getErrorCodeMessage(rejection.code) : undefined}
      message={t('queue.rejected')}
    />
  );
}

interface DiscardQueuedButtonProps {
  entry: QueuedBooking;
  onDiscarded: () => void;
}

export function DiscardQueuedButton({
  entry,
  onDiscarded,
}: DiscardQueuedButtonProps): ReactElement {
  const { t } = useTranslation('bookingEditor');
  const { discardBooking } = useBookingQueue();
  const confirm = useConfirm();
  const showToast = useToast();

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('queue.discardTitle'),
      message: t('queue.discardMessage'),
      confirmLabel: t('queue.discardConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await discardBooking(entry.id);
      showToast({ message: t('queue.discardedToast') });
      onDiscarded();
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('queue.discard')}
      disabled={entry.status === 'sending'}
      onPress={() => void confirmAndDiscard()}
    />
  );
}
