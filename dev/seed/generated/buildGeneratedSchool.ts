import { range } from 'es-toolkit/math';

import type { IsoDate } from '@/types/primitives';

import { getItem } from '../arrays';
import { assembleSchool } from '../assembleSchool';
import { createContext, getRelativeDate, getSeedId } from '../context';
import type { MemberDefinition } from '../definitions';
import { buildGoals } from '../documents/goals';
import { listLessons } from '../documents/lessons';
import { buildPlans, getPlanId } from '../documents/plans';
import { buildRecords } from '../documents/records';
import { buildRoster } from '../documents/roster';
import { buildSchoolAndMembers } from '../documents/school';
import { buildActiveSemester, buildPeriodTimes, listSchoolDates } from '../documents/semesters';
import { buildTimetables } from '../documents/timetables';
import { createRandom } from '../random';
import { buildAnnouncements } from '../sample/announcements';
import { buildInviteCodes } from '../sample/inviteCodes';
import { SAMPLE_MEMBERS } from '../sample/people';
import type { SeededSchool, SeedOptions } from '../types';
import { generateExtraEvaluations, generateGoals, generateRecords } from './generateHistory';
import { generateName, generateRoster } from './generateRoster';

const SIZES = {
  usual: { teacherCount: 3, recordsPerStudent: 20, measuredRecordCount: 100 },
  large: { teacherCount: 30, recordsPerStudent: 97, measuredRecordCount: 1_000 },
};
const MEASURED_EVALUATION_COUNT = 500;

export interface GeneratedSchoolOptions extends SeedOptions {
  size: keyof typeof SIZES;
  randomSeed: number;
}

export interface GeneratedSchool extends SeededSchool {
  semesterId: string;
  /** Documents of `accounts.teacher` for the benchmark to open. */
  measured: {
    /** The student with the most records. */
    studentId: string;
    /** That student's goal with 500 evaluations. */
    goalId: string;
    classId: string;
    timetableId: string;
    staffId: string;
    lesson: { date: IsoDate; slotId: string; planId: string };
  };
}

export function buildGeneratedSchool(options: GeneratedSchoolOptions): GeneratedSchool {
  const context = createContext(options, options.size);
  const random = createRandom(String(options.randomSeed));
  const { teacherCount, recordsPerStudent, measuredRecordCount } = SIZES[options.size];

  // The measured teacher is first, so index 0 of each list below belongs to that teacher.
  const { admin, teacher, coTeacher, aide } = SAMPLE_MEMBERS;
  const namedTeachers = [teacher, coTeacher];
  const generatedTeachers = range(namedTeachers.length, teacherCount).map(
    (index): MemberDefinition => ({
      key: `teacher${index}`,
      displayName: generateName(random),
      role: 'teacher',
    }),
  );
  const teachers = [...namedTeachers, ...generatedTeachers];
  const roster = generateRoster(
    random,
    teachers.map(({ key }) => key),
  );
  const linkedStaff = { ...getItem(roster.staff, 0), name: aide.displayName, memberKey: aide.key };
  const staff = [linkedStaff, ...roster.staff.slice(1)];

  const semester = buildActiveSemester(context);
  const schoolDates = listSchoolDates(context);
  const { timetables, slots } = buildTimetables(context, semester.id, roster);
  const lessons = listLessons(context, roster.students, slots, schoolDates);
  const teacherId = getSeedId(context, teacher.key);
  const lastWeekStart = getRelativeDate(context, -1, 1);
  const plannedLessons = lessons.filter(
    (lesson) => lesson.teacherId === teacherId || lesson.date >= lastWeekStart,
  );
  const todayLessons = lessons.filter(
    (lesson) => lesson.teacherId === teacherId && lesson.date === context.lessonDate,
  );

  const goalDefinitions = roster.students.flatMap((student) => generateGoals(random, student));
  const { goals, goalEvaluations } = buildGoals(context, goalDefinitions, lessons);
  const goal = getItem(goals, 0);
  const extraEvaluations = generateExtraEvaluations(
    random,
    goalEvaluations.filter(({ goalId }) => goalId === goal.id),
    MEASURED_EVALUATION_COUNT,
  );
  const recordDefinitions = roster.students.flatMap((student, index) =>
    generateRecords(random, student, index === 0 ? measuredRecordCount : recordsPerStudent),
  );

  const accountMembers = { admin, teacher, aide };
  const school = assembleSchool(context, accountMembers, {
    ...buildSchoolAndMembers(context, {
      name: 'Oak Valley School',
      seatLimit: 100,
      members: [admin, ...teachers, aide],
      staff,
    }),
    inviteCodes: Object.values(buildInviteCodes(context)),
    semesters: [semester],
    periodTimes: buildPeriodTimes(semester),
    ...buildRoster(context, { ...roster, staff }),
    timetables,
    slots,
    goals,
    goalEvaluations: [...goalEvaluations, ...extraEvaluations],
    ...buildPlans(context, goalDefinitions, plannedLessons),
    records: buildRecords(context, recordDefinitions, schoolDates),
    ...buildAnnouncements(context),
  });

  const timetable = getItem(timetables, 0);
  const lesson = getItem(todayLessons, 0);
  return {
    ...school,
    semesterId: semester.id,
    measured: {
      studentId: goal.studentId,
      goalId: goal.id,
      classId: timetable.ownerId,
      timetableId: timetable.id,
      staffId: getSeedId(context, linkedStaff.key),
      lesson: { date: lesson.date, slotId: lesson.slotId, planId: getPlanId(lesson) },
    },
  };
}
