import type { NameRedactor } from '@/lib/text/nameRedaction';
import { getLessonTitle } from '@/lib/today/lessonText';

import type { ScheduleUser } from './dayEntries';
import type { Lesson, Schedule } from './types';

/** The input of reminders and widgets. */
export interface UserSchedule {
  schedule: Schedule;
  user: ScheduleUser;
  timeZone: string;
  /** Every student that the user can read, including archived ones. */
  students: readonly { name: string }[];
}

/** The text of `lesson` that may appear outside the app, on a lock screen or home screen. */
export function getPublicLessonText(
  lesson: Lesson,
  redactNames: NameRedactor,
): Pick<Lesson, 'subject' | 'room'> {
  return {
    subject: getLessonTitle({ ...lesson, subject: redactNames(lesson.subject) }),
    room: redactNames(lesson.room),
  };
}
