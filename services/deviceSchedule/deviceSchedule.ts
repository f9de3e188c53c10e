import { debounce } from 'es-toolkit/function/debounce';
import { once } from 'es-toolkit/function/once';
import { AppState, type AppStateStatus } from 'react-native';
import { shallow } from 'zustand/shallow';

import { listReminders } from '@/lib/reminders/reminders';
import { createSerialRunner } from '@/lib/serialRunner';
import { createWidgetSnapshot } from '@/lib/widgets/snapshot';

import { subscribeToClock } from '../device/clock';
import {
  clearNotifications,
  configureNotifications,
  replaceReminders,
} from '../device/notifications/notifications';
import { permissionStore, trackPermission } from '../device/notifications/permissionStore';
import { homeScreenWidgets } from '../device/widgets/widgets';
import { reportError } from '../errorReporting';
import { sessionStore } from '../session/sessionStore';
import { syncStore } from '../sync/syncStore';
import { type DeviceScheduleSource, type MemberSource, readSource } from './source';

const DEBOUNCE_MS = 1_000;

let currentSource: DeviceScheduleSource = { kind: 'loading' };
const runSerially = createSerialRunner();

/** Serializes native writes, so an update in progress cannot overwrite a later clear. */
function enqueueWrite(write: () => Promise<void> | undefined): void {
  runSerially(write).catch(reportError);
}

function writeReminders(source: MemberSource): Promise<void> {
  const { leadMinutes } = source;
  return replaceReminders(
    leadMinutes === null ? [] : listReminders(source, leadMinutes, Date.now()),
  );
}

const scheduleUpdate = debounce((source: MemberSource) => {
  enqueueWrite(() => writeReminders(source));
  enqueueWrite(() =>
    homeScreenWidgets?.publishSnapshot(createWidgetSnapshot(source, source.today)),
  );
}, DEBOUNCE_MS);

function applySource(source: DeviceScheduleSource): void {
  currentSource = source;
  if (source.kind === 'member') scheduleUpdate(source);
  if (source.kind === 'noAccess') {
    scheduleUpdate.cancel();
    enqueueWrite(clearNotifications);
    enqueueWrite(() => homeScreenWidgets?.publishSnapshot(null));
  }
}

function applySourceIfChanged(): void {
  const source = readSource();
  if (!shallow(source, currentSource)) applySource(source);
}

function handleAppStateChange(appState: AppStateStatus): void {
  // Unconditional: Android makes an alarm exact only if that is allowed when it is scheduled.
  if (appState === 'active') applySource(readSource());
  // Timers do not run in the background.
  else scheduleUpdate.flush();
}

/** Keeps reminders and widgets equal to the user's schedule, for the lifetime of the process. */
export const startDeviceSchedule = once((): void => {
  enqueueWrite(configureNotifications);
  trackPermission();
  sessionStore.subscribe(applySourceIfChanged);
  syncStore.subscribe(applySourceIfChanged);
  permissionStore.subscribe(applySourceIfChanged);
  subscribeToClock(applySourceIfChanged);
  AppState.addEventListener('change', handleAppStateChange);
  applySourceIfChanged();
});
