import * as v from 'valibot';

import { LEVELS } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import {
  createDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '@/lib/validation/fields';
import { translate } from '@/locales/translate';
import type { IsoDate, Level } from '@/types/primitives';
import type { GoalEvaluation, TeachingChange } from '@/types/teaching';

export type EvaluationContent = Pick<GoalEvaluation, 'level' | 'comment' | 'date'>;

export interface EvaluationFormValues {
  level: Level | null;
  comment: string;
  date: IsoDate | null;
}

export const scoreSchema = v.object({
  level: v.pipe(
    v.nullable(v.picklist(LEVELS)),
    v.picklist(LEVELS, translate('goals.evaluation.levelRequired')),
  ),
  comment: createOptionalTextSchema(LIMITS.mediumTextLength),
});

/** A date on or before `today`. */
export function createPastDateSchema(today: IsoDate): v.GenericSchema<IsoDate | null, IsoDate> {
  return v.pipe(
    createDateSchema(),
    v.check((date) => date <= today, translate('goals.evaluation.dateInFuture')),
  );
}

export function createEvaluationSchema(
  today: IsoDate,
): v.GenericSchema<EvaluationFormValues, EvaluationContent> {
  return v.object({ ...scoreSchema.entries, date: createPastDateSchema(today) });
}

export function createTeachingChangeSchema(
  today: IsoDate,
): v.GenericSchema<{ note: string; date: IsoDate | null }, TeachingChange> {
  return v.object({
    note: createRequiredTextSchema(
      LIMITS.mediumTextLength,
      translate('goals.teachingChange.noteRequired'),
    ),
    date: createPastDateSchema(today),
  });
}
