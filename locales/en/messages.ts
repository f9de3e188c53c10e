/** Pushes and e-mails that the backend sends. */
export const messages = {
  announcementPush: { title: 'New announcement' },
  scheduleChangePush: {
    title: 'Schedule changed',
    body: {
      one: 'One lesson changed. Open the timetable to see it.',
      other: '%{count} lessons changed. Open the timetable to see them.',
    },
  },
  announcementEmail: {
    subject: '%{schoolName}: %{title}',
    text: '%{body}\n\n%{signature}\n\nSent with Stepbell',
  },
  inviteEmail: {
    subject: 'Join %{schoolName} on Stepbell',
    text: [
      '%{senderName} invited you to join %{schoolName} on Stepbell %{role}.',
      'Open Stepbell, sign in or create an account, and enter this invitation code:',
      '%{code}',
      'The code works until %{expiry}.',
    ].join('\n\n'),
    roles: { teacher: 'as a teacher', staff: 'as support staff' },
  },
} as const;
