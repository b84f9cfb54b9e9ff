import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, type TabBarItem } from '@/components';
import { t } from '@/i18n';
import { useSession } from '@/session';

const TAB_ITEMS: readonly TabBarItem[] = [
  {
    name: 'index',
    label: t('common:tabs.calendar'),
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
  },
  {
    name: 'tasks',
    label: t('common:tabs.tasks'),
    icon: 'checkmark-done-circle-outline',
    selectedIcon: 'checkmark-done-circle',
  },
  {
    name: 'customers',
    label: t('common:tabs.customers'),
    icon: 'people-outline',
    selectedIcon: 'people',
  },
  {
    name: 'reports',
    label: t('common:tabs.reports'),
    icon: 'stats-chart-outline',
    selectedIcon: 'stats-chart',
  },
  { name: 'more', label: t('common:tabs.more'), icon: 'grid-outline', selectedIcon: 'grid' },
];

export function TabsLayout(): ReactElement {
  const { isOwner } = useSession();

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          items={TAB_ITEMS.filter((item) => state.routeNames.includes(item.name))}
          selectedName={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="tasks" />
      <Tabs.Screen name="customers" />
      <Tabs.Protected guard={isOwner}>
        <Tabs.Screen name="reports" />
      </Tabs.Protected>
      <Tabs.Screen name="more" />
    </Tabs>
  );
}
