import {
  expect,
  queryDocuments,
  readDocument,
  readInbox,
  startTapCounter,
  testWithFunctions as test,
  updateDocument,
} from '@/test/support/browser';
import {
  fillAnnouncement,
  FIRE_DRILL,
  selectAnnouncementAction,
} from '@/test/support/browser/announcementSteps';

test('acceptance 9: a teacher receives a notification that opens the announcement', async ({
  emptySchool,
  openApp,
}) => {
  const teacherPage = await openApp(emptySchool.accounts.teacher);
  // The local push channel delivers only the messages that are stored after its first poll.
  await teacherPage.waitForResponse(/localPushInboxes/);
  const adminPage = await openApp(emptySchool.accounts.admin, '/announcement-editor');

  await fillAnnouncement(adminPage);
  await expect(adminPage.getByRole('switch', { name: 'Notify all' })).toBeChecked();
  await adminPage.getByRole('button', { name: 'Post announcement' }).click();
  await teacherPage.getByRole('alert').getByRole('button', { name: FIRE_DRILL.title }).click();

  await expect(teacherPage.getByRole('heading', { name: FIRE_DRILL.title })).toBeVisible();
  expect(await teacherPage.getByRole('article').innerText()).toContain(FIRE_DRILL.body);
});

test('posting from the School tab takes at most 5 taps', async ({ emptySchool, openApp }) => {
  const page = await openApp(emptySchool.accounts.admin, '/school');
  const getTapCount = await startTapCounter(page);

  await page.getByRole('button', { name: 'Announcements' }).click();
  await page.getByRole('button', { name: 'New announcement' }).click();
  await fillAnnouncement(page);
  await page.getByRole('button', { name: 'Post announcement' }).click();

  await expect
    .poll(() => queryDocuments('announcements', { schoolId: emptySchool.schoolId }))
    .toMatchObject([FIRE_DRILL]);
  expect(await getTapCount()).toBeLessThanOrEqual(5);
});

test('a draft survives a killed app', async ({ emptySchool, openApp }) => {
  const page = await openApp(emptySchool.accounts.admin, '/announcement-editor');
  await fillAnnouncement(page);

  const restartedPage = await page.context().newPage();
  await page.close();
  await restartedPage.goto('/announcement-editor');

  await expect(restartedPage.getByRole('textbox', { name: 'Title' })).toHaveValue(FIRE_DRILL.title);
  await expect(restartedPage.getByRole('textbox', { name: 'Message' })).toHaveValue(
    FIRE_DRILL.body,
  );
});

test('"Also send by e-mail" addresses each member separately', async ({ emptySchool, openApp }) => {
  const { admin, teacher, aide } = emptySchool.accounts;
  const page = await openApp(admin, '/announcements');
  await page.getByRole('button', { name: 'New announcement' }).click();
  await fillAnnouncement(page);

  await page.getByRole('switch', { name: 'Also send by e-mail' }).click();
  await page.getByRole('button', { name: 'Post announcement' }).click();

  await expect(page.getByText('Sent by e-mail')).toBeVisible();
  for (const { email } of [teacher, aide]) {
    expect(await readInbox(email)).toMatchObject([
      { recipients: [email], text: expect.stringContaining(FIRE_DRILL.body) },
    ]);
  }
});

test('an administrator sees a read as soon as the member opens it from Today', async ({
  sampleSchool,
  openApp,
}) => {
  const { accounts, announcementIds } = sampleSchool;
  const adminPage = await openApp(
    accounts.admin,
    `/announcements/${announcementIds.earlyDismissal}`,
  );
  await expect(adminPage.getByRole('group', { name: 'Not read yet' })).toContainText(
    'Rosa Alvarez',
  );
  const aidePage = await openApp(accounts.aide);
  await expect(aidePage.getByRole('button', { name: 'Announcements, 2 unread' })).toBeVisible();

  await aidePage.getByRole('button', { name: 'Short day next Friday' }).click();

  await expect(adminPage.getByRole('group', { name: 'Read', exact: true })).toContainText(
    'Rosa Alvarez',
  );
});

test('a changed title is shown as edited', async ({ sampleSchool, openApp }) => {
  const announcementId = sampleSchool.announcementIds.welcome;
  const page = await openApp(sampleSchool.accounts.admin, `/announcements/${announcementId}`);

  await selectAnnouncementAction(page, 'Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Welcome, everyone');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('article')).toContainText('Edited');
  await expect
    .poll(() => readDocument('announcements', announcementId))
    .toMatchObject({ title: 'Welcome, everyone', editedAt: expect.any(Number) });
});

test('the author withdraws an announcement', async ({ sampleSchool, openApp }) => {
  const announcementId = sampleSchool.announcementIds.welcome;
  const page = await openApp(sampleSchool.accounts.admin, `/announcements/${announcementId}`);

  await selectAnnouncementAction(page, 'Withdraw');
  await page.getByRole('button', { name: 'Withdraw' }).click();

  await expect.poll(() => readDocument('announcements', announcementId)).toBeNull();
});

test("another administrator withdraws a departed author's announcement", async ({
  sampleSchool,
  openApp,
}) => {
  const { admin, coTeacher } = sampleSchool.accounts;
  const announcementId = sampleSchool.announcementIds.welcome;
  await updateDocument('memberships', coTeacher.userId, { role: 'admin' });
  await updateDocument('memberships', admin.userId, { status: 'removed' });
  const page = await openApp(coTeacher, `/announcements/${announcementId}`);

  await selectAnnouncementAction(page, 'Withdraw');
  await page.getByRole('button', { name: 'Withdraw' }).click();

  await expect.poll(() => readDocument('announcements', announcementId)).toBeNull();
});
