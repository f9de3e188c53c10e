import { useEffect, useEffectEvent } from 'react';

import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import type { Announcement } from '@/types/school';

import { useMarkAsRead } from './useMarkAsRead';
import { useUnreadAnnouncements } from './useUnreadAnnouncements';

/** Marks the displayed `announcement` as read. */
export function useReadReceipt(announcement: Announcement): void {
  const isSchoolLoaded = useIsSchoolLoaded();
  const isUnread = useUnreadAnnouncements().includes(announcement);
  const markAsRead = useMarkAsRead();

  // `isUnread` is not a dependency of the effect: a refused write would otherwise repeat forever.
  const recordRead = useEffectEvent(() => {
    if (isUnread) void markAsRead([announcement]);
  });

  useEffect(() => {
    if (isSchoolLoaded) recordRead();
  }, [announcement.id, isSchoolLoaded]);
}
