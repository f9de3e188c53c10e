import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { BottomTabBar } from '@/components/navigation/BottomTabBar';
import { useMember } from '@/hooks/session/useSession';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { translate } from '@/locales/translate';
import type { TabParamList } from '@/types/routes';

import type { TabName } from './routeDefinition';
import { getRoleRoutes } from './routeRegistry';
import { createTabItems } from './tabs';
import { TabScene } from './TabScene';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { tabRoutes } = getRoleRoutes(useMember().role);
  const isWide = useIsWide();

  function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
    function openTab(name: TabName): void {
      // useScrollToTop listens for this event.
      const target = state.routes.find((route) => route.name === name)?.key;
      const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      if (!event.defaultPrevented) navigation.navigate(name, undefined, { merge: true });
    }

    if (isWide) return null;
    return (
      <BottomTabBar items={createTabItems(tabRoutes, state.routes[state.index]?.name, openTab)} />
    );
  }

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    >
      {tabRoutes.map(({ name, component, titleKey }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: translate(titleKey) }}
        />
      ))}
    </Tabs.Navigator>
  );
}
