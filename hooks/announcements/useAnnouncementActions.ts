import { useCallable } from '@/hooks/data/useCallable';
import { useEdits } from '@/hooks/data/useEdits';
import { useIsOffline } from '@/hooks/data/useSyncStatus';
import { useMember } from '@/hooks/session/useSession';
import { useDialog } from '@/hooks/ui/useDialog';
import { useToast } from '@/hooks/ui/useToast';
import { type AnnouncementFormValues, getEditedFields } from '@/lib/announcements/announcementForm';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  type DocumentChange,
} from '@/lib/documents/changes';
import { translate, type TranslationKey } from '@/locales/translate';
import type { Announcement } from '@/types/school';

/** Each action shows its result in a toast, and resolves to whether it succeeded. */
interface AnnouncementActions {
  postAnnouncement: (values: AnnouncementFormValues) => Promise<boolean>;
  updateAnnouncement: (base: Announcement, values: AnnouncementFormValues) => Promise<boolean>;
  togglePinned: (announcement: Announcement) => Promise<boolean>;
  /** Asks for confirmation first. */
  withdrawAnnouncement: (announcement: Announcement) => Promise<boolean>;
}

export function useAnnouncementActions(): AnnouncementActions {
  const { userId } = useMember();
  const { saveEdit, createId } = useEdits();
  const withdrawCallable = useCallable('withdrawAnnouncement');
  const isOffline = useIsOffline();
  const { confirm } = useDialog();
  const { showToast } = useToast();

  async function saveChange(
    title: string,
    change: DocumentChange,
    toastKey: TranslationKey,
  ): Promise<boolean> {
    const summary = translate('announcements.editSummary', { title });
    const isSaved = await saveEdit({ summary, change });
    if (isSaved) showToast(translate(toastKey));
    return isSaved;
  }

  function postAnnouncement(values: AnnouncementFormValues): Promise<boolean> {
    const change = buildCreate('announcements', createId(), {
      ...values,
      emailStatus: null,
      authorId: userId,
      createdAt: Date.now(),
      editedAt: null,
    });
    const toastKey = isOffline ? 'announcements.form.queued' : 'announcements.form.posted';
    return saveChange(values.title, change, toastKey);
  }

  function updateAnnouncement(
    base: Announcement,
    values: AnnouncementFormValues,
  ): Promise<boolean> {
    const change = buildUpdate('announcements', base, getEditedFields(base, values, Date.now()));
    return saveChange(values.title, change, 'common.saved');
  }

  function togglePinned(announcement: Announcement): Promise<boolean> {
    const pinned = !announcement.pinned;
    const change = buildUpdate('announcements', announcement, { pinned });
    const toastKey = pinned ? 'announcements.menu.pinned' : 'announcements.menu.unpinned';
    return saveChange(announcement.title, change, toastKey);
  }

  async function withdrawThroughServer(announcementId: string): Promise<boolean> {
    const result = await withdrawCallable.call({ announcementId }, (message) =>
      showToast(message, { tone: 'error' }),
    );
    if (result) showToast(translate('announcements.withdraw.done'));
    return result !== null;
  }

  async function withdrawAnnouncement(announcement: Announcement): Promise<boolean> {
    const isConfirmed = await confirm({
      title: translate('announcements.withdraw.title'),
      message: translate('announcements.withdraw.message'),
      confirmLabel: translate('announcements.menu.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    // The rules accept a write only from the author.
    if (announcement.authorId !== userId) return withdrawThroughServer(announcement.id);
    const change = buildDelete('announcements', announcement);
    return saveChange(announcement.title, change, 'announcements.withdraw.done');
  }

  return { postAnnouncement, updateAnnouncement, togglePinned, withdrawAnnouncement };
}
