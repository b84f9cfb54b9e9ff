import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, OptionSheet, useDisclosure, type Option } from '@/components';
import { useSession } from '@/session';

import { useSignOut } from './useSignOut';

/** Header menu for a signed-in user who has no facility yet, and so no Mais tab. */
export function AccountMenu(): ReactElement {
  const { t } = useTranslation('auth');
  const { me } = useSession();
  const { isOpen, open, close } = useDisclosure();
  const signOut = useSignOut();

  const actions = {
    help: () => router.push('/help'),
    privacy: () => router.push('/settings/privacy'),
    signOut,
  };
  const options: Option<keyof typeof actions>[] = [
    { value: 'help', label: t('accountMenu.help'), icon: 'help-circle-outline' },
    { value: 'privacy', label: t('accountMenu.privacy'), icon: 'shield-checkmark-outline' },
    {
      value: 'signOut',
      label: t('signOut.action'),
      description: me?.user.email,
      icon: 'log-out-outline',
      destructive: true,
    },
  ];

  return (
    <>
      <IconButton icon="person-circle-outline" aria-label={t('accountMenu.open')} onPress={open} />
      <OptionSheet
        isOpen={isOpen}
        onClose={close}
        title={t('accountMenu.open')}
        options={options}
        onSelect={(action) => actions[action]()}
      />
    </>
  );
}
