import { once } from 'es-toolkit/function/once';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import {
  type ComponentType,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useLayoutEffect,
} from 'react';

import { preloadAppFonts } from '@/hooks/ui/useAppFonts';
import { homeScreenWidgets } from '@/services/device/widgets/widgets';
import { startDeviceScheduleAtLaunch } from '@/services/deviceSchedule/launch';
import { type AppEnvironment, setEnvironment } from '@/services/environment';
import { startSession } from '@/services/session/startSession';

import { AppRoot } from './AppRoot';
import { MissingSettingsScreen } from './MissingSettingsScreen';
import { AppNavigation } from './navigation/AppNavigation';

const startServices = once((): void => {
  startSession();
  startDeviceScheduleAtLaunch();
});

/** `RootWrapper` lets an entry point mount the UI that its services need around the app. */
export function start(
  environment: AppEnvironment,
  RootWrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void preventAutoHideAsync();
  preloadAppFonts();
  setEnvironment(environment);
  homeScreenWidgets?.registerHeadlessTask?.();

  registerRootComponent(function Root(): ReactElement {
    // Android also runs the entry point to redraw a widget, which must not open a session.
    useLayoutEffect(() => startServices(), []);
    return (
      <RootWrapper>
        <AppRoot>
          <AppNavigation />
        </AppRoot>
      </RootWrapper>
    );
  });
}

export function startWithMissingSettings(settingNames: readonly string[]): void {
  console.error(`Missing environment variables: ${settingNames.join(', ')}`);
  registerRootComponent(() => (
    <AppRoot>
      <MissingSettingsScreen settingNames={settingNames} />
    </AppRoot>
  ));
}
