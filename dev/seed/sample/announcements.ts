import { getAnnouncementReadId } from '@/lib/documents/ids';
import { addDays } from '@/lib/time/dates';
import { getInstant } from '@/lib/time/zones';

import { getSeedId, getSeedIds, type SeedContext } from '../context';
import type { Drafts } from '../types';
import { getShortDayDate } from './calendar';
import { SAMPLE_MEMBERS } from './people';

export const SAMPLE_ANNOUNCEMENTS = [
  {
    key: 'welcome',
    title: 'Welcome back',
    body: 'It’s good to see everyone again.\n\nPlease check your timetables this week and tell me about any gaps in aide coverage.',
    daysAgo: 42,
    pinned: false,
    readerKeys: ['admin', 'dana', 'marcus', 'aide'],
  },
  {
    key: 'reports',
    title: 'Progress reports for family conferences',
    body: 'Please print a progress report for each of your students before conferences.\n\nIf a family needs an interpreter, let the office know a week ahead.',
    daysAgo: 7,
    pinned: true,
    readerKeys: ['admin', 'dana', 'marcus'],
  },
  {
    key: 'earlyDismissal',
    title: 'Short day next Friday',
    body: 'Buses leave at 12:30.\n\nWe’ll have four short periods, then lunch. Please go over the change with students who use a picture schedule.',
    daysAgo: 1,
    pinned: false,
    readerKeys: ['admin', 'marcus'],
  },
] as const;

export function buildAnnouncements(
  context: SeedContext,
): Drafts<'announcements' | 'announcementReads'> {
  const announcements = SAMPLE_ANNOUNCEMENTS.map(({ key, title, body, daysAgo, pinned }) => ({
    id: getSeedId(context, key),
    title,
    body,
    // With both false, `onAnnouncementCreate` sends nothing for a seeded announcement.
    notify: false,
    sendEmail: false,
    emailStatus: null,
    pinned,
    visibleUntil: key === 'earlyDismissal' ? getShortDayDate(context) : null,
    authorId: getSeedId(context, SAMPLE_MEMBERS.admin.key),
    createdAt: getInstant(addDays(context.today, -daysAgo), '15:30', context.timeZone),
    editedAt: null,
  }));
  const announcementReads = SAMPLE_ANNOUNCEMENTS.flatMap(({ key, readerKeys }) => {
    const announcementId = getSeedId(context, key);
    return getSeedIds(context, readerKeys).map((userId) => ({
      id: getAnnouncementReadId(announcementId, userId),
      announcementId,
      userId,
    }));
  });
  return { announcements, announcementReads };
}
