import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';
import { useSession } from '@/session';
import { useQueuedBookings } from '@/sync';

/** Returns a function that signs out after a confirmation, which warns about unsent bookings. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const { signOut } = useSession();
  const confirm = useConfirm();
  const unsentCount = useQueuedBookings().length;

  return async () => {
    const texts =
      unsentCount > 0
        ? {
            title: t('signOut.unsentTitle', { count: unsentCount }),
            message: t('signOut.unsentMessage'),
            confirmLabel: t('signOut.confirmUnsent'),
          }
        : {
            title: t('signOut.title'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.confirm'),
          };
    if (await confirm({ ...texts, destructive: true })) await signOut();
  };
}
