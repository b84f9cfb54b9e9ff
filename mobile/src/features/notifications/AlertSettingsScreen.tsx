import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useApi } from '@/api';
import type { NotificationSettings } from '@/api/types';
import {
  Banner,
  Card,
  ChipGroup,
  ListGroup,
  Screen,
  Section,
  SwitchRow,
  Text,
  useToast,
  type IconName,
} from '@/components';
import { useSession } from '@/session';
import { useFacilityConfig, useWrite } from '@/sync';
import { formatDuration } from '@/utils/time';

import { PermissionBanner } from './PermissionBanner';
import { useNotificationPermission } from './useNotificationPermission';
import { useIsPushActive } from './usePushRegistration';

const ALERT_TYPES: { name: keyof NotificationSettings; icon: IconName }[] = [
  { name: 'newBooking', icon: 'calendar-outline' },
  { name: 'cancellation', icon: 'close-circle-outline' },
  { name: 'reminder', icon: 'alarm-outline' },
];

const LEAD_TIME_MINUTES = [15, 30, 60, 120, 180, 360, 720, 1440];

function AlertTypesSection(): ReactElement {
  const { t } = useTranslation('notifications', { keyPrefix: 'settings' });
  const api = useApi();
  const { me, reloadMe } = useSession();
  const showToast = useToast();
  const save = useMutation({
    // Each request carries all three values, so they must reach the server in order.
    scope: { id: 'notificationSettings' },
    mutationFn: async (body: NotificationSettings) => {
      await api.put('/me/notification-settings', { body });
      await reloadMe();
    },
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
  });
  const settings = save.isPending ? save.variables : me?.notificationSettings;

  return (
    <Section title={t('typesTitle')}>
      <ListGroup>
        {settings &&
          ALERT_TYPES.map(({ name, icon }) => (
            <SwitchRow
              key={name}
              icon={icon}
              title={t(name)}
              subtitle={t(`${name}Hint`)}
              value={settings[name]}
              onChange={(isOn) => save.mutate({ ...settings, [name]: isOn })}
            />
          ))}
      </ListGroup>
    </Section>
  );
}

function LeadTimeSection(): ReactElement {
  const { t } = useTranslation('notifications', { keyPrefix: 'settings' });
  const api = useApi();
  const { isOwner } = useSession();
  const storedMinutes = useFacilityConfig().facility.reminderMinutes;
  const showToast = useToast();
  const save = useWrite({
    scope: { id: 'reminderMinutes' },
    mutationFn: (reminderMinutes: number) => api.patch('/facility', { body: { reminderMinutes } }),
    getChanges: (facility) => ({ facility }),
    onSuccess: ({ reminderMinutes }) =>
      showToast({ message: t('leadTimeSaved', { duration: formatDuration(reminderMinutes) }) }),
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
  });
  const options = [...new Set([...LEAD_TIME_MINUTES, storedMinutes])]
    .sort((first, second) => first - second)
    .map((minutes) => ({ value: minutes, label: formatDuration(minutes) }));

  return (
    <Section title={t('leadTimeTitle')}>
      <Card>
        {isOwner && (
          <ChipGroup
            aria-label={t('leadTimeTitle')}
            options={options}
            value={save.isPending ? save.variables : storedMinutes}
            onChange={(minutes) => save.mutate(minutes)}
          />
        )}
        <Text variant="secondary">
          {isOwner
            ? t('leadTimeOwnerHint')
            : t('leadTimeManagerHint', { duration: formatDuration(storedMinutes) })}
        </Text>
      </Card>
    </Section>
  );
}

export function AlertSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications', { keyPrefix: 'settings' });
  const { permission } = useNotificationPermission();
  const isPushActive = useIsPushActive();
  return (
    <Screen title={t('title')} banner={<PermissionBanner />}>
      <AlertTypesSection />
      <LeadTimeSection />
      {permission === 'granted' && !isPushActive && (
        <Banner tone="neutral" message={t('localOnly')} />
      )}
    </Screen>
  );
}
