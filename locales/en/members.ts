export const members = {
  title: 'Members',
  search: 'Search members',
  invite: 'Invite',
  ownName: '%{name} (you)',
  seats: {
    short: '%{seatCount} of %{seatLimit} seats',
    used: '%{seatCount} of %{seatLimit} seats used',
    free: '%{count} free',
    full: 'Full',
    hint: 'Every member takes one seat.',
    fullHint: 'Nobody else can join until you remove a member or renew with more seats.',
  },
  noMatch: { title: 'No members match', message: 'Try another name or role.' },
  joinedOn: '%{role} · joined %{date}',
  caseload: {
    students: { one: '1 student', other: '%{count} students' },
    schoolClasses: { one: '1 class', other: '%{count} classes' },
    staff: { one: '1 staff entry', other: '%{count} staff entries' },
    list: '%{items} and %{lastItem}',
  },
  role: {
    title: 'Change role',
    label: 'Role',
    submit: 'Save role',
    done: {
      admin: '%{name} is now an administrator',
      teacher: '%{name} is now a teacher',
      staff: '%{name} is now support staff',
    },
    descriptions: {
      admin: 'Teaches, and manages the school',
      teacher: 'Keeps timetables, plans and records',
      staff: 'Sees their schedule and students',
    },
    ownDemotion: 'You’ll lose access to school settings. Only an administrator can give it back.',
    onlyMember: 'You’re the only member, so you stay the administrator until someone else joins.',
  },
  remove: {
    action: 'Remove from school',
    message:
      'They lose access right away, which frees a seat. What they wrote stays under their name. To come back, they’ll need a new invitation code.',
    submit: 'Remove member',
    done: '%{name} was removed',
  },
  successor: {
    teacherLabel: 'Hand over to',
    adminLabel: 'New administrator',
    placeholder: 'Choose a colleague',
    adminHint: 'A school always needs an administrator.',
    caseloadHint: 'They take over %{caseload}.',
  },
} as const;
