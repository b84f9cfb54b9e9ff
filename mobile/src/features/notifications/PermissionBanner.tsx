import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useServices } from '@/services';

import { useNotificationPermission } from './useNotificationPermission';

/** Offers the system's prompt while it can still be shown, and the system settings afterwards. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('notifications', { keyPrefix: 'permission' });
  const { urlOpener } = useServices();
  const { permission, requestPermission } = useNotificationPermission();

  switch (permission) {
    case 'undetermined':
      return (
        <Banner
          variant="bar"
          tone="info"
          icon="notifications-outline"
          message={t('undeterminedMessage')}
          action={{ label: t('allow'), onPress: requestPermission }}
        />
      );
    case 'denied':
      return (
        <Banner
          variant="bar"
          icon="notifications-off-outline"
          title={t('deniedTitle')}
          message={t('deniedMessage')}
          action={{ label: t('openSystemSettings'), onPress: urlOpener.openSettings }}
        />
      );
    default:
      return null;
  }
}
