import { type ReactElement, useMemo, useState } from 'react';

import { BackgroundTasks } from '@/app/BackgroundTasks';
import { SyncNoticesProvider } from '@/components/sync/SyncNoticesProvider';
import { useMember } from '@/hooks/session/useSession';

import { createMemberLinking, getMemberState } from './linking';
import { getPendingPath, setPendingPath } from './pendingLink';
import { RailLayout } from './RailLayout';
import { renderStackScreen, RootStack, STACK_SCREEN_OPTIONS } from './RootStack';
import { getRoleRoutes } from './routeRegistry';
import { TabNavigator } from './TabNavigator';
import { ThemedContainer } from './ThemedContainer';
import { useOverlayReset } from './useOverlayReset';

export function MemberNavigation(): ReactElement {
  const { role } = useMember();
  const routes = useMemo(() => getRoleRoutes(role), [role]);
  const linking = useMemo(() => createMemberLinking(routes), [routes]);
  const [initialState] = useState(() => getMemberState(getPendingPath() ?? '/', routes));
  useOverlayReset();

  return (
    <ThemedContainer
      linking={linking}
      initialState={initialState}
      onReady={() => setPendingPath(null)}
    >
      <SyncNoticesProvider>
        <RootStack.Navigator
          screenOptions={STACK_SCREEN_OPTIONS}
          layout={({ state, children }) => (
            <RailLayout stackState={state} tabRoutes={routes.tabRoutes}>
              {children}
            </RailLayout>
          )}
        >
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          {routes.stackRoutes.map(renderStackScreen)}
        </RootStack.Navigator>
      </SyncNoticesProvider>
      <BackgroundTasks />
    </ThemedContainer>
  );
}
