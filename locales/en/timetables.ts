export const timetables = {
  editSummary: 'Timetable of %{name}',
  locations: { inclusive: 'Inclusive class', special: 'Special class' },
  grid: {
    position: '%{weekday}, period %{period}',
    empty: 'empty',
    special: 'special class',
    withStaff: 'with support staff',
    fromClass: 'from the class timetable',
    pulledOut: 'pulled out',
    clash: 'clash',
  },
  staffClash: {
    title: { one: 'Staff clash', other: '%{count} staff clashes' },
    line: '%{name} is in two places on %{weekday} at %{time}: %{first} and %{second}.',
    lesson: '%{subject} (%{location})',
    more: { one: 'And 1 more.', other: 'And %{count} more.' },
    confirm: 'Save anyway',
    cancel: 'Go back',
  },
} as const;
