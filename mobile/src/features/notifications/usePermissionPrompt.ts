import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';
import { usePreference } from '@/sync';

import { useNotificationPermission } from './useNotificationPermission';

/**
 * Explains the notification permission and asks for it, once: on the calendar, as soon as there is
 * a booking to be reminded of. iOS shows its own prompt only one time, so it comes after a yes.
 */
export function usePermissionPrompt(hasConfirmedBooking: boolean): void {
  const { t } = useTranslation('notifications', { keyPrefix: 'permission' });
  const confirm = useConfirm();
  const { permission, requestPermission } = useNotificationPermission();
  const [wasPrompted, setWasPrompted] = usePreference('wasNotificationPromptShown', false);
  const isOnCalendar = usePathname() === '/';
  const shouldPrompt =
    permission === 'undetermined' && !wasPrompted && isOnCalendar && hasConfirmedBooking;

  useEffect(() => {
    if (!shouldPrompt) return;
    setWasPrompted(true);
    void confirm({
      title: t('promptTitle'),
      message: t('promptMessage'),
      confirmLabel: t('allow'),
      cancelLabel: t('later'),
    }).then((isAccepted) => (isAccepted ? requestPermission() : undefined));
  }, [confirm, requestPermission, setWasPrompted, shouldPrompt, t]);
}
