import * as v from 'valibot';

import { ROLES } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import { isTimeZone } from '@/lib/time/zones';
import {
  createEmailSchema,
  createIntegerSchema,
  createRequiredTextSchema,
} from '@/lib/validation/fields';
import type { CallableInput, CallableName } from '@/types/callables';

/** Excludes `/`, so that an id cannot address another Firestore path. */
const id = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,128}$/));
const shortText = createRequiredTextSchema();
const studentIds = v.pipe(v.array(id), v.maxLength(LIMITS.assignedStudentCount));
const successorId = v.nullable(id);
const pushToken = v.pipe(v.string(), v.nonEmpty(), v.maxBytes(LIMITS.pushTokenBytes));

/** The input schema of each callable, built from the field schemas that the forms use. */
export const CALLABLE_SCHEMAS: {
  [Name in CallableName]: v.GenericSchema<unknown, CallableInput<Name>>;
} = {
  redeemCode: v.object({
    code: shortText,
    displayName: shortText,
    timeZone: v.pipe(shortText, v.check(isTimeZone)),
  }),
  renewSubscription: v.object({ code: shortText }),
  getServerFeatures: v.null(),
  createInviteCode: v.object({
    role: v.picklist(['teacher', 'staff']),
    validDays: createIntegerSchema(1, LIMITS.inviteValidDays),
    maxUses: createIntegerSchema(1, LIMITS.inviteUseCount),
  }),
  revokeInviteCode: v.object({ code: id }),
  emailInviteCode: v.object({
    code: id,
    recipients: v.pipe(
      v.array(createEmailSchema()),
      v.nonEmpty(),
      v.maxLength(LIMITS.inviteRecipientCount),
    ),
  }),
  activateSemester: v.object({ semesterId: id }),
  deleteSemester: v.object({ semesterId: id }),
  deleteClass: v.object({ classId: id }),
  changeMemberRole: v.object({ userId: id, role: v.picklist(ROLES), successorId }),
  removeMember: v.object({ userId: id, successorId }),
  updateDisplayName: v.object({ displayName: shortText }),
  registerPushToken: v.object({ token: pushToken }),
  unregisterPushToken: v.object({ token: pushToken }),
  leaveSchool: v.object({ successorId }),
  deleteAccount: v.object({ schoolName: v.nullable(v.string()), successorId }),
  withdrawAnnouncement: v.object({ announcementId: id }),
  setTeachers: v.object({
    collection: v.picklist(['students', 'schoolClasses']),
    id,
    ownerTeacherId: id,
    coTeacherIds: v.pipe(v.array(id), v.maxLength(LIMITS.coTeacherCount)),
  }),
  assignStudents: v.object({
    staffId: id,
    addedStudentIds: studentIds,
    removedStudentIds: studentIds,
    editId: id,
  }),
  renameStaff: v.object({ staffId: id, name: shortText }),
  removeStaff: v.object({ staffId: id }),
  linkStaffAccount: v.object({ staffId: id, userId: v.nullable(id) }),
};
