import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { type AppEnvironment, setEnvironment } from '@/services/environment';
import { startSession } from '@/services/session/startSession';

import { AppRoot } from './AppRoot';
import { MissingSettingsScreen } from './MissingSettingsScreen';
import { AppNavigation } from './navigation/AppNavigation';

export function start(environment: AppEnvironment): void {
  void preventAutoHideAsync();
  setEnvironment(environment);
  startSession();
  registerRootComponent(() => (
    <AppRoot>
      <AppNavigation />
    </AppRoot>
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
