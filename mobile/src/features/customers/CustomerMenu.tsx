import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Customer } from '@/api/types';
import { IconButton, OptionSheet, useDisclosure } from '@/components';
import { colors, TOUCH_TARGET } from '@/constants/theme';
import { useCustomerExport } from '@/features/export/useCustomerExport';
import { useSession } from '@/session';

import { useDeleteCustomer } from './useDeleteCustomer';

/** The header menu with a customer's LGPD rights: export (owner only) and deletion. */
export function CustomerMenu({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation(['customers', 'export', 'common']);
  const { isOwner } = useSession();
  const sheet = useDisclosure();
  const { exportCustomer, isExporting } = useCustomerExport();
  const { deleteCustomer, isDeleting } = useDeleteCustomer(customer);
  const exportOption = {
    value: 'export',
    icon: 'download-outline',
    label: t('export:customerAction'),
    description: t('detail.exportDescription'),
  } as const;
  const deleteOption = {
    value: 'delete',
    icon: 'trash-outline',
    label: t('deletion.action'),
    destructive: true,
  } as const;

  return (
    <>
      {isExporting || isDeleting ? (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.primary}
          style={{ width: TOUCH_TARGET }}
        />
      ) : (
        <IconButton
          icon="ellipsis-vertical"
          aria-label={t('detail.moreOptions')}
          onPress={sheet.open}
        />
      )}
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('detail.moreOptions')}
        options={isOwner ? [exportOption, deleteOption] : [deleteOption]}
        onSelect={(action) =>
          action === 'export' ? exportCustomer(customer.id) : deleteCustomer()
        }
      />
    </>
  );
}
