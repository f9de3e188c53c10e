import { partition } from 'es-toolkit/array/partition';

import { isTaughtBy } from '@/lib/access';
import type { DocumentIndex } from '@/lib/schedule/types';
import { createSearchMatcher } from '@/lib/text/search';
import { translate } from '@/locales/translate';
import type { TimetableKey } from '@/types/timetable';

import {
  getOwnerType,
  isSchoolClass,
  listStudentClasses,
  type TimetableOwner,
} from './timetableOwners';

export interface TimetableListItem {
  owner: TimetableOwner;
  /** Set on the first item of a section. */
  sectionLabel?: string;
}

interface ListFilter {
  ownerType: TimetableKey['ownerType'];
  query: string;
  userId: string;
}

function listSearchFields(index: DocumentIndex, owner: TimetableOwner): string[] {
  const classes = isSchoolClass(owner) ? [] : listStudentClasses(index, owner);
  return [owner, ...classes].map(({ name }) => name);
}

export function buildSection(owners: TimetableOwner[], sectionLabel: string): TimetableListItem[] {
  return owners.map((owner, index) => (index === 0 ? { owner, sectionLabel } : { owner }));
}

/** The matching `owners`, those of `userId` first. A student also matches by class name. */
export function buildListItems(
  index: DocumentIndex,
  owners: readonly TimetableOwner[],
  { ownerType, query, userId }: ListFilter,
): TimetableListItem[] {
  const matchesQuery = createSearchMatcher(query);
  const matchingOwners = owners.filter(
    (owner) => getOwnerType(owner) === ownerType && matchesQuery(...listSearchFields(index, owner)),
  );
  const [taughtOwners, otherOwners] = partition(matchingOwners, (owner) =>
    isTaughtBy(owner, userId),
  );
  if (taughtOwners.length === 0) return otherOwners.map((owner) => ({ owner }));
  return [
    ...buildSection(taughtOwners, translate(`timetables.list.${ownerType}.mine`)),
    ...buildSection(otherOwners, translate(`timetables.list.${ownerType}.others`)),
  ];
}
