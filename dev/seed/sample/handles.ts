import { mapValues } from 'es-toolkit/object';

import { getSlotId, getTimetableId } from '@/lib/documents/ids';
import { getWeekday } from '@/lib/time/dates';
import type { IsoDate } from '@/types/primitives';

import { getIdsByKey, getSeedId, type SeedContext } from '../context';
import { getPlanId } from '../documents/plans';
import { SAMPLE_ANNOUNCEMENTS } from './announcements';
import { getShortDayDate } from './calendar';
import { SAMPLE_CLASSES } from './classes';
import { SAMPLE_GOALS } from './goals';
import { SAMPLE_MEMBERS, SAMPLE_STAFF, SAMPLE_STUDENTS } from './people';

const MATH_PERIOD = 2;

type IdsByKey<Definitions extends readonly { key: string }[]> = Record<
  Definitions[number]['key'],
  string
>;

export interface SampleHandles {
  studentIds: IdsByKey<typeof SAMPLE_STUDENTS>;
  classIds: IdsByKey<typeof SAMPLE_CLASSES>;
  staffIds: IdsByKey<typeof SAMPLE_STAFF>;
  goalIds: IdsByKey<typeof SAMPLE_GOALS>;
  announcementIds: IdsByKey<typeof SAMPLE_ANNOUNCEMENTS>;
  /** The active semester's timetables. */
  timetableIds: IdsByKey<typeof SAMPLE_STUDENTS | typeof SAMPLE_CLASSES>;
  shortDayDate: IsoDate;
  /** The main teacher's period 2 on the date that Today shows: planned, and not yet scored. */
  mathLesson: { date: IsoDate; slotId: string; planId: string };
}

export function getSampleHandles(context: SeedContext, semesterId: string): SampleHandles {
  const studentIds = getIdsByKey(context, SAMPLE_STUDENTS);
  const classIds = getIdsByKey(context, SAMPLE_CLASSES);
  const timetableIds = {
    ...mapValues(studentIds, (ownerId) =>
      getTimetableId({ semesterId, ownerType: 'student', ownerId }),
    ),
    ...mapValues(classIds, (ownerId) =>
      getTimetableId({ semesterId, ownerType: 'class', ownerId }),
    ),
  };
  const date = context.lessonDate;
  const teacherId = getSeedId(context, SAMPLE_MEMBERS.teacher.key);
  const slotId = getSlotId({
    timetableId: timetableIds.sunflower,
    ownerType: 'class',
    weekday: getWeekday(context.today) ?? 1,
    period: MATH_PERIOD,
    location: 'special',
  });
  return {
    studentIds,
    classIds,
    staffIds: getIdsByKey(context, SAMPLE_STAFF),
    goalIds: getIdsByKey(context, SAMPLE_GOALS),
    announcementIds: getIdsByKey(context, SAMPLE_ANNOUNCEMENTS),
    timetableIds,
    shortDayDate: getShortDayDate(context),
    mathLesson: { date, slotId, planId: getPlanId({ teacherId, date, period: MATH_PERIOD }) },
  };
}
