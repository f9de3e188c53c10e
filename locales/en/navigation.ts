export const navigation = {
  documentTitle: '%{title} · Stepbell',
  mainNavigation: 'Main',
  tabs: {
    today: 'Today',
    timetables: 'Timetables',
    plans: 'Plans',
    students: 'Students',
    school: 'School',
  },
  loadFailedTitle: 'This screen didn’t load',
  loadFailedMessage: 'Check your connection and try again.',
  openingSchool: 'Opening your school…',
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything you saved is safe.',
  crashAction: 'Back to the start',
  missingSettingsTitle: 'Stepbell isn’t set up yet',
  missingSettingsMessage:
    'This build is missing these settings. Copy .env.example to .env, fill them in and build again.',
} as const;
