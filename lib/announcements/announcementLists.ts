import { orderBy } from 'es-toolkit/array/orderBy';
import { uniq } from 'es-toolkit/array/uniq';

import type { IsoDate } from '@/types/primitives';
import type { Announcement, AnnouncementRead } from '@/types/school';

const TODAY_PINNED_LIMIT = 3;

/** Pinned announcements first, and the newest first within each group. */
export function sortAnnouncements(announcements: readonly Announcement[]): Announcement[] {
  return orderBy(announcements, ['pinned', 'createdAt'], ['desc', 'desc']);
}

export function isVisibleOnDate({ visibleUntil }: Announcement, date: IsoDate): boolean {
  return visibleUntil === null || date <= visibleUntil;
}

/** Returns the pinned announcements and the latest one, among those still visible on `today`. */
export function selectTodayAnnouncements(
  announcements: readonly Announcement[],
  today: IsoDate,
): Announcement[] {
  const visibleAnnouncements = orderBy(
    announcements.filter((announcement) => isVisibleOnDate(announcement, today)),
    ['createdAt'],
    ['desc'],
  );
  return uniq([
    ...visibleAnnouncements.filter(({ pinned }) => pinned).slice(0, TODAY_PINNED_LIMIT),
    ...visibleAnnouncements.slice(0, 1),
  ]);
}

/** `userReads` are those of `userId`, whose own announcements are never unread. */
export function selectUnreadAnnouncements(
  announcements: readonly Announcement[],
  userReads: readonly AnnouncementRead[],
  userId: string,
): Announcement[] {
  const readIds = new Set(userReads.map(({ announcementId }) => announcementId));
  return announcements.filter(({ id, authorId }) => authorId !== userId && !readIds.has(id));
}
