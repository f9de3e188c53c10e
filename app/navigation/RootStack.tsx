import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { translate } from '@/locales/translate';
import type { RootParamList } from '@/types/routes';

import type { RouteDefinition, StackRouteName } from './routeDefinition';

export const RootStack = createNativeStackNavigator<RootParamList>();

/** Each screen renders its own header. */
export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  freezeOnBlur: true,
};

export function renderStackScreen({
  name,
  component,
  titleKey,
}: RouteDefinition<StackRouteName>): ReactElement {
  return (
    <RootStack.Screen
      key={name}
      name={name}
      component={component}
      options={{ title: translate(titleKey) }}
    />
  );
}
