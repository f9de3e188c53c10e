import type { Page } from '@playwright/test';

import type { SampleSchool } from '@/dev/seed';
import { writeDocuments } from '@/dev/seed/writeSchool';

import { buildCalendarDay } from '../builders';

export function getLessonPath({ date, slotId }: { date: string; slotId: string }) {
  return `/lessons/${date}/${slotId}`;
}

export function getLevelButton(page: Page, goalText: string, level: number) {
  return page.getByRole('radiogroup', { name: goalText }).getByRole('radio').nth(level);
}

/** `dateLabel` is a long date such as "Monday, October 12". */
export function getPlannerCard(page: Page, dateLabel: string, subject: string) {
  return page
    .getByRole('group', { name: dateLabel })
    .getByRole('button')
    .filter({ has: page.getByText(subject, { exact: true }) });
}

export async function choosePlanAction(page: Page, actionLabel: string) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name: actionLabel }).click();
}

export async function writeDayOff(
  { schoolId, semesterId }: SampleSchool,
  date: string,
  name: string,
) {
  const dayOff = buildCalendarDay({
    id: `${schoolId}-${date}`,
    schoolId,
    semesterId,
    startDate: date,
    endDate: date,
    name,
    updatedAt: Date.now(),
  });
  await writeDocuments({ calendarDays: [dayOff] });
}
