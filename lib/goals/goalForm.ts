import * as z from 'zod/mini';

import { GOAL_AREAS, LEVELS } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import {
  createDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '@/lib/validation/fields';
import { translate } from '@/locales/translate';
import type { IsoDate, Level } from '@/types/primitives';
import type { Goal, GoalArea } from '@/types/teaching';

import { createPastDateSchema } from './historyForms';

export type GoalContent = Pick<Goal, 'text' | 'area' | 'targetDate' | 'baseline' | 'levelLabels'>;

export interface GoalFormValues {
  text: string;
  area: GoalArea;
  targetDate: IsoDate | null;
  baselineLevel: Level | null;
  /** Ignored while `baselineLevel` is null. */
  baselineDate: IsoDate | null;
  levelLabels: string[];
}

export function getGoalFormValues(content: Partial<GoalContent>, today: IsoDate): GoalFormValues {
  return {
    text: content.text ?? '',
    area: content.area ?? 'academic',
    targetDate: content.targetDate ?? null,
    baselineLevel: content.baseline?.level ?? null,
    baselineDate: content.baseline?.date ?? today,
    levelLabels: LEVELS.map((level) => content.levelLabels?.[level] ?? ''),
  };
}

/** `storedTargetDate` stays valid after it has passed, so that an overdue goal can be edited. */
export function createGoalSchema(
  today: IsoDate,
  storedTargetDate?: IsoDate,
): z.ZodMiniType<GoalContent, GoalFormValues> {
  const formSchema = z
    .object({
      text: createRequiredTextSchema(LIMITS.mediumTextLength, translate('goals.form.textRequired')),
      area: z.enum(GOAL_AREAS),
      targetDate: createDateSchema().check(
        z.refine(
          (date) => date >= today || date === storedTargetDate,
          translate('goals.form.targetInPast'),
        ),
      ),
      baselineLevel: z.nullable(z.literal(LEVELS)),
      baselineDate: createPastDateSchema(today),
      levelLabels: z.array(createOptionalTextSchema()),
    })
    .check(
      z.refine(
        ({ baselineLevel, baselineDate, targetDate }) =>
          baselineLevel === null || baselineDate < targetDate,
        { path: ['targetDate'], error: translate('goals.form.targetBeforeBaseline') },
      ),
    );
  return z.pipe(
    formSchema,
    z.transform(({ baselineLevel, baselineDate, levelLabels, ...fields }) => ({
      ...fields,
      baseline: baselineLevel === null ? null : { date: baselineDate, level: baselineLevel },
      levelLabels: levelLabels.some(Boolean) ? levelLabels : null,
    })),
  );
}
