import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, useToast } from '@/components';
import { useServices } from '@/services';

import { useOperator } from './useOperator';

/** Opens an e-mail to the operator, with the app version in its subject. */
export function SupportContactRow({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('help');
  const { urlOpener, appVersion } = useServices();
  const showToast = useToast();
  const email = useOperator()?.contactEmail;

  async function composeEmail(address: string): Promise<void> {
    try {
      await urlOpener.openUrl(
        `mailto:${address}?subject=${encodeURIComponent(t('support.subject', { version: appVersion }))}`,
      );
    } catch {
      showToast({ tone: 'error', message: t('support.noMailApp', { email: address }) });
    }
  }

  return (
    <ListRow
      icon="mail-outline"
      title={title}
      subtitle={email ?? t('support.unavailable')}
      onPress={email ? () => composeEmail(email) : undefined}
    />
  );
}
