import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api';
import type { ApiSchema } from '@/api/types';
import {
  Avatar,
  Icon,
  IconTile,
  ListRow,
  type Option,
  OptionSheet,
  useConfirm,
  useDisclosure,
  useErrorToast,
  useToast,
} from '@/components';
import { useWrite } from '@/sync';

type StaffAction = 'resend' | 'revoke' | 'remove';

/** A member or a pending invitation. Pressing anyone but the owner opens their actions. */
export function StaffMemberRow({ member }: { member: ApiSchema<'StaffMember'> }): ReactElement {
  const { t } = useTranslation(['staff', 'settings', 'common']);
  const api = useApi();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const menu = useDisclosure();
  const path = { id: member.id };
  const resend = useWrite({ mutationFn: () => api.post('/staff/invites/{id}/resend', { path }) });
  const removal = useWrite({ mutationFn: () => api.delete('/staff/{id}', { path }) });
  const isInvited = member.status === 'invited';
  const name = member.name || member.email;

  async function resendInvitation(): Promise<void> {
    await resend.mutateAsync();
    showToast({ message: t('invite.sent', { email: member.email }) });
  }

  async function removeAccess(action: 'revoke' | 'remove'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${action}.title`),
      message: t(`${action}.message`, { name }),
      confirmLabel: t(`${action}.action`),
      cancelLabel: t('common:back'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await removal.mutateAsync();
    showToast({ message: t(`${action}.done`) });
  }

  function runAction(action: StaffAction): void {
    const result = action === 'resend' ? resendInvitation() : removeAccess(action);
    result.catch(showError);
  }

  const subtitle = isInvited
    ? t('awaiting')
    : `${t(`settings:roles.${member.role}`)} · ${member.email}`;
  const leading = isInvited ? (
    <IconTile icon="mail-outline" tone="warning" />
  ) : (
    <Avatar name={name} />
  );
  if (member.role === 'owner')
    return <ListRow leading={leading} title={t('you', { name })} subtitle={subtitle} strong />;

  const options: Option<StaffAction>[] = isInvited
    ? [
        { value: 'resend', label: t('resend'), icon: 'paper-plane-outline' },
        {
          value: 'revoke',
          label: t('revoke.action'),
          icon: 'close-circle-outline',
          destructive: true,
        },
      ]
    : [
        {
          value: 'remove',
          label: t('remove.action'),
          icon: 'person-remove-outline',
          destructive: true,
        },
      ];

  return (
    <>
      <ListRow
        leading={leading}
        title={name}
        subtitle={subtitle}
        strong
        chevron={false}
        trailing={<Icon name="ellipsis-horizontal" color="textSecondary" />}
        disabled={resend.isPending || removal.isPending}
        onPress={menu.open}
      />
      <OptionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={name}
        options={options}
        onSelect={runAction}
      />
    </>
  );
}
