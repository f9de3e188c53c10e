import { partition } from 'es-toolkit/array/partition';

import type { AnnouncementRead, Membership } from '@/types/school';

export interface ReaderGroups {
  readers: Membership[];
  nonReaders: Membership[];
}

/** Groups `members`, except the author, by whether they appear in one announcement's `reads`. */
export function groupReaders(
  members: readonly Membership[],
  reads: readonly AnnouncementRead[],
  authorId: string,
): ReaderGroups {
  const readerIds = new Set(reads.map(({ userId }) => userId));
  const recipients = members.filter(({ userId }) => userId !== authorId);
  const [readers, nonReaders] = partition(recipients, ({ userId }) => readerIds.has(userId));
  return { readers, nonReaders };
}
