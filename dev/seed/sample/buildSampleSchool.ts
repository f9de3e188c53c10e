import { mapValues } from 'es-toolkit/object';

import { assembleSchool } from '../assembleSchool';
import { createContext } from '../context';
import { buildRoster } from '../documents/roster';
import { buildSchoolAndMembers } from '../documents/school';
import {
  buildActiveSemester,
  buildPeriodTimes,
  buildPreviousSemester,
} from '../documents/semesters';
import { buildTimetables } from '../documents/timetables';
import type { SeededSchool, SeedOptions } from '../types';
import { buildAnnouncements } from './announcements';
import { buildCalendar } from './calendar';
import { SAMPLE_CLASSES } from './classes';
import { getSampleHandles, type SampleHandles } from './handles';
import { buildInviteCodes, type InviteCodeKey } from './inviteCodes';
import { SAMPLE_MEMBERS, SAMPLE_STAFF, SAMPLE_STUDENTS } from './people';
import { buildTeachingHistory } from './teaching';

export interface SampleSchool extends SeededSchool<keyof typeof SAMPLE_MEMBERS>, SampleHandles {
  semesterId: string;
  previousSemesterId: string;
  inviteCodes: Record<InviteCodeKey, string>;
}

const ROSTER = { classes: SAMPLE_CLASSES, students: SAMPLE_STUDENTS, staff: SAMPLE_STAFF };

const PREVIOUS_ROSTER = {
  classes: SAMPLE_CLASSES.filter(({ key }) => key === 'sunflower' || key === 'class32'),
  students: SAMPLE_STUDENTS.filter(({ key }) => key === 'ava'),
};

export function buildSampleSchool(options: SeedOptions): SampleSchool {
  const context = createContext(options, 'maple');
  const semester = buildActiveSemester(context);
  const previousSemester = buildPreviousSemester(context);
  const semesters = [previousSemester, semester];
  const current = buildTimetables(context, semester.id, ROSTER);
  const previous = buildTimetables(context, previousSemester.id, PREVIOUS_ROSTER);
  const inviteCodes = buildInviteCodes(context);

  const school = assembleSchool(context, SAMPLE_MEMBERS, {
    ...buildSchoolAndMembers(context, {
      name: 'Maple Grove Elementary',
      seatLimit: 15,
      members: Object.values(SAMPLE_MEMBERS),
      staff: SAMPLE_STAFF,
    }),
    inviteCodes: Object.values(inviteCodes),
    semesters,
    periodTimes: semesters.flatMap(buildPeriodTimes),
    ...buildCalendar(context, semester.id),
    ...buildRoster(context, ROSTER),
    timetables: [...previous.timetables, ...current.timetables],
    slots: [...previous.slots, ...current.slots],
    ...buildTeachingHistory(context, semester.id, current.slots),
    ...buildAnnouncements(context),
  });

  return {
    ...school,
    ...getSampleHandles(context, semester.id),
    semesterId: semester.id,
    previousSemesterId: previousSemester.id,
    inviteCodes: mapValues(inviteCodes, ({ code }) => code),
  };
}
