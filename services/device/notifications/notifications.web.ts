import { partition } from 'es-toolkit/array/partition';

import type { NotificationTarget, Reminder } from '@/types/notifications';

import { subscribeToClock } from '../clock';

const tapListeners = new Set<(target: NotificationTarget) => void>();
const shownNotifications: Notification[] = [];
let pendingReminders: readonly Reminder[] = [];

function showReminder({ id, title, body, target }: Reminder): void {
  // The browser shows one notification per `tag`, however many tabs are open.
  const notification = new Notification(title, { body, tag: id });
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    tapListeners.forEach((listener) => listener(target));
  });
  shownNotifications.push(notification);
}

function showDueReminders(): void {
  const now = Date.now();
  const [dueReminders, laterReminders] = partition(
    pendingReminders,
    ({ firesAt }) => firesAt <= now,
  );
  pendingReminders = laterReminders;
  // After the computer resumes from sleep, some due reminders are for lessons that have started.
  dueReminders.filter(({ lessonStartsAt }) => lessonStartsAt > now).forEach(showReminder);
}

export async function configureNotifications(): Promise<void> {
  subscribeToClock(showDueReminders);
}

export async function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
  // A background tab's timers are throttled, so a due reminder may still be pending.
  showDueReminders();
  pendingReminders = reminders;
}

export async function clearNotifications(): Promise<void> {
  pendingReminders = [];
  shownNotifications.splice(0).forEach((notification) => notification.close());
}

export function subscribeToNotificationTaps(
  listener: (target: NotificationTarget) => void,
): () => void {
  tapListeners.add(listener);
  return () => void tapListeners.delete(listener);
}
