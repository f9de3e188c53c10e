import { getAuth } from 'firebase-admin/auth';

import { createBackend } from '@/backend/src/createBackend';
import { buildNotificationPref } from '@/test/support/builders';

import {
  createPushRecorder,
  getOutcome,
  getSortedUserIds,
  readDocument,
  readSnapshot,
  writeDocument,
} from './support/backend';
import { createSchool } from './support/school';
import { REJECTED_DOMAIN, setUpSmtpServer } from './support/smtpServer';

jest.mock('firebase-functions/logger');

const { smtp, emails } = setUpSmtpServer();

/** Resolves to the creation event of a new announcement by the school's administrator. */
async function postAnnouncement({ admin, addAnnouncement }, fields) {
  const id = await addAnnouncement({ authorId: admin.userId, ...fields });
  return { data: await readSnapshot('announcements', id) };
}

const runTrigger = (event, options) => createBackend(options).onAnnouncementCreate.run(event);
const readAnnouncement = (event) => readDocument('announcements', event.data.id);

async function createEmailAddress({ userId }, domain = 'cedar.test') {
  return (await getAuth().createUser({ uid: userId, email: `${userId}@${domain}` })).email;
}

describe('the push', () => {
  test('reaches each other active member once when the trigger fires twice', async () => {
    const school = await createSchool();
    const aide = await school.signInAs('staff');
    await school.signInAs('teacher', { status: 'removed' });
    const event = await postAnnouncement(school, { notify: true });
    const { pushes, pushSender } = createPushRecorder();

    await Promise.all([runTrigger(event, { pushSender }), runTrigger(event, { pushSender })]);

    expect(getSortedUserIds(pushes)).toEqual(getSortedUserIds([school.teacher, aide]));
  });

  test('shows the title and opens the announcement', async () => {
    const event = await postAnnouncement(await createSchool(), {
      notify: true,
      title: 'Fire drill',
    });
    const { pushes, pushSender } = createPushRecorder();

    await runTrigger(event, { pushSender });

    const target = { kind: 'announcement', announcementId: event.data.id };
    expect(pushes).toMatchObject([{ body: 'Fire drill', target }]);
  });

  test.each([
    [{ announcements: false }, 0],
    [{ changes: false }, 1],
  ])('with the preferences %j is sent %i times', async (preferences, expectedCount) => {
    const school = await createSchool();
    const { userId } = school.teacher;
    await writeDocument('notificationPrefs', buildNotificationPref({ userId, ...preferences }));
    const { pushes, pushSender } = createPushRecorder();

    await runTrigger(await postAnnouncement(school, { notify: true }), { pushSender });

    expect(pushes).toHaveLength(expectedCount);
  });

  test('is not sent without notify', async () => {
    const { pushes, pushSender } = createPushRecorder();
    await runTrigger(await postAnnouncement(await createSchool(), { sendEmail: true }), {
      pushSender,
    });
    expect(pushes).toEqual([]);
  });

  test('is not sent after a withdrawal', async () => {
    const school = await createSchool();
    const event = await postAnnouncement(school, { notify: true });
    await school.admin.call('withdrawAnnouncement', { announcementId: event.data.id });
    const { pushes, pushSender } = createPushRecorder();

    await runTrigger(event, { pushSender });

    expect(pushes).toEqual([]);
  });
});

describe('the e-mail', () => {
  test('is sent once when the trigger fires twice', async () => {
    const school = await createSchool();
    const address = await createEmailAddress(school.teacher);
    const event = await postAnnouncement(school, { sendEmail: true });

    await Promise.all([runTrigger(event, { smtp }), runTrigger(event, { smtp })]);

    expect(emails).toMatchObject([{ recipients: [address] }]);
    expect(await readAnnouncement(event)).toMatchObject({ emailStatus: 'sent', version: 1 });
  });

  test('shows no recipient another’s address', async () => {
    const school = await createSchool();
    const address = await createEmailAddress(school.teacher);
    const otherAddress = await createEmailAddress(await school.signInAs('staff'));

    await runTrigger(await postAnnouncement(school, { sendEmail: true }), { smtp });

    const email = emails.find(({ recipients }) => recipients.includes(address));
    expect(JSON.stringify(email)).not.toContain(otherAddress);
  });

  test('keeps markup as plain text', async () => {
    const school = await createSchool();
    await createEmailAddress(school.teacher);
    const body = '<b>Al</b> & "Bo"\n김하늘 %{signature}';

    await runTrigger(await postAnnouncement(school, { sendEmail: true, body }), { smtp });

    expect(emails).toMatchObject([{ html: false, text: expect.stringContaining(body) }]);
  });

  test('keeps a line break in the title from adding a header', async () => {
    const school = await createSchool();
    await createEmailAddress(school.teacher);
    const title = 'Hello\r\nReply-To: other@cedar.test';

    await runTrigger(await postAnnouncement(school, { sendEmail: true, title }), { smtp });

    expect(emails[0].headers.has('reply-to')).toBe(false);
  });

  test('is marked failed after one rejection, and still reaches the others', async () => {
    const school = await createSchool();
    await createEmailAddress(school.teacher, REJECTED_DOMAIN);
    const address = await createEmailAddress(await school.signInAs('staff'));
    const event = await postAnnouncement(school, { sendEmail: true });

    await runTrigger(event, { smtp });

    expect(await readAnnouncement(event)).toMatchObject({ emailStatus: 'failed' });
    expect(emails).toMatchObject([{ recipients: [address] }]);
  });

  test('is marked failed without SMTP settings', async () => {
    const event = await postAnnouncement(await createSchool(), { notify: true, sendEmail: true });
    await runTrigger(event, {});
    expect(await readAnnouncement(event)).toMatchObject({ emailStatus: 'failed' });
  });

  test('is sent although the push fails', async () => {
    const school = await createSchool();
    await createEmailAddress(school.teacher);
    const event = await postAnnouncement(school, { notify: true, sendEmail: true });
    const pushSender = { send: () => Promise.reject(new Error('Channel unavailable')) };

    await expect(runTrigger(event, { smtp, pushSender })).rejects.toThrow('Channel unavailable');

    expect(emails).toHaveLength(1);
  });
});

test.each([
  ['an administrator', { role: 'admin' }, 'permissionDenied'],
  ['now a teacher', { role: 'teacher' }, 'accepted'],
  ['removed', { status: 'removed' }, 'accepted'],
])(
  'withdrawAnnouncement by another administrator when the author is %s',
  async (_state, fields, expected) => {
    const { admin, signInAs, addAnnouncement } = await createSchool();
    const author = await signInAs('admin', fields);
    const announcementId = await addAnnouncement({ authorId: author.userId });
    expect(await getOutcome(admin.call('withdrawAnnouncement', { announcementId }))).toBe(expected);
  },
);
