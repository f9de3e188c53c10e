import type { UserSchedule } from '@/lib/schedule/publicLesson';
import { getZonedDateTime } from '@/lib/time/zones';
import type { IsoDate } from '@/types/primitives';

import { permissionStore } from '../device/notifications/permissionStore';
import { selectSchedule } from '../scheduleSelectors';
import { selectSessionStatus } from '../session/sessionStatus';
import { sessionStore } from '../session/sessionStore';
import { syncStore } from '../sync/syncStore';

/** Everything that reminders and widgets depend on. Unchanged fields keep their identity. */
export interface MemberSource extends UserSchedule {
  kind: 'member';
  today: IsoDate;
  /** Null when reminders are turned off or not permitted. */
  leadMinutes: number | null;
}

/** While `loading`, the reminders and widgets of the previous launch remain valid. */
export type DeviceScheduleSource = MemberSource | { kind: 'loading' } | { kind: 'noAccess' };

export function readSource(): DeviceScheduleSource {
  const session = sessionStore.getState();
  const syncState = syncStore.getState();
  const status = selectSessionStatus(session, syncState);
  if (status === 'signedOut' || status === 'noSchool') return { kind: 'noAccess' };

  const { tables, isCoreLoaded } = syncState;
  const user = session.account && tables.memberships.byId.get(session.account.userId);
  const school = user && tables.schools.byId.get(user.schoolId);
  const permissionStatus = permissionStore.getState().status;
  if (!user || !school || !isCoreLoaded || !permissionStatus) return { kind: 'loading' };

  const prefs = tables.notificationPrefs.byId.get(user.userId);
  return {
    kind: 'member',
    schedule: selectSchedule(syncState),
    user,
    timeZone: school.timeZone,
    students: tables.students.documents,
    today: getZonedDateTime(Date.now(), school.timeZone).date,
    leadMinutes: permissionStatus === 'granted' && prefs?.classStart ? prefs.leadMinutes : null,
  };
}
