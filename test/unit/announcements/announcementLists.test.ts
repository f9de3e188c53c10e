import {
  selectTodayAnnouncements,
  selectUnreadAnnouncements,
  sortAnnouncements,
} from '@/lib/announcements/announcementLists';
import { groupReaders } from '@/lib/announcements/readers';
import { buildAnnouncement, buildAnnouncementRead, buildMembership } from '@/test/support/builders';

const TODAY = '2026-10-14';

const pinned = buildAnnouncement({ id: 'pinned', createdAt: 1, pinned: true, authorId: 'admin1' });
const older = buildAnnouncement({ id: 'older', createdAt: 2, authorId: 'admin1' });
const latest = buildAnnouncement({ id: 'latest', createdAt: 3, authorId: 'admin1' });

test('sortAnnouncements puts pinned announcements before the newest', () => {
  expect(sortAnnouncements([older, latest, pinned])).toEqual([pinned, latest, older]);
});

describe('selectTodayAnnouncements', () => {
  test('returns the pinned announcement above the latest', () => {
    expect(selectTodayAnnouncements([latest, older, pinned], TODAY)).toEqual([pinned, latest]);
  });

  test('returns a pinned latest announcement once', () => {
    const pinnedLatest = { ...latest, pinned: true };
    expect(selectTodayAnnouncements([older, pinnedLatest], TODAY)).toEqual([pinnedLatest]);
  });

  test('returns at most three pinned announcements', () => {
    const pinnedCopies = ['a', 'b', 'c', 'd'].map((id) => ({ ...pinned, id }));
    expect(selectTodayAnnouncements(pinnedCopies, TODAY)).toHaveLength(3);
  });

  test('includes an announcement on its visibleUntil date', () => {
    expect(selectTodayAnnouncements([{ ...latest, visibleUntil: TODAY }], TODAY)).toHaveLength(1);
  });

  test('excludes a pinned announcement after its visibleUntil date', () => {
    expect(selectTodayAnnouncements([{ ...pinned, visibleUntil: '2026-10-13' }], TODAY)).toEqual(
      [],
    );
  });
});

describe('selectUnreadAnnouncements', () => {
  test('excludes the announcements that have a read', () => {
    const reads = [buildAnnouncementRead({ announcementId: 'older' })];
    expect(selectUnreadAnnouncements([older, latest], reads, 'teacher1')).toEqual([latest]);
  });

  test("excludes the user's own announcements", () => {
    expect(selectUnreadAnnouncements([latest], [], 'admin1')).toEqual([]);
  });
});

describe('groupReaders', () => {
  const author = buildMembership({ userId: 'author' });
  const reader = buildMembership({ userId: 'reader' });
  const nonReader = buildMembership({ userId: 'nonReader' });
  const reads = [buildAnnouncementRead({ userId: 'reader' })];

  test('groups every member except the author', () => {
    expect(groupReaders([author, reader, nonReader], reads, 'author')).toEqual({
      readers: [reader],
      nonReaders: [nonReader],
    });
  });

  test("ignores a former member's read", () => {
    expect(groupReaders([nonReader], reads, 'author').readers).toEqual([]);
  });
});
