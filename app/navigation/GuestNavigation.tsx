import { type ReactElement, useMemo } from 'react';

import { createGuestLinking } from './linking';
import { renderStackScreen, RootStack, STACK_SCREEN_OPTIONS } from './RootStack';
import type { RouteDefinition, StackRouteName } from './routeDefinition';
import { ThemedContainer } from './ThemedContainer';

/** The navigator of a user who is signed out or has no school. */
export function GuestNavigation({
  routes,
}: {
  routes: readonly RouteDefinition<StackRouteName>[];
}): ReactElement {
  const linking = useMemo(() => createGuestLinking(routes), [routes]);
  return (
    <ThemedContainer linking={linking}>
      <RootStack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        {routes.map(renderStackScreen)}
      </RootStack.Navigator>
    </ThemedContainer>
  );
}
