import { normalizeCode } from '@/lib/codes';
import { createSerialRunner } from '@/lib/serialRunner';
import type { CallableName } from '@/types/callables';

import type { BackendOptions } from '../settings';
import { deleteAccount, updateDisplayName } from './account';
import { withdrawAnnouncement } from './announcements';
import { type Callable, defineCallable } from './defineCallable';
import { createInviteCode, emailInviteCode, revokeInviteCode } from './inviteCodes';
import { changeMemberRole, leaveSchool, removeMember } from './members';
import { registerPushToken, unregisterPushToken } from './pushTokens';
import { redeemCode } from './redeemCode';
import { renewSubscription } from './renewSubscription';
import { deleteClass, setTeachers } from './roster';
import { activateSemester, deleteSemester } from './semesters';
import { assignStudents, linkStaffAccount, removeStaff, renameStaff } from './staff';

/** Purging a large school exceeds the default timeout of 60 seconds. */
const DELETE_ACCOUNT_OPTIONS = { timeoutSeconds: 540 };

export function createCallables({ smtp }: BackendOptions): Record<CallableName, Callable> {
  // Redemptions of one code lock the same documents. Run at once, they would abort and back off.
  const runSerially = createSerialRunner();
  return {
    redeemCode: defineCallable('redeemCode', (callerId, input) =>
      runSerially(() => redeemCode(callerId, input), normalizeCode(input.code)),
    ),
    renewSubscription: defineCallable('renewSubscription', renewSubscription),
    getServerFeatures: defineCallable('getServerFeatures', async () => ({
      hasEmail: Boolean(smtp),
    })),
    createInviteCode: defineCallable('createInviteCode', createInviteCode),
    revokeInviteCode: defineCallable('revokeInviteCode', revokeInviteCode),
    emailInviteCode: defineCallable('emailInviteCode', (callerId, input) =>
      emailInviteCode(callerId, input, smtp),
    ),
    activateSemester: defineCallable('activateSemester', activateSemester),
    deleteSemester: defineCallable('deleteSemester', deleteSemester),
    deleteClass: defineCallable('deleteClass', deleteClass),
    changeMemberRole: defineCallable('changeMemberRole', changeMemberRole),
    removeMember: defineCallable('removeMember', removeMember),
    updateDisplayName: defineCallable('updateDisplayName', updateDisplayName),
    registerPushToken: defineCallable('registerPushToken', registerPushToken),
    unregisterPushToken: defineCallable('unregisterPushToken', unregisterPushToken),
    leaveSchool: defineCallable('leaveSchool', leaveSchool),
    deleteAccount: defineCallable('deleteAccount', deleteAccount, DELETE_ACCOUNT_OPTIONS),
    withdrawAnnouncement: defineCallable('withdrawAnnouncement', withdrawAnnouncement),
    setTeachers: defineCallable('setTeachers', setTeachers),
    assignStudents: defineCallable('assignStudents', assignStudents),
    renameStaff: defineCallable('renameStaff', renameStaff),
    removeStaff: defineCallable('removeStaff', removeStaff),
    linkStaffAccount: defineCallable('linkStaffAccount', linkStaffAccount),
  };
}
