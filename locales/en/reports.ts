export const reports = {
  title: 'Progress report',
  documentTitle: 'Progress report: %{name}',
  incomplete:
    'You’re offline and this student’s history isn’t all on this device, so the report may have gaps.',
  form: {
    startDate: 'From',
    endDate: 'To',
    endBeforeStart: 'Choose an end on or after the start.',
    goals: 'Goals',
    extras: 'Also include',
    comments: 'Evaluation comments',
    recordCategories: 'Records',
    recordsHint: 'Records are left out unless you choose their categories.',
    summary: 'Summary (optional)',
    summaryHint: 'Kept on this device. Leave it blank to print lines to write on.',
  },
  goal: {
    firstLevel: 'First level',
    latestLevel: 'Latest level',
    trend: 'Trend',
    noTrend: 'Too early to tell',
    evaluationCount: { one: '1 evaluation', other: '%{count} evaluations' },
    sinceChange: 'Since the change on %{date}',
  },
  summary: 'Summary',
  signatures: {
    teacher: 'Teacher',
    guardian: 'Parent or guardian',
    administrator: 'Administrator',
  },
  signatureCaption: 'Signature and date',
  dataSheet: {
    action: 'Data sheet',
    title: 'Weekly data sheet: %{name}',
    instructions:
      'Circle the level each day, or A if the student is absent. Return this sheet to the teacher.',
    week: 'Week of',
    recordedBy: 'Recorded by',
    absentMark: 'A',
    notes: 'Notes',
  },
} as const;
