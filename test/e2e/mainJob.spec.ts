import type { Page } from '@playwright/test';

import {
  createSubscriptionCode,
  createUniqueId,
  expect,
  getSchoolInstant,
  queryDocuments,
  readDocument,
  submitCreateAccountForm,
  submitJoinForm,
  testWithFunctions as test,
} from '@/test/support/browser';
import {
  fillPeriodTimes,
  generateDefaultPeriods,
  savePeriodTimes,
  submitSemesterForm,
} from '@/test/support/browser/calendarSteps';
import { addEvaluation } from '@/test/support/browser/goalSteps';
import { type InputDriver, keyboardDriver, touchDriver } from '@/test/support/browser/inputDrivers';
import { generateInviteCode } from '@/test/support/browser/memberSteps';
import { getButton, saveTimetable, setCellSubject } from '@/test/support/browser/timetableSteps';
import { BAYLESS_SEMESTER, GRIFFITHS_SCHOOL } from '@/test/support/publishedSchools';

/** A Tuesday in Bayless's semester. */
const SCHOOL_DATE = '2024-10-15';
/** In Griffiths's period 2, 08:53–09:55. */
const NOW = getSchoolInstant('09:00', SCHOOL_DATE);
const STUDENT_NAME = 'José Núñez';
const GOAL_TEXT = 'Reads a paragraph aloud';

async function signUpWithCode(page: Page, name: string, code: string, driver: InputDriver) {
  await submitCreateAccountForm(page, name, `${createUniqueId()}@birch.test`, driver);
  await submitJoinForm(page, code, driver);
}

async function startSemester(page: Page, driver: InputDriver) {
  await driver.pressControl(page.getByRole('button', { name: 'Start a semester' }));
  await submitSemesterForm(page, BAYLESS_SEMESTER, driver);
  await driver.pressControl(getButton(page, 'Make active'));
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await driver.pressControl(getButton(page, 'Back'));
}

async function enterPeriodTimes(page: Page, driver: InputDriver) {
  await driver.pressControl(getButton(page, 'Set period times'));
  await generateDefaultPeriods(page, driver);
  await fillPeriodTimes(page, GRIFFITHS_SCHOOL.periodTimes, driver);
  await savePeriodTimes(page, driver);
}

async function inviteTeacher(page: Page, driver: InputDriver) {
  await driver.pressControl(page.getByRole('button', { name: 'Invite teachers' }));
  return generateInviteCode(page, driver);
}

async function addStudentWithSlot(page: Page, driver: InputDriver) {
  await driver.pressControl(getButton(page, 'Create'));
  await driver.pressControl(getButton(page, 'New timetable'));
  await driver.pressControl(page.getByRole('button', { name: /^New student/ }));
  await driver.fillField(page.getByLabel('Name', { exact: true }), STUDENT_NAME);
  await driver.selectOption(page.getByLabel('Grade', { exact: true }), 'Grade 6');
  await driver.pressControl(getButton(page, 'Save student'));
  await setCellSubject(page, 'Tuesday, period 2', 'Reading', driver);
  await saveTimetable(page, driver);
  await driver.pressControl(getButton(page, 'Back'));
  await expect(page.getByRole('button', { name: STUDENT_NAME })).toBeVisible();
}

async function addGoal(page: Page, driver: InputDriver) {
  await driver.pressControl(page.getByRole('tab', { name: 'Students' }));
  await driver.pressControl(page.getByRole('button', { name: `${STUDENT_NAME} Grade 6` }));
  await driver.pressControl(page.getByRole('tab', { name: 'Goals' }));
  await driver.pressControl(getButton(page, 'New goal'));
  await driver.fillField(page.getByLabel('Goal', { exact: true }), GOAL_TEXT);
  await driver.pressControl(getButton(page, 'Save goal'));
}

async function achieveGoal(page: Page, driver: InputDriver) {
  await driver.pressControl(page.getByRole('button', { name: GOAL_TEXT }));
  await addEvaluation(page, 2, driver);
  await addEvaluation(page, 4, driver);
  const prompt = page.getByRole('dialog', { name: 'Goal reached!' });
  await driver.pressControl(getButton(prompt, 'Mark achieved'));
}

for (const [device, driver] of Object.entries({ touch: touchDriver, keyboard: keyboardDriver })) {
  test(`a new school goes from a subscription code to an achieved goal by ${device}`, async ({
    openApp,
  }) => {
    const adminPage = await openApp(null, '/', { now: NOW });
    await signUpWithCode(adminPage, 'Helen Park', await createSubscriptionCode(), driver);
    await startSemester(adminPage, driver);
    await enterPeriodTimes(adminPage, driver);
    const inviteCode = await inviteTeacher(adminPage, driver);

    const teacherPage = await openApp(null, '/', { now: NOW });
    await signUpWithCode(teacherPage, 'Tom Rivera', inviteCode, driver);
    await expect(teacherPage.getByText('No timetable yet')).toBeVisible();
    await addStudentWithSlot(teacherPage, driver);
    await driver.pressControl(teacherPage.getByRole('tab', { name: 'Today' }));
    await expect(teacherPage.getByRole('button', { name: 'Reading' })).toHaveText(
      /^8:53\s*9:55.*min left/,
    );
    await addGoal(teacherPage, driver);
    await achieveGoal(teacherPage, driver);

    const schoolId = (await readDocument('inviteCodes', inviteCode))?.schoolId;
    await expect
      .poll(() => queryDocuments('goals', { schoolId }))
      .toMatchObject([{ text: GOAL_TEXT, status: 'achieved', achievedDate: SCHOOL_DATE }]);
    expect(await queryDocuments('semesters', { schoolId })).toMatchObject([
      { startDate: '2024-08-20', endDate: '2024-12-20', active: true },
    ]);
    expect(await queryDocuments('periodTimes', { schoolId })).toMatchObject(
      GRIFFITHS_SCHOOL.periodTimes.map(({ number, start, end }) => ({ number, start, end })),
    );
  });
}
