import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import Copy from 'lucide-react-native/icons/copy';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { useAnnouncementAccess } from '@/hooks/announcements/useAnnouncementAccess';
import { useAnnouncementActions } from '@/hooks/announcements/useAnnouncementActions';
import { useCopyText } from '@/hooks/ui/useCopyText';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { translate } from '@/locales/translate';
import type { Announcement } from '@/types/school';

interface AnnouncementMenuProps {
  announcement: Announcement;
  onClose: () => void;
}

export function AnnouncementMenu({ announcement, onClose }: AnnouncementMenuProps): ReactElement {
  const { id, title, body, pinned } = announcement;
  const navigation = useNavigation();
  const goBack = useGoBack();
  const copyText = useCopyText();
  const { canEdit, canWithdraw } = useAnnouncementAccess(announcement);
  const { togglePinned, withdrawAnnouncement } = useAnnouncementActions();

  async function withdrawAndGoBack(): Promise<void> {
    const isWithdrawn = await withdrawAnnouncement(announcement);
    // The user can navigate away while the server call is pending.
    if (isWithdrawn && navigation.isFocused()) goBack();
  }

  const actions = compact<MenuAction | false>([
    canEdit && {
      icon: Pencil,
      label: translate('common.edit'),
      description: translate('announcements.menu.editHint'),
      onPress: () => navigation.navigate('AnnouncementEditor', { announcementId: id }),
    },
    canEdit && {
      icon: pinned ? PinOff : Pin,
      label: translate(pinned ? 'announcements.menu.unpin' : 'announcements.form.pinned'),
      onPress: () => togglePinned(announcement),
    },
    {
      icon: Copy,
      label: translate('announcements.menu.copy'),
      onPress: () => copyText(`${title}\n\n${body}`),
    },
    canWithdraw && {
      icon: MegaphoneOff,
      label: translate('announcements.menu.withdraw'),
      isDestructive: true,
      onPress: withdrawAndGoBack,
    },
  ]);
  return (
    <ActionMenu
      title={translate('announcements.detailTitle')}
      subtitle={title}
      actions={actions}
      onClose={onClose}
    />
  );
}
