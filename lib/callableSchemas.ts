import * as z from 'zod/mini';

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
const id = z.string().check(z.regex(/^[A-Za-z0-9-]{1,128}$/));
const shortText = createRequiredTextSchema();
const studentIds = z.array(id).check(z.maxLength(LIMITS.assignedStudentCount));
const successorId = z.nullable(id);

/** The input schema of each callable, built from the field schemas that the forms use. */
export const CALLABLE_SCHEMAS: { [Name in CallableName]: z.ZodMiniType<CallableInput<Name>> } = {
  redeemCode: z.object({
    code: shortText,
    displayName: shortText,
    timeZone: shortText.check(z.refine(isTimeZone)),
  }),
  renewSubscription: z.object({ code: shortText }),
  getServerFeatures: z.null(),
  createInviteCode: z.object({
    role: z.enum(['teacher', 'staff']),
    validDays: createIntegerSchema(1, LIMITS.inviteValidDays),
    maxUses: createIntegerSchema(1, LIMITS.inviteUseCount),
  }),
  revokeInviteCode: z.object({ code: id }),
  emailInviteCode: z.object({
    code: id,
    recipients: z
      .array(createEmailSchema())
      .check(z.minLength(1), z.maxLength(LIMITS.inviteRecipientCount)),
  }),
  activateSemester: z.object({ semesterId: id }),
  deleteSemester: z.object({ semesterId: id }),
  deleteClass: z.object({ classId: id }),
  changeMemberRole: z.object({ userId: id, role: z.enum(ROLES), successorId }),
  removeMember: z.object({ userId: id, successorId }),
  updateDisplayName: z.object({ displayName: shortText }),
  leaveSchool: z.object({ successorId }),
  deleteAccount: z.object({ schoolName: z.nullable(z.string()), successorId }),
  withdrawAnnouncement: z.object({ announcementId: id }),
  setTeachers: z.object({
    collection: z.enum(['students', 'schoolClasses']),
    id,
    ownerTeacherId: id,
    coTeacherIds: z.array(id).check(z.maxLength(LIMITS.coTeacherCount)),
  }),
  assignStudents: z.object({
    staffId: id,
    addedStudentIds: studentIds,
    removedStudentIds: studentIds,
    editId: id,
  }),
  renameStaff: z.object({ staffId: id, name: shortText }),
  removeStaff: z.object({ staffId: id }),
  linkStaffAccount: z.object({ staffId: id, userId: z.nullable(id) }),
};
