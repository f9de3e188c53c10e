import type { EpochMillis, IsoDate } from './primitives';
import type { PushTarget } from './push';

/** `unsupported` occurs only in browsers. */
export type NotificationPermissionStatus = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export type NotificationTarget = PushTarget | { kind: 'lesson'; date: IsoDate; slotId: string };

export interface Reminder {
  /** Derived from the lesson's date and start time, so scheduling it again replaces it. */
  id: string;
  firesAt: EpochMillis;
  lessonStartsAt: EpochMillis;
  title: string;
  body: string;
  target: NotificationTarget;
}
