import { StackActions, type StackActionType, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePushChannel } from '@/hooks/notifications/usePushChannel';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import { useToast } from '@/hooks/ui/useToast';
import type { PushTarget } from '@/types/push';

/** Pushes a screen: `navigate` would replace the parameters of an open editor with unsaved edits. */
function createOpenAction(target: PushTarget): StackActionType {
  return target.kind === 'announcement'
    ? StackActions.push('AnnouncementDetail', { announcementId: target.announcementId })
    : StackActions.push('TimetableEditor', { timetableId: target.timetableId });
}

/** Registers the push channel, and shows each received message as a toast that opens its target. */
export function PushListener(): null {
  const navigation = useNavigation();
  const pushChannel = usePushChannel();
  const { showToast } = useToast();
  usePushRegistration();

  useEffect(() => {
    return pushChannel?.onReceive(({ title, body, target }) =>
      showToast(body, {
        title,
        tone: 'info',
        onPress: () => navigation.dispatch(createOpenAction(target)),
      }),
    );
  }, [pushChannel, navigation, showToast]);

  return null;
}
