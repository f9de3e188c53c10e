import { expect, type Page } from '@playwright/test';

import { formatWeekday } from '@/lib/format/dates';
import type { BellSchedule, PeriodSpan } from '@/types/calendar';

interface NamedRange {
  name: string;
  startDate: string;
  endDate: string;
}

async function fillNamedRange(page: Page, { name, startDate, endDate }: NamedRange) {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('First day', { exact: true }).fill(startDate);
  await page.getByLabel('Last day', { exact: true }).fill(endDate);
}

export async function submitSemesterForm(page: Page, semester: NamedRange) {
  await fillNamedRange(page, semester);
  await page.getByRole('button', { name: 'Save semester' }).tap();
}

export async function saveCalendarEntry(page: Page) {
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function markDaysOff(page: Page, daysOff: NamedRange) {
  await page.getByRole('button', { name: 'Mark dates' }).tap();
  await fillNamedRange(page, daysOff);
  await saveCalendarEntry(page);
}

/** `dayLabel` names an unmarked day of the displayed month: "Thursday, October 15". */
export async function assignSchedule(page: Page, dayLabel: string, scheduleName: string) {
  await page.getByRole('button', { name: dayLabel }).tap();
  await page.getByRole('radio', { name: scheduleName }).tap();
  await saveCalendarEntry(page);
}

export async function generateDefaultPeriods(page: Page) {
  await page.getByRole('button', { name: 'Generate periods' }).tap();
  await page.getByRole('button', { name: 'Use these times' }).tap();
}

export async function fillPeriodTimes(page: Page, periods: readonly PeriodSpan[]) {
  for (const { number, start, end } of periods) {
    await page.getByLabel(`Period ${number} starts`).fill(start);
    await page.getByLabel(`Period ${number} ends`).fill(end);
  }
}

export async function addBellSchedule(page: Page, schedule: BellSchedule) {
  await page.getByRole('button', { name: 'New bell schedule' }).tap();
  await page.getByLabel('Name', { exact: true }).fill(schedule.name);
  if (schedule.everyday) await page.getByRole('radio', { name: 'Every day' }).tap();
  if (schedule.weekdays.length > 0) await page.getByRole('radio', { name: 'Every week' }).tap();
  const weekdayNames = schedule.weekdays.map((weekday) => formatWeekday(weekday, 'short'));
  for (const name of [...weekdayNames, ...schedule.grades.map(String)]) {
    await page.getByRole('checkbox', { name, exact: true }).tap();
  }
  await page.getByRole('button', { name: 'Add schedule' }).tap();
  await fillPeriodTimes(page, schedule.periods);
}

export async function savePeriodTimes(page: Page) {
  const saveButton = page.getByRole('button', { name: 'Save period times' });
  await saveButton.tap();
  await expect(saveButton).toBeHidden();
}
