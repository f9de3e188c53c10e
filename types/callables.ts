import type { EpochMillis, Role, TeacherOwned } from './primitives';
import type { InviteCode } from './school';

interface Callable<Input, Output = null> {
  input: Input;
  output: Output;
}

interface Succession {
  /** Receives the member's students, classes and staff entries, and the last administrator's role. */
  successorId: string | null;
}

/** The input and output of each callable Cloud Function. */
export interface Callables {
  redeemCode: Callable<
    { code: string; displayName: string; timeZone: string },
    { schoolId: string; role: Role }
  >;
  renewSubscription: Callable<
    { code: string },
    { subscriptionEndsAt: EpochMillis; seatLimit: number }
  >;
  getServerFeatures: Callable<null, { hasEmail: boolean }>;
  createInviteCode: Callable<
    { role: InviteCode['role']; validDays: number; maxUses: number },
    { code: string }
  >;
  revokeInviteCode: Callable<{ code: string }>;
  emailInviteCode: Callable<{ code: string; recipients: string[] }>;
  activateSemester: Callable<{ semesterId: string }>;
  deleteSemester: Callable<{ semesterId: string }>;
  deleteClass: Callable<{ classId: string }>;
  changeMemberRole: Callable<{ userId: string; role: Role } & Succession>;
  removeMember: Callable<{ userId: string } & Succession>;
  updateDisplayName: Callable<{ displayName: string }>;
  registerPushToken: Callable<{ token: string }>;
  unregisterPushToken: Callable<{ token: string }>;
  leaveSchool: Callable<Succession>;
  /** `schoolName` confirms deletion of the school when the caller is its only member. */
  deleteAccount: Callable<{ schoolName: string | null } & Succession>;
  withdrawAnnouncement: Callable<{ announcementId: string }>;
  setTeachers: Callable<{ collection: 'students' | 'schoolClasses'; id: string } & TeacherOwned>;
  /** The edit queue replays this callable; `editId` makes a replay a no-op. */
  assignStudents: Callable<{
    staffId: string;
    addedStudentIds: string[];
    removedStudentIds: string[];
    editId: string;
  }>;
  renameStaff: Callable<{ staffId: string; name: string }>;
  removeStaff: Callable<{ staffId: string }>;
  linkStaffAccount: Callable<{ staffId: string; userId: string | null }>;
}

export type CallableName = keyof Callables;
export type CallableInput<Name extends CallableName> = Callables[Name]['input'];
export type CallableOutput<Name extends CallableName> = Callables[Name]['output'];

/** Sent as `details.reason` of an HttpsError. */
export type RefusalReason =
  | 'unauthenticated'
  | 'permissionDenied'
  | 'invalidArgument'
  | 'notFound'
  | 'subscriptionExpired'
  | 'codeNotFound'
  | 'codeExpired'
  | 'seatLimitReached'
  | 'tooManyAttempts'
  | 'alreadyMember'
  | 'tooFewSeats'
  | 'renewalEndsEarlier'
  | 'successorRequired'
  | 'onlyMember'
  | 'notTeacher'
  | 'notStaff'
  | 'schoolNameMismatch'
  | 'semesterHasTimetables'
  | 'classHasStudents'
  | 'emailUnavailable'
  | 'emailFailed';
