import { expect, type Page } from '@playwright/test';

import { formatWeekday } from '@/lib/format/dates';
import type { BellSchedule, PeriodSpan } from '@/types/calendar';

import { touchDriver } from './inputDrivers';

interface NamedRange {
  name: string;
  startDate: string;
  endDate: string;
}

async function fillNamedRange(
  page: Page,
  { name, startDate, endDate }: NamedRange,
  driver = touchDriver,
) {
  await driver.fillField(page.getByLabel('Name', { exact: true }), name);
  await driver.fillField(page.getByLabel('First day', { exact: true }), startDate);
  await driver.fillField(page.getByLabel('Last day', { exact: true }), endDate);
}

export async function submitSemesterForm(page: Page, semester: NamedRange, driver = touchDriver) {
  await fillNamedRange(page, semester, driver);
  await driver.pressControl(page.getByRole('button', { name: 'Save semester' }));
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

export async function generateDefaultPeriods(page: Page, driver = touchDriver) {
  await driver.pressControl(page.getByRole('button', { name: 'Generate periods' }));
  await driver.pressControl(page.getByRole('button', { name: 'Use these times' }));
}

export async function fillPeriodTimes(
  page: Page,
  periods: readonly PeriodSpan[],
  driver = touchDriver,
) {
  for (const { number, start, end } of periods) {
    await driver.fillField(page.getByLabel(`Period ${number} starts`), start);
    await driver.fillField(page.getByLabel(`Period ${number} ends`), end);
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

export async function savePeriodTimes(page: Page, driver = touchDriver) {
  const saveButton = page.getByRole('button', { name: 'Save period times' });
  await driver.pressControl(saveButton);
  await expect(saveButton).toBeHidden();
}
