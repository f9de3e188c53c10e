import { uniqBy } from 'es-toolkit/array/uniqBy';

import { MINUTE_MS } from '@/constants/time';
import { formatTime } from '@/lib/format/times';
import { getPublicLessonText, type UserSchedule } from '@/lib/schedule/publicLesson';
import type { Lesson } from '@/lib/schedule/types';
import { getActiveUserDay } from '@/lib/schedule/userDay';
import { createNameRedactor } from '@/lib/text/nameRedaction';
import { addDays, listDates } from '@/lib/time/dates';
import { getInstant, getZonedDateTime } from '@/lib/time/zones';
import { translate } from '@/locales/translate';
import type { Reminder } from '@/types/notifications';
import type { EpochMillis, IsoDate } from '@/types/primitives';

const REMINDER_DAY_COUNT = 7;
/** iOS silently discards pending notifications beyond this count. */
const MAX_REMINDER_COUNT = 64;

/** One reminder for each start time of the user's own lessons after `now`, soonest first. */
export function listReminders(
  { schedule, user, timeZone, students }: UserSchedule,
  leadMinutes: number,
  now: EpochMillis,
  maxCount: number = MAX_REMINDER_COUNT,
): Reminder[] {
  const redactNames = createNameRedactor(students);

  function createReminder(date: IsoDate, lesson: Lesson): Reminder {
    const { subject, room } = getPublicLessonText(lesson, redactNames);
    const lessonStartsAt = getInstant(date, lesson.start, timeZone);
    // An absolute time stays correct if the notification is delivered or read late.
    const startText = translate('notifications.startsAt', { time: formatTime(lesson.start) });
    return {
      id: `reminder-${date}T${lesson.start}`,
      firesAt: lessonStartsAt - leadMinutes * MINUTE_MS,
      lessonStartsAt,
      title: subject,
      body: room ? `${startText} · ${room}` : startText,
      target: { kind: 'lesson', date, slotId: lesson.slotId },
    };
  }

  const today = getZonedDateTime(now, timeZone).date;
  const reminders: Reminder[] = [];
  for (const date of listDates({ startDate: today, endDate: addDays(today, REMINDER_DAY_COUNT) })) {
    const lessons = uniqBy(getActiveUserDay(schedule, user, date).ownLessons, ({ start }) => start);
    const dayReminders = lessons.map((lesson) => createReminder(date, lesson));
    reminders.push(...dayReminders.filter(({ firesAt }) => firesAt > now));
    if (reminders.length >= maxCount) break;
  }
  return reminders.slice(0, maxCount);
}
