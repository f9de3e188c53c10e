import type { Level, LocationType, Role, Weekday } from '@/types/primitives';
import type { Goal, GoalArea, RecordCategory } from '@/types/teaching';

export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5];

export const LEVELS: readonly Level[] = [0, 1, 2, 3, 4];

export const HIGHEST_LEVEL: Level = 4;

export const ROLES: readonly Role[] = ['admin', 'teacher', 'staff'];

export const LOCATION_TYPES: readonly LocationType[] = ['inclusive', 'special'];

export const GOAL_AREAS: readonly GoalArea[] = [
  'academic',
  'communication',
  'social',
  'behavior',
  'dailyLiving',
  'motor',
  'other',
];

export const GOAL_STATUSES: readonly Goal['status'][] = ['active', 'achieved', 'dropped'];

export const RECORD_CATEGORIES: readonly RecordCategory[] = [
  'behavior',
  'academic',
  'dailyLiving',
  'communication',
  'other',
];

export const TEACHING_ROLES: readonly Role[] = ['admin', 'teacher'];

export const ADMIN_ROLES: readonly Role[] = ['admin'];
