import { expect, type Page } from '@playwright/test';

import type { SampleSchool } from '@/dev/seed';

import { queryDocuments } from './database';

export function getRecordsPath(school: SampleSchool) {
  return `/students/${school.studentIds.mina}?tab=records`;
}

/** Starts from a student's Records tab, and leaves the editor open. */
export async function typeRecord(page: Page, text: string) {
  await page.getByRole('button', { name: 'Add record' }).tap();
  await page.getByLabel('What happened?').fill(text);
}

/** Starts from a student's Records tab, and returns to it. */
export async function addRecord(page: Page, text: string) {
  await typeRecord(page, text);
  await page.getByRole('button', { name: 'Save record' }).tap();
  await expect(getRecordCard(page, text)).toBeVisible();
}

export function getRecordCard(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text });
}

export function queryRecords({ schoolId }: SampleSchool, text: string) {
  return queryDocuments('records', { schoolId, text });
}
