import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  type NotificationResponse,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { translate } from '@/locales/translate';
import type { NotificationTarget, Reminder } from '@/types/notifications';
import type { PushPayload } from '@/types/push';

const REMINDER_CHANNEL_ID = 'reminders';
const UPDATE_CHANNEL_ID = 'updates';

/** Call at launch: Android 13 shows its permission prompt only after a channel exists. */
export async function configureNotifications(): Promise<void> {
  // Without a handler, a notification that arrives in the foreground is not shown.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: translate('notifications.reminders.label'),
    importance: AndroidImportance.HIGH,
  });
  await setNotificationChannelAsync(UPDATE_CHANNEL_ID, {
    name: translate('notifications.updates.section'),
    importance: AndroidImportance.HIGH,
  });
}

function scheduleReminder({ id, title, body, target, firesAt }: Reminder): Promise<string> {
  return scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { target } },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: firesAt,
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

/** Cancels only obsolete reminders, so the valid ones remain if the app is terminated midway. */
export async function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
  const reminderIds = new Set(reminders.map(({ id }) => id));
  const obsoleteIds = (await getAllScheduledNotificationsAsync())
    .map(({ identifier }) => identifier)
    .filter((id) => !reminderIds.has(id));
  await Promise.all(obsoleteIds.map((id) => cancelScheduledNotificationAsync(id)));
  await Promise.all(reminders.map(scheduleReminder));
}

/** Removes pending and delivered notifications, and a tap that has not been handled yet. */
export async function clearNotifications(): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
  clearLastNotificationResponse();
}

export async function presentNotification({ title, body, target }: PushPayload): Promise<void> {
  await scheduleNotificationAsync({
    content: { title, body, sound: true, data: { target } },
    trigger: { channelId: UPDATE_CHANNEL_ID },
  });
}

/** Also reports a tap that happened before the call, such as the one that launched the app. */
export function subscribeToNotificationTaps(
  listener: (target: NotificationTarget) => void,
): () => void {
  function handleResponse({ notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    const target = notification.request.content.data?.target as NotificationTarget | undefined;
    if (target) listener(target);
  }

  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
