import type { SampleSchool } from '@/dev/seed';
import {
  choosePlanAction,
  getLessonPath,
  getLevelButton,
  writeDayOff,
} from '@/test/support/browser/planSteps';

import type { CatalogScreen } from '../screenCatalog';

const COINS_GOAL = 'Counts coins up to one dollar';

function getMathLessonPath(school: SampleSchool) {
  return getLessonPath(school.mathLesson);
}

export const screens: CatalogScreen[] = [
  { name: 'plans', role: 'teacher', path: '/plans', readyText: 'Add plan' },
  {
    name: 'plans-outside-semester',
    role: 'teacher',
    path: '/plans?date=2027-01-13',
    readyText: /ended/,
  },
  {
    name: 'plans-day-off',
    role: 'teacher',
    path: '/plans',
    readyText: 'Falls on a day off',
    setUp: async (page, school) => {
      await writeDayOff(school, '2026-10-15', 'Snow day');
      await page.getByRole('button', { name: 'October 15: No school' }).click();
    },
  },
  {
    name: 'plans-copy-week',
    role: 'teacher',
    path: '/plans?date=2026-10-19',
    readyText: /New plans/,
    openSheet: (page) => page.getByRole('button', { name: 'Copy last week' }).click(),
  },
  { name: 'plan-search', role: 'teacher', path: '/plan-search', readyText: /^\d+ plans$/ },
  {
    name: 'plan-editor',
    role: 'teacher',
    path: (school) => `/plan-editor?date=2026-10-21&slotId=${school.mathLesson.slotId}`,
    readyText: COINS_GOAL,
  },
  {
    name: 'plan-editor-blank',
    role: 'teacher',
    path: '/plan-editor',
    readyText: 'Choose students',
  },
  {
    name: 'plan-menu',
    role: 'teacher',
    path: getMathLessonPath,
    readyText: 'Delete plan',
    openSheet: (page) => page.getByRole('button', { name: 'More actions' }).click(),
  },
  {
    name: 'plan-duplicate',
    role: 'teacher',
    path: getMathLessonPath,
    readyText: 'Choose a lesson',
    openSheet: (page) => choosePlanAction(page, 'Duplicate to another lesson'),
  },
  {
    name: 'plan-repeat',
    role: 'teacher',
    path: getMathLessonPath,
    readyText: 'Repeat until',
    openSheet: (page) => choosePlanAction(page, 'Repeat weekly'),
  },
  { name: 'lesson', role: 'teacher', path: getMathLessonPath, readyText: COINS_GOAL },
  {
    name: 'lesson-taught',
    role: 'teacher',
    path: (school) => getLessonPath({ ...school.mathLesson, date: '2026-10-07' }),
    readyText: COINS_GOAL,
  },
  {
    name: 'lesson-future',
    role: 'teacher',
    path: (school) => getLessonPath({ ...school.mathLesson, date: '2026-10-21' }),
    readyText: COINS_GOAL,
  },
  {
    name: 'lesson-comment',
    role: 'teacher',
    path: getMathLessonPath,
    readyText: 'Score and comment',
    setUp: async (page) => {
      await getLevelButton(page, COINS_GOAL, 2).click();
      await page.getByRole('button', { name: `Comment on ${COINS_GOAL}` }).click();
    },
  },
  {
    name: 'lesson-reflection',
    role: 'teacher',
    path: getMathLessonPath,
    readyText: 'How did it go?',
    setUp: (page) => page.getByRole('button', { name: 'Mark as taught' }).click(),
  },
  { name: 'lesson-staff', role: 'aide', path: getMathLessonPath, readyText: 'Support staff' },
  {
    name: 'lesson-not-found',
    role: 'teacher',
    path: '/lessons/2026-13-45/unknown',
    readyText: 'Lesson not found',
  },
];
