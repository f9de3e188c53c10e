import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';

import { type AppEnvironment, setEnvironment } from '@/services/environment';
import { startSession } from '@/services/session/startSession';

import { AppRoot } from './AppRoot';
import { MissingSettingsScreen } from './MissingSettingsScreen';
import { AppNavigation } from './navigation/AppNavigation';

/** `RootWrapper` lets an entry point mount the UI that its services need around the app. */
export function start(
  environment: AppEnvironment,
  RootWrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void preventAutoHideAsync();
  setEnvironment(environment);
  startSession();
  registerRootComponent(() => (
    <RootWrapper>
      <AppRoot>
        <AppNavigation />
      </AppRoot>
    </RootWrapper>
  ));
}

export function startWithMissingSettings(settingNames: readonly string[]): void {
  console.error(`Missing environment variables: ${settingNames.join(', ')}`);
  registerRootComponent(() => (
    <AppRoot>
      <MissingSettingsScreen settingNames={settingNames} />
    </AppRoot>
  ));
}
