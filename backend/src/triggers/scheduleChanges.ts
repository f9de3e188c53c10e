import { differenceWith } from 'es-toolkit/array/differenceWith';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { without } from 'es-toolkit/array/without';
import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isNotNil } from 'es-toolkit/predicate/isNotNil';
import { type DocumentSnapshot, Filter, Timestamp } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';

import { listTeacherIds } from '@/lib/access';
import { translate } from '@/locales/translate';
import type { PushSender } from '@/services/pushChannel';
import type { Slot, Timetable } from '@/types/timetable';

import { decodeSnapshot } from '../database/encoding';
import { findSchoolDocument, querySchoolDocuments } from '../database/reads';
import { runReadOnlyTransaction } from '../database/transactions';
import { sendPush } from './sendPush';

const NANOS_PER_MICROSECOND = 1_000;
const NANOS_PER_SECOND = 1_000_000_000;

export function hasNewEditId({ before, after }: Change<DocumentSnapshot>): boolean {
  const editId: string | undefined = after.get('editIds')?.at(-1);
  return editId !== undefined && editId !== before.get('editIds')?.at(-1);
}

/** Sends one push for the save that wrote the timetable `after`. */
export async function pushScheduleChange(
  { after }: Change<DocumentSnapshot>,
  pushSender: PushSender | undefined,
): Promise<void> {
  const commitTime = after.updateTime;
  if (!pushSender || !commitTime) return;

  const schoolId: string = after.get('schoolId');
  const changedSlots = await readChangedSlots(schoolId, after.id, commitTime);
  if (changedSlots.length === 0) return;

  const count = uniqBy(changedSlots, ({ weekday, period }) => `${weekday}_${period}`).length;
  await sendPush(pushSender, {
    schoolId,
    deliveryId: `scheduleChange_${after.id}_${commitTime.valueOf()}`,
    userIds: await readRecipientIds(schoolId, decodeSnapshot<'timetables'>(after), changedSlots),
    preference: 'changes',
    payload: {
      title: translate('messages.scheduleChangePush.title'),
      body: translate('messages.scheduleChangePush.body', { count }),
      target: { kind: 'timetable', timetableId: after.id },
    },
  });
}

/**
 * Returns the previous and the new state of each slot that the commit changed. Reading at fixed
 * times makes the result independent of later saves and of the order in which triggers run.
 */
async function readChangedSlots(
  schoolId: string,
  timetableId: string,
  commitTime: Timestamp,
): Promise<Slot[]> {
  const filter = Filter.where('timetableId', '==', timetableId);
  const readSlots = (readTime: Timestamp): Promise<Slot[]> =>
    runReadOnlyTransaction(
      (transaction) => querySchoolDocuments({ transaction, schoolId }, 'slots', filter),
      readTime,
    );

  const [previousSlots, savedSlots] = await Promise.all([
    readSlots(subtractMicrosecond(commitTime)),
    readSlots(commitTime),
  ]);
  return [
    ...differenceWith(previousSlots, savedSlots, hasEqualContent),
    ...differenceWith(savedSlots, previousSlots, hasEqualContent),
  ];
}

function hasEqualContent(first: Slot, second: Slot): boolean {
  return isEqual(omit(first, ['updatedAt']), omit(second, ['updatedAt']));
}

/** Commit times have microsecond precision, so the result is the last instant before a commit. */
function subtractMicrosecond({ seconds, nanoseconds }: Timestamp): Timestamp {
  return nanoseconds === 0
    ? new Timestamp(seconds - 1, NANOS_PER_SECOND - NANOS_PER_MICROSECOND)
    : new Timestamp(seconds, nanoseconds - NANOS_PER_MICROSECOND);
}

/**
 * `timetable` is null after a deletion. A tombstone does not record which teacher deleted it, so
 * only the staff of its slots are notified then.
 */
function readRecipientIds(
  schoolId: string,
  timetable: Timetable | null,
  changedSlots: Slot[],
): Promise<string[]> {
  const slotStaffIds = new Set(changedSlots.flatMap(({ staffIds }) => staffIds));
  const studentId = timetable?.ownerType === 'student' ? timetable.ownerId : null;

  return runReadOnlyTransaction(async (transaction) => {
    const scope = { transaction, schoolId };
    const staffUserIds = (await querySchoolDocuments(scope, 'staff'))
      .filter(
        ({ id, studentIds }) =>
          slotStaffIds.has(id) || (studentId !== null && studentIds.includes(studentId)),
      )
      .map(({ membershipId }) => membershipId)
      .filter(isNotNil);
    if (!timetable) return staffUserIds;

    const ownerCollection = timetable.ownerType === 'student' ? 'students' : 'schoolClasses';
    const owner = await findSchoolDocument(scope, ownerCollection, timetable.ownerId);
    const teacherIds = owner ? listTeacherIds(owner) : [];
    return without([...teacherIds, ...staffUserIds], timetable.updatedBy);
  });
}
