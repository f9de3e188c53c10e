import type { Page } from '@playwright/test';

import { LOCATION_TYPES } from '@/constants/enums';
import { expect, queryDocuments, test, buildStudentSchool } from '@/test/support/browser';
import type { Slot } from '@/types/timetable';

const CLASH_BORDER = '2px solid rgb(220, 38, 38)';
const SUBJECTS = { inclusive: 'Science', special: 'Speech' };

function buildMondayClash(ownerType: Slot['ownerType'], period: number) {
  return LOCATION_TYPES.map((location) => ({
    ownerType,
    location,
    period,
    subject: SUBJECTS[location],
  }));
}

function getClashCell(page: Page, gridName: string) {
  return page
    .getByRole('group', { name: gridName })
    .getByRole('button', { name: /^Monday, period 3: .*clash/ });
}

for (const ownerType of ['class', 'student'] as const) {
  test(`acceptance 4: two ${ownerType} slots in one period get a red border in both grids`, async ({
    seedSchool,
    openApp,
  }) => {
    const { teacher } = await seedSchool(
      buildStudentSchool({ slots: buildMondayClash(ownerType, 3) }),
    );
    const page = await openApp(teacher, '/compare');
    await page.getByRole('radio', { name: 'Mina Kang' }).tap();

    for (const gridName of ['Inclusive class 3-1', 'Special class Sunflower']) {
      const cell = getClashCell(page, gridName);
      await expect(cell.locator('> div')).toHaveCSS('border', CLASH_BORDER);
      await expect(cell.locator('svg')).toBeVisible();
    }
  });
}

test('tapping a clash resolves only that period', async ({ seedSchool, openApp }) => {
  const { teacher, studentId } = await seedSchool(
    buildStudentSchool({
      slots: [...buildMondayClash('class', 3), ...buildMondayClash('class', 4)],
    }),
  );
  const page = await openApp(teacher, `/compare?studentId=${studentId}`);
  await getClashCell(page, 'Inclusive class 3-1').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Special class Sunflower' }).tap();

  await expect(
    page.getByRole('img', { name: 'Monday, period 3: Science, pulled out' }),
  ).toBeVisible();
  await expect
    .poll(() => queryDocuments('slots', { ownerId: studentId }))
    .toMatchObject([{ period: 3, location: 'special', inherited: true }]);
});

test('Undo reverts Resolve all for both kinds of clash', async ({ seedSchool, openApp }) => {
  const { teacher, studentId } = await seedSchool(
    buildStudentSchool({
      slots: [...buildMondayClash('class', 3), ...buildMondayClash('student', 4)],
    }),
  );
  const page = await openApp(teacher, `/compare?studentId=${studentId}`);
  await page.getByRole('button', { name: 'Resolve all' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Inclusive class 3-1' }).tap();
  await expect(page.getByRole('button', { name: /^Monday.*clash/ })).toHaveCount(0);
  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect
    .poll(() => queryDocuments('timetables', { ownerId: studentId }))
    .toMatchObject([{ version: 3 }]);
  expect(await queryDocuments('slots', { ownerId: studentId })).toMatchObject([
    { period: 4, subject: 'Science' },
    { period: 4, subject: 'Speech' },
  ]);
});

test('an aide sees a clash and whom to ask, without a way to resolve it', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(
    sampleSchool.accounts.aide,
    `/compare?studentId=${sampleSchool.studentIds.mina}`,
  );

  await expect(page.getByText('1 clash: Monday, period 3')).toBeVisible();
  await expect(page.getByText('Ask Dana Whitfield')).toBeVisible();
  await expect(page.getByRole('button', { name: /Resolve|clash|Edit/ })).toHaveCount(0);
});
