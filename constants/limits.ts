/** Input limits. `firestore.rules` enforces the same values. */
export const LIMITS = {
  /** Names, titles, subjects, rooms and labels. */
  shortTextLength: 120,
  /** Goal text, comments, teaching changes and slot notes. */
  mediumTextLength: 2_000,
  /** Records, plan sections, reflections and announcement bodies. */
  longTextLength: 20_000,
  attachmentBytes: 10 * 1024 * 1024,
  attachmentChunkBytes: 700_000,
  planStudentCount: 40,
  planGoalCount: 120,
  coTeacherCount: 20,
  slotStaffCount: 10,
  /** Students added to or removed from one staff member in one call. */
  assignedStudentCount: 500,
  teachingChangeCount: 20,
  periodCount: 10,
  highestGrade: 12,
  inviteValidDays: 90,
  inviteUseCount: 100,
  inviteRecipientCount: 20,
  /** Below the 1,500 bytes that Firestore can compare in a query. */
  pushTokenBytes: 1_400,
  failedRedeemCount: 10,
  failedRedeemWindowMinutes: 15,
  /** Length of `editIds` on a versioned document. */
  editIdCount: 20,
} as const;
