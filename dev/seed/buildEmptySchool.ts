import { assembleSchool } from './assembleSchool';
import { createContext } from './context';
import type { MemberDefinition } from './definitions';
import { buildSchoolAndMembers } from './documents/school';
import { buildActiveSemester, buildPeriodTimes } from './documents/semesters';
import type { SeededSchool, SeedOptions } from './types';

export interface EmptySchoolOptions extends SeedOptions {
  /** Adds an active semester with six periods. */
  withSemester?: boolean;
}

export interface EmptySchool extends SeededSchool {
  /** Null unless `withSemester` is true. */
  semesterId: string | null;
}

const MEMBERS = {
  admin: { key: 'admin', displayName: 'Helen Park', role: 'admin' },
  teacher: { key: 'teacher', displayName: 'Tom Rivera', role: 'teacher' },
  aide: { key: 'aide', displayName: 'Nina Foster', role: 'staff' },
} satisfies Record<string, MemberDefinition>;

export function buildEmptySchool(options: EmptySchoolOptions): EmptySchool {
  const context = createContext(options, 'cedar');
  const semesters = options.withSemester ? [buildActiveSemester(context)] : [];
  const school = assembleSchool(context, MEMBERS, {
    ...buildSchoolAndMembers(context, {
      name: 'Cedar Hill School',
      seatLimit: 10,
      members: Object.values(MEMBERS),
      staff: [],
    }),
    semesters,
    periodTimes: semesters.flatMap(buildPeriodTimes),
  });
  return { ...school, semesterId: semesters[0]?.id ?? null };
}
