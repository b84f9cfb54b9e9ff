import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListGroup, ListRow, Section } from '@/components';

export function ManagerPermissions(): ReactElement {
  const { t } = useTranslation('staff');
  return (
    <Section title={t('permissions.title')}>
      <ListGroup>
        <ListRow icon="calendar-outline" title={t('permissions.calendar')} />
        <ListRow icon="people-outline" title={t('permissions.customers')} />
        <ListRow
          leading={<IconTile icon="lock-closed-outline" tone="neutral" />}
          title={t('permissions.restricted')}
        />
      </ListGroup>
    </Section>
  );
}
