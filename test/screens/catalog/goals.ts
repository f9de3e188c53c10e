import type { Page } from '@playwright/test';

import type { SampleSchool } from '@/dev/seed';
import { addEvaluation, chooseGoalAction, getGoalPath } from '@/test/support/browser/goalSteps';

import type { CatalogScreen } from '../screenCatalog';

function createGoalScreen(
  name: string,
  goalKey: keyof SampleSchool['goalIds'],
  readyText: string,
  steps?: Pick<CatalogScreen, 'setUp' | 'openSheet'>,
): CatalogScreen {
  return {
    name,
    role: 'teacher',
    path: (school) => getGoalPath(school, goalKey),
    readyText,
    ...steps,
  };
}

function clickButton(name: string) {
  return (page: Page) => page.getByRole('button', { name }).first().click();
}

export const screens: CatalogScreen[] = [
  {
    name: 'goal-tab',
    role: 'teacher',
    path: (school) => `/students/${school.studentIds.mina}?tab=goals`,
    readyText: 'Behind aim',
  },
  {
    name: 'goal-caseload',
    role: 'teacher',
    path: '/plans?view=goals',
    readyText: 'Ready to mark achieved',
  },
  createGoalScreen('goal-detail', 'minaCoins', 'On track'),
  createGoalScreen('goal-detail-empty', 'avaGreeting', 'No evaluations yet'),
  createGoalScreen('goal-detail-review', 'theoBlends', 'Review teaching'),
  createGoalScreen('goal-detail-wording', 'avaSounds', 'On track'),
  createGoalScreen('goal-detail-achieved', 'minaSightWords', 'very proud'),
  createGoalScreen('goal-point', 'minaCoins', 'Dana Whitfield', {
    setUp: async (page) => {
      await page
        .getByRole('img', { name: '10 evaluations' })
        .click({ position: { x: 100, y: 145 } });
    },
  }),
  createGoalScreen('goal-add-evaluation', 'minaCoins', 'Last time', {
    openSheet: clickButton('Add evaluation'),
  }),
  createGoalScreen('goal-edit-evaluation', 'minaCoins', 'Delete evaluation', {
    openSheet: clickButton('Verbal cue'),
  }),
  createGoalScreen('goal-teaching-change', 'theoBlends', 'What changed?', {
    openSheet: clickButton('Note a change'),
  }),
  createGoalScreen('goal-menu', 'minaCoins', 'Drop goal', {
    openSheet: clickButton('More actions'),
  }),
  createGoalScreen('goal-achieved-prompt', 'theoTurns', 'Keep tracking', {
    setUp: (page) => addEvaluation(page, 4),
  }),
  createGoalScreen('goal-copy', 'avaSounds', 'Save goal', {
    setUp: async (page) => {
      await chooseGoalAction(page, 'Copy to another student');
      await page.getByRole('radio', { name: 'Owen Baker' }).click();
    },
  }),
  {
    name: 'goal-editor',
    role: 'teacher',
    path: (school) => `/students/${school.studentIds.mina}/goal-editor`,
    readyText: 'Save goal',
  },
  {
    name: 'goal-report',
    role: 'teacher',
    path: (school) => `/students/${school.studentIds.mina}/report`,
    readyText: '10 evaluations',
  },
  {
    name: 'goal-not-found',
    role: 'teacher',
    path: '/students/unknown/goals/unknown',
    readyText: 'We can’t find this goal',
  },
];
