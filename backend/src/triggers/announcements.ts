import { chunk } from 'es-toolkit/array/chunk';
import { without } from 'es-toolkit/array/without';
import { isNotNil } from 'es-toolkit/predicate/isNotNil';
import { getAuth } from 'firebase-admin/auth';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { translate } from '@/locales/translate';
import type { PushSender } from '@/services/pushChannel';
import type { Announcement, Membership, School } from '@/types/school';

import { decodeSnapshot } from '../database/encoding';
import { listMembers } from '../database/memberships';
import { findDocument } from '../database/reads';
import { runReadOnlyTransaction, runTransaction } from '../database/transactions';
import { updateServerFields } from '../database/writes';
import { sendEmails, type SmtpSettings } from '../mailer';
import type { BackendOptions } from '../settings';
import { claimDelivery } from './deliveryClaims';
import { sendPush } from './sendPush';

/** The most identifiers that `Auth.getUsers` accepts. */
const USER_LOOKUP_LIMIT = 100;

interface Delivery {
  announcement: Announcement;
  school: School;
  author: Membership | undefined;
  recipientIds: string[];
}

export async function deliverAnnouncement(
  snapshot: DocumentSnapshot,
  { pushSender, smtp }: BackendOptions,
): Promise<void> {
  const created = decodeSnapshot<'announcements'>(snapshot);
  if (!created || !(created.notify || created.sendEmail)) return;

  const delivery = await readDelivery(created);
  if (!delivery) return;
  // The push goes first because SMTP is slow; its failure must not prevent the e-mail.
  try {
    if (created.notify && pushSender) await pushAnnouncement(delivery, pushSender);
  } finally {
    if (created.sendEmail) await emailAnnouncement(delivery, smtp);
  }
}

/** Returns null if the announcement was withdrawn before the trigger ran. */
function readDelivery({ id, schoolId, authorId }: Announcement): Promise<Delivery | null> {
  return runReadOnlyTransaction(async (transaction) => {
    const [announcement, school, members] = await Promise.all([
      findDocument(transaction, 'announcements', id),
      findDocument(transaction, 'schools', schoolId),
      listMembers({ transaction, schoolId }),
    ]);
    if (!announcement || !school) return null;

    const author = members.find(({ userId }) => userId === authorId);
    const memberIds = members.map(({ userId }) => userId);
    return { announcement, school, author, recipientIds: without(memberIds, authorId) };
  });
}

function pushAnnouncement(
  { announcement, recipientIds }: Delivery,
  pushSender: PushSender,
): Promise<void> {
  return sendPush(pushSender, {
    schoolId: announcement.schoolId,
    deliveryId: `announcementPush_${announcement.id}`,
    userIds: recipientIds,
    preference: 'announcements',
    payload: {
      title: translate('messages.announcementPush.title'),
      body: announcement.title,
      target: { kind: 'announcement', announcementId: announcement.id },
    },
  });
}

async function emailAnnouncement(
  delivery: Delivery,
  smtp: SmtpSettings | undefined,
): Promise<void> {
  const { id, schoolId } = delivery.announcement;
  if (!(await claimDelivery(schoolId, `announcementEmail_${id}`))) return;

  const emailStatus = smtp ? await attemptEmails(delivery, smtp) : 'failed';
  await runTransaction(async (transaction) => {
    const isLive = (await findDocument(transaction, 'announcements', id)) !== null;
    if (isLive) updateServerFields(transaction, 'announcements', id, { emailStatus });
  });
}

async function attemptEmails(
  { announcement, school, author, recipientIds }: Delivery,
  smtp: SmtpSettings,
): Promise<Announcement['emailStatus']> {
  const { title, body } = announcement;
  const signature = [author?.displayName, school.name].filter(isNotNil).join('\n');
  try {
    await sendEmails(smtp, await readEmailAddresses(recipientIds), {
      subject: translate('messages.announcementEmail.subject', { schoolName: school.name, title }),
      text: translate('messages.announcementEmail.text', { body, signature }),
    });
    return 'sent';
  } catch (error) {
    logger.error(`Failed to e-mail announcement ${announcement.id}`, error);
    return 'failed';
  }
}

async function readEmailAddresses(userIds: string[]): Promise<string[]> {
  const identifiers = userIds.map((uid) => ({ uid }));
  const results = await Promise.all(
    chunk(identifiers, USER_LOOKUP_LIMIT).map((batch) => getAuth().getUsers(batch)),
  );
  return results.flatMap(({ users }) => users.map(({ email }) => email)).filter(isNotNil);
}
