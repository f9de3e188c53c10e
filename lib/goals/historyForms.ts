import * as z from 'zod/mini';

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

export const scoreSchema = z.object({
  level: z.pipe(
    z.nullable(z.literal(LEVELS)),
    z.literal(LEVELS, translate('goals.evaluation.levelRequired')),
  ),
  comment: createOptionalTextSchema(LIMITS.mediumTextLength),
});

/** A date on or before `today`. */
export function createPastDateSchema(today: IsoDate): z.ZodMiniType<IsoDate, IsoDate | null> {
  return createDateSchema().check(
    z.refine((date) => date <= today, translate('goals.evaluation.dateInFuture')),
  );
}

export function createEvaluationSchema(
  today: IsoDate,
): z.ZodMiniType<EvaluationContent, EvaluationFormValues> {
  return z.extend(scoreSchema, { date: createPastDateSchema(today) });
}

export function createTeachingChangeSchema(
  today: IsoDate,
): z.ZodMiniType<TeachingChange, { note: string; date: IsoDate | null }> {
  return z.object({
    note: createRequiredTextSchema(
      LIMITS.mediumTextLength,
      translate('goals.teachingChange.noteRequired'),
    ),
    date: createPastDateSchema(today),
  });
}
