import * as v from 'valibot';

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
): v.GenericSchema<GoalFormValues, GoalContent> {
  return v.pipe(
    v.object({
      text: createRequiredTextSchema(LIMITS.mediumTextLength, translate('goals.form.textRequired')),
      area: v.picklist(GOAL_AREAS),
      targetDate: v.pipe(
        createDateSchema(),
        v.check(
          (date) => date >= today || date === storedTargetDate,
          translate('goals.form.targetInPast'),
        ),
      ),
      baselineLevel: v.nullable(v.picklist(LEVELS)),
      baselineDate: createPastDateSchema(today),
      levelLabels: v.array(createOptionalTextSchema()),
    }),
    v.forward(
      v.check(
        ({ baselineLevel, baselineDate, targetDate }) =>
          baselineLevel === null || baselineDate < targetDate,
        translate('goals.form.targetBeforeBaseline'),
      ),
      ['targetDate'],
    ),
    v.transform(({ baselineLevel, baselineDate, levelLabels, ...fields }) => ({
      ...fields,
      baseline: baselineLevel === null ? null : { date: baselineDate, level: baselineLevel },
      levelLabels: levelLabels.some(Boolean) ? levelLabels : null,
    })),
  );
}
