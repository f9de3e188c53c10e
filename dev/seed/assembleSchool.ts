import { mapValues } from 'es-toolkit/object';

import type { CollectionName, SchoolData } from '@/types/collections';
import type { SchoolDocument, Versioned } from '@/types/primitives';

import { getPastInstant, getSeedId, type SeedContext } from './context';
import type { MemberDefinition } from './definitions';
import type { Drafts, SeedAccount, SeededSchool } from './types';

export const SEED_PASSWORD = 'stepbell-dev';

/** Sync cursors overlap by a few seconds, so closer documents would be read again on each start. */
const UPDATE_INTERVAL_MILLIS = 6_000;

type Metadata = Omit<SchoolDocument, 'id'>;

function buildAccount(context: SeedContext, member: MemberDefinition): SeedAccount {
  return {
    userId: getSeedId(context, member.key),
    email: `${member.key}@${context.prefix}.test`,
    password: SEED_PASSWORD,
    displayName: member.displayName,
    role: member.role,
  };
}

function buildData(
  context: SeedContext,
  drafts: Partial<Drafts<CollectionName>>,
): SchoolData<CollectionName> {
  const latestUpdateTime = getPastInstant(context, 0);

  function addMetadata<Item>(items: Item[] = []): (Item & Metadata)[] {
    return items.map((item, index) => ({
      ...item,
      schoolId: context.schoolId,
      updatedAt: latestUpdateTime - (items.length - index) * UPDATE_INTERVAL_MILLIS,
      deleted: false,
    }));
  }

  function addVersionedMetadata<Item>(items: Item[] = []): (Item & Metadata & Versioned)[] {
    return addMetadata(items).map((item) => ({ ...item, version: 1, editIds: [] }));
  }

  return {
    schools: addVersionedMetadata(drafts.schools),
    memberships: addMetadata(drafts.memberships),
    formerMembers: addMetadata(drafts.formerMembers),
    inviteCodes: addMetadata(drafts.inviteCodes),
    semesters: addVersionedMetadata(drafts.semesters),
    periodTimes: addMetadata(drafts.periodTimes),
    bellSchedules: addMetadata(drafts.bellSchedules),
    calendarDays: addVersionedMetadata(drafts.calendarDays),
    schoolClasses: addVersionedMetadata(drafts.schoolClasses),
    students: addVersionedMetadata(drafts.students),
    staff: addVersionedMetadata(drafts.staff),
    timetables: addVersionedMetadata(drafts.timetables),
    slots: addMetadata(drafts.slots),
    goals: addVersionedMetadata(drafts.goals),
    goalEvaluations: addVersionedMetadata(drafts.goalEvaluations),
    lessonPlans: addVersionedMetadata(drafts.lessonPlans),
    lessonLogs: addVersionedMetadata(drafts.lessonLogs),
    records: addVersionedMetadata(drafts.records),
    announcements: addVersionedMetadata(drafts.announcements),
    announcementReads: addVersionedMetadata(drafts.announcementReads),
    notificationPrefs: [],
  };
}

export function assembleSchool<AccountKey extends string>(
  context: SeedContext,
  accountMembers: Record<AccountKey, MemberDefinition>,
  drafts: Partial<Drafts<Exclude<CollectionName, 'notificationPrefs'>>>,
): SeededSchool<AccountKey> {
  return {
    schoolId: context.schoolId,
    today: context.today,
    timeZone: context.timeZone,
    accounts: mapValues(accountMembers, (member) => buildAccount(context, member)),
    data: buildData(context, drafts),
  };
}
