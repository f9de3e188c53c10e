import { clamp, range } from 'es-toolkit/math';

import { HIGHEST_LEVEL, LEVELS } from '@/constants/enums';

import { getItem } from '../arrays';
import type { GoalDefinition, RecordDefinition, StudentDefinition } from '../definitions';
import type { Random } from '../random';
import { SAMPLE_GOALS } from '../sample/goals';
import { SAMPLE_RECORDS } from '../sample/records';
import type { Draft } from '../types';

const GOALS_PER_STUDENT = 5;
const EVALUATIONS_PER_GOAL = 20;
/** The active semester always has six complete weeks before `lessonDate`. */
const PAST_SCHOOL_DAY_COUNT = 30;

function generateLevels(random: Random): GoalDefinition['levels'] {
  const finalLevel = random.pickInteger(1, HIGHEST_LEVEL);
  return range(EVALUATIONS_PER_GOAL).map((index) => {
    const trendLevel = Math.round((finalLevel * index) / EVALUATIONS_PER_GOAL);
    return getItem(LEVELS, clamp(trendLevel + random.pickInteger(-1, 1), 0, HIGHEST_LEVEL));
  });
}

export function generateGoals(random: Random, student: StudentDefinition): GoalDefinition[] {
  return range(GOALS_PER_STUDENT).map((index) => {
    const { text, area, comments } = random.pickItem<GoalDefinition>(SAMPLE_GOALS);
    return {
      key: `${student.key}-goal${index}`,
      studentKey: student.key,
      text,
      area,
      subject: random.pickItem(student.pullOutSubjects),
      daysUntilTarget: random.pickInteger(-5, 90),
      levels: generateLevels(random),
      comments,
    };
  });
}

export function generateRecords(
  random: Random,
  student: StudentDefinition,
  recordCount: number,
): RecordDefinition[] {
  return range(recordCount).map(() => ({
    ...random.pickItem(SAMPLE_RECORDS),
    studentKey: student.key,
    authorKey: student.ownerKey,
    schoolDaysAgo: random.pickInteger(1, PAST_SCHOOL_DAY_COUNT),
  }));
}

/** Returns the evaluations outside lessons that bring one goal's `evaluations` to `totalCount`. */
export function generateExtraEvaluations(
  random: Random,
  evaluations: readonly Draft<'goalEvaluations'>[],
  totalCount: number,
): Draft<'goalEvaluations'>[] {
  return range(evaluations.length, totalCount).map((index) => {
    const source = random.pickItem(evaluations);
    return {
      ...source,
      id: `${source.goalId}-evaluation${index}`,
      level: random.pickItem(LEVELS),
      period: null,
      subject: '',
      createdAt: source.createdAt + index,
    };
  });
}
