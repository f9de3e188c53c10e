import type { Page } from '@playwright/test';

import type { SampleSchool } from '@/dev/seed';
import type { Level } from '@/types/primitives';

import { touchDriver } from './inputDrivers';

export function getGoalPath(school: SampleSchool, goalKey: keyof SampleSchool['goalIds']): string {
  const goalId = school.goalIds[goalKey];
  const studentId = school.data.goals.find(({ id }) => id === goalId)?.studentId;
  return `/students/${studentId}/goals/${goalId}`;
}

/** Adds an evaluation dated today, from Goal Detail. */
export async function addEvaluation(page: Page, level: Level, driver = touchDriver): Promise<void> {
  await driver.pressControl(page.getByRole('button', { name: 'Add evaluation' }));
  await driver.pressControl(page.getByRole('radio', { name: `${level}, ` }));
  await driver.pressControl(page.getByRole('button', { name: 'Save evaluation' }));
}

export async function chooseGoalAction(page: Page, actionName: string): Promise<void> {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name: actionName }).click();
}
