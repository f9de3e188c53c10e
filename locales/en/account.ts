export const account = {
  title: 'Account',
  notificationPrefsSummary: 'Notification settings',
  signOutHint: 'Erases school data from this device',
  departureSection: 'Moving on',
  name: {
    title: 'Change your name',
    hint: 'How colleagues see you',
  },
  caseloadNote: 'An administrator takes over your %{caseload}.',
  leave: {
    title: 'Leave the school',
    hint: 'Keep your account to join another',
    message:
      'You lose access, and the school’s data is erased from this device. What you wrote stays under your name. To come back, you’ll need a new invitation code.',
    submit: 'Leave school',
    done: 'You left %{schoolName}',
  },
  delete: {
    title: 'Delete your account',
    hint: 'This can’t be undone',
    message:
      'Your sign-in is deleted for good, and the school’s data is erased from this device. What you wrote stays with the school, under your name.',
    noSchoolMessage: 'Your sign-in is deleted for good. This can’t be undone.',
    schoolTitle: 'This deletes the whole school',
    schoolMessage:
      'You’re its only member, so every student, timetable, goal, plan and record goes with your account. This can’t be undone.',
    schoolName: 'Type “%{schoolName}” to confirm',
    submit: 'Delete account',
    submitWithSchool: 'Delete account and school',
    pending: 'Deleting your account…',
    done: 'Your account was deleted',
  },
  unsynced: {
    message: {
      one: '1 change hasn’t reached your school yet. It will be erased from this device.',
      other:
        '%{count} changes haven’t reached your school yet. They will be erased from this device.',
    },
    signOut: { title: 'Sign out and lose changes?', confirm: 'Sign out anyway' },
    leaveSchool: { title: 'Leave and lose changes?', confirm: 'Leave anyway' },
    deleteAccount: { title: 'Delete your account and lose changes?', confirm: 'Delete anyway' },
  },
} as const;
