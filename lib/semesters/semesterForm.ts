import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import type { DateRange } from '@/lib/time/dates';
import { createIssueCheck } from '@/lib/validation/fieldIssue';
import { createDateSchema, createRequiredTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

import { findSemesterDateIssue } from './dateIssues';

export interface SemesterInput {
  name: string;
  startDate: IsoDate | null;
  endDate: IsoDate | null;
  /** Applies only to a new semester. */
  copiesPeriods: boolean;
}

export type SemesterValues = SemesterInput & DateRange;

export function createSemesterSchema(
  otherSemesters: readonly Semester[],
): v.GenericSchema<SemesterInput, SemesterValues> {
  return v.pipe(
    v.object({
      name: createRequiredTextSchema(
        LIMITS.shortTextLength,
        translate('semesters.editor.nameRequired'),
      ),
      startDate: createDateSchema(),
      endDate: createDateSchema(),
      copiesPeriods: v.boolean(),
    }),
    createIssueCheck((range) => findSemesterDateIssue(range, otherSemesters)),
  );
}

export function getSemesterInput(semester: Semester | undefined): SemesterInput {
  return {
    name: semester?.name ?? '',
    startDate: semester?.startDate ?? null,
    endDate: semester?.endDate ?? null,
    copiesPeriods: true,
  };
}
