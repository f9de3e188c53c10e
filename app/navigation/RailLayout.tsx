import {
  getFocusedRouteNameFromRoute,
  type NavigationState,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SideRail } from '@/components/navigation/SideRail';
import { useIsWide } from '@/hooks/ui/useIsWide';

import type { MemberRoute, TabName } from './routeDefinition';
import { isRouteOfTab } from './routeRegistry';
import { createTabItems } from './tabs';

interface RailLayoutProps {
  stackState: NavigationState;
  tabRoutes: readonly MemberRoute<TabName>[];
  children: ReactNode;
}

/** Returns the focused tab. After a deep link none is focused, so the linked screen's tab is used. */
function getSelectedTabName(
  { routes }: NavigationState,
  tabRoutes: readonly MemberRoute<TabName>[],
): string | undefined {
  const tabsRoute = routes.findLast(({ name }) => name === 'Tabs');
  const focusedName = tabsRoute && getFocusedRouteNameFromRoute(tabsRoute);
  if (focusedName) return focusedName;

  const linkedRoute = routes.find(({ name }) => name !== 'Tabs');
  const linkedTab = tabRoutes.find(({ name }) => isRouteOfTab(linkedRoute?.name, name));
  return (linkedTab ?? tabRoutes[0])?.name;
}

/** Wraps the whole stack, so that the rail stays visible beside pushed screens. */
export function RailLayout({ stackState, tabRoutes, children }: RailLayoutProps): ReactElement {
  const isWide = useIsWide();
  const navigation = useNavigation();
  const selectedName = getSelectedTabName(stackState, tabRoutes);

  function openTab(screen: TabName): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen }));
  }

  return (
    <View style={styles.row}>
      {isWide && <SideRail items={createTabItems(tabRoutes, selectedName, openTab)} />}
      <View role="main" style={styles.content}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' }, content: { flex: 1 } });
