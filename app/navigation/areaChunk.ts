export interface Areas {
  announcements: typeof import('@/app/announcements/screens');
  calendar: typeof import('@/app/calendar/screens');
  compare: typeof import('@/app/compare/screens');
  goals: typeof import('@/app/goals/screens');
  members: typeof import('@/app/members/screens');
  notifications: typeof import('@/app/notifications/screens');
  plans: typeof import('@/app/plans/screens');
  school: typeof import('@/app/school/screens');
  staff: typeof import('@/app/staff/screens');
  students: typeof import('@/app/students/screens');
  timetableEditor: typeof import('@/app/timetables/TimetableEditorScreen');
  timetables: typeof import('@/app/timetables/screens');
}

/**
 * All areas form one chunk, because Metro moves any module that two chunks share into the start-up
 * bundle. `require` defers the evaluation of each area until it is needed.
 */
export const AREA_LOADERS: { [Name in keyof Areas]: () => Areas[Name] } = {
  announcements: () => require('@/app/announcements/screens'),
  calendar: () => require('@/app/calendar/screens'),
  compare: () => require('@/app/compare/screens'),
  goals: () => require('@/app/goals/screens'),
  members: () => require('@/app/members/screens'),
  notifications: () => require('@/app/notifications/screens'),
  plans: () => require('@/app/plans/screens'),
  school: () => require('@/app/school/screens'),
  staff: () => require('@/app/staff/screens'),
  students: () => require('@/app/students/screens'),
  timetableEditor: () => require('@/app/timetables/TimetableEditorScreen'),
  timetables: () => require('@/app/timetables/screens'),
};
