import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';

import type { BackendOptions } from '../settings';
import { deliverAnnouncement } from './announcements';
import { applyArchiveChange, hasArchivedOwner, reconcileStaffAccess } from './archivedStudents';
import { purgeDetachedAttachment } from './attachments';
import { hasNewEditId, pushScheduleChange } from './scheduleChanges';

export interface Triggers {
  onAnnouncementCreate: ReturnType<typeof onDocumentCreated<'announcements/{id}'>>;
  onSlotWrite: ReturnType<typeof onDocumentWritten<'timetables/{id}'>>;
  onStudentUpdate: ReturnType<typeof onDocumentUpdated<'students/{id}'>>;
  onRecordUpdate: ReturnType<typeof onDocumentUpdated<'records/{id}'>>;
}

export function createTriggers(options: BackendOptions): Triggers {
  return {
    onAnnouncementCreate: onDocumentCreated('announcements/{id}', async ({ data }) => {
      if (data) await deliverAnnouncement(data, options);
    }),
    // The rules accept a slot write only together with its timetable's next version, so a trigger
    // on the timetable fires once per save instead of once per slot.
    onSlotWrite: onDocumentWritten('timetables/{id}', async ({ data }) => {
      if (!data || !hasNewEditId(data)) return;
      if (await hasArchivedOwner(data.after)) await reconcileStaffAccess(data.after.get('ownerId'));
      else await pushScheduleChange(data, options.pushSender);
    }),
    onStudentUpdate: onDocumentUpdated(
      { document: 'students/{id}', retry: true },
      async ({ data }) => {
        if (data) await applyArchiveChange(data);
      },
    ),
    onRecordUpdate: onDocumentUpdated('records/{id}', async ({ data }) => {
      if (data) await purgeDetachedAttachment(data);
    }),
  };
}
