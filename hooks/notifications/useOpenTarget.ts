import { StackActions, type StackActionType, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { NotificationTarget } from '@/types/notifications';

/** Pushes a screen: `navigate` would replace the parameters of an open editor with unsaved edits. */
function createOpenAction(target: NotificationTarget): StackActionType {
  switch (target.kind) {
    case 'announcement':
      return StackActions.push('AnnouncementDetail', { announcementId: target.announcementId });
    case 'timetable':
      return StackActions.push('TimetableEditor', { timetableId: target.timetableId });
    case 'lesson':
      return StackActions.push('LessonDetail', { date: target.date, slotId: target.slotId });
  }
}

export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  return useCallback((target) => navigation.dispatch(createOpenAction(target)), [navigation]);
}
