export const staff = {
  title: 'Support staff',
  tile: {
    empty: 'No one added yet',
    onDuty: '%{count} on duty today',
    nobodyOnDuty: 'None on duty today',
  },
  weeklyHours: '%{duration} a week',
  noLessons: 'No lessons yet',
  clash: 'Clash',
  clashCount: { one: '1 clash', other: '%{count} clashes' },
  expired: 'View only until the subscription is renewed.',
  overview: {
    search: 'Search staff',
    emptyTitle: 'No support staff yet',
    emptyMessage:
      'Add your aides to see where each of them is all week. They don’t need an account.',
    free: 'Free: %{names}',
    nobodyFree: 'No one is free',
    unlinkedAccounts: {
      one: '%{names} has joined but can’t see a schedule yet. Add or open their name here, then choose Link account.',
      other:
        '%{names} have joined but can’t see a schedule yet. Add or open each name here, then choose Link account.',
    },
  },
  joined: {
    message: {
      one: '%{name} has joined. Link their account so they can see their week.',
      other: '%{count} aides have joined. Link their accounts so they can see their weeks.',
    },
    action: 'Link',
  },
  name: {
    add: 'Add staff member',
    rename: 'Rename',
    label: 'Name',
    suggestions: 'Already joined',
    required: 'Enter a name.',
    duplicate: 'Someone on the list already has this name. Add a last name or an initial.',
    editSummary: 'Staff member %{name}',
  },
  remove: {
    action: 'Remove staff member',
    title: 'Remove %{name}?',
    message:
      'They are taken off every lesson and can no longer see their students. This can’t be undone.',
    done: '%{name} was removed',
  },
  notFound: {
    title: 'Staff member not found',
    message: 'They may have been removed.',
    action: 'See all support staff',
  },
  students: {
    title: 'Students',
    assign: 'Assign students',
    save: 'Save students',
    emptyTitle: 'No students yet',
    emptyMessage: 'Staff see their students’ timetables, never goals, plans or records.',
    ownOnly: 'You can assign the students you teach.',
    editSummary: 'Students of %{name}',
    unassigned: {
      one: '%{name} has lessons with %{students}, but can’t see who they are for until this student is assigned.',
      other:
        '%{name} has lessons with %{students}, but can’t see who they are for until these students are assigned.',
    },
  },
  lessons: {
    gridLabel: 'Week of %{name}',
    hint: 'Tap a period to assign or unassign a lesson.',
    question: 'Who is %{name} with?',
    wholeClass: '%{name} (whole class)',
    daily: 'Every day in period %{period}',
    save: 'Save lessons',
    emptyTitle: 'Nothing to assign',
    emptyMessage: 'Your classes and students have no lesson in this period. Add one in Timetables.',
    otherTeacher: 'With %{name} in this period. Ask %{teacher} to change that.',
  },
  account: {
    title: 'Account',
    link: 'Link account',
    change: 'Change',
    save: 'Save link',
    linked: 'Signs in as %{name}',
    linkedHint: 'Sees this week and these students’ timetables.',
    unlinked: 'No account linked',
    unlinkedHint: 'With an account, they see this week on their own phone.',
    askAdmin: 'An administrator can link one, so they see this week on their own phone.',
    none: 'No account',
    linkedElsewhere: 'Now linked to %{name}',
    emptyTitle: 'No support staff have joined',
    emptyMessage: 'Give them an invitation code for support staff, then link their account here.',
    invite: 'Open invitation codes',
  },
  own: {
    week: 'My week',
    students: 'My students',
    classes: 'Classes',
    emptyMessage: 'Your week appears here once a teacher adds you to a lesson.',
    unlinkedTitle: 'Your account isn’t linked yet',
    unlinkedMessage:
      'Ask %{names} to link it to your name under Support staff, so you can see your lessons and students.',
  },
} as const;
