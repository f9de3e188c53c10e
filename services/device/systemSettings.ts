import { Linking, Platform } from 'react-native';

import { reportError } from '../errorReporting';

/** From Android 14, SCHEDULE_EXACT_ALARM is denied until the user allows it. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

export function requiresExactAlarmOptIn(): boolean {
  return Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL;
}

export function openExactAlarmSettings(): void {
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(reportError);
}

export function openAppSettings(): void {
  Linking.openSettings().catch(reportError);
}
