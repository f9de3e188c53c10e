import { getFirestore, type Query } from 'firebase-admin/firestore';

import { createSchoolQuery, getReference } from './reads';
import { runTransaction } from './transactions';

const PAGE_SIZE = 500;

/** Every collection with a `schoolId` field, except `schools` and `memberships`. */
const CONTENT_COLLECTIONS = [
  'announcementReads',
  'announcements',
  'attachmentChunks',
  'bellSchedules',
  'calendarDays',
  'deliveryClaims',
  'formerMembers',
  'goalEvaluations',
  'goals',
  'inviteCodes',
  'lessonLogs',
  'lessonPlans',
  'periodTimes',
  'records',
  'schoolClasses',
  'semesters',
  'slots',
  'staff',
  'students',
  'subscriptionCodes',
  'suspendedSlotStaff',
  'timetables',
];

/** Deletes every document that matches `query`, without tombstones. */
export async function purgeDocuments(query: Query): Promise<void> {
  const pageQuery = query.select().limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    const batch = getFirestore().batch();
    for (const snapshot of page.docs) batch.delete(snapshot.ref);
    await batch.commit();
    page = await pageQuery.get();
  }
}

/** Deletes the school and its memberships last, so that an interrupted purge can be repeated. */
export async function purgeSchool(schoolId: string): Promise<void> {
  await Promise.all(
    CONTENT_COLLECTIONS.map((name) => purgeDocuments(createSchoolQuery(name, schoolId))),
  );
  await runTransaction(async (transaction) => {
    const memberships = await transaction.get(createSchoolQuery('memberships', schoolId));
    for (const snapshot of memberships.docs) transaction.delete(snapshot.ref);
    transaction.delete(getReference('schools', schoolId));
  });
}
