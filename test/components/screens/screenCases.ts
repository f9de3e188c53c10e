import { SAMPLE_SCHOOL } from './renderApp';

interface ScreenCase {
  path: string | ((userId: string) => string);
  /** Text that appears only once the screen has its data, for every role that may open it. */
  expectedText: string | RegExp;
}

const {
  announcementIds,
  classIds,
  goalIds,
  mathLesson,
  semesterId,
  staffIds,
  studentIds,
  timetableIds,
} = SAMPLE_SCHOOL;
const PROFILE_PATH = `/students/${studentIds.mina}`;
const COINS_GOAL = 'Counts coins up to one dollar';

function getOwnPlanPath(userId: string): string {
  const plan = SAMPLE_SCHOOL.data.lessonPlans.find(({ authorId }) => authorId === userId);
  return `/plans/${plan?.id}`;
}

/** One case for each member route, by route name. */
export const SCREEN_CASES: Record<string, ScreenCase> = {
  Today: { path: '/today', expectedText: '25 min left' },
  Timetables: { path: '/timetables', expectedText: /Sunflower|Math/ },
  TimetableEditor: { path: `/timetables/${timetableIds.mina}`, expectedText: '1 clash' },
  ClassEditor: { path: `/class-editor?classId=${classIds.sunflower}`, expectedText: 'Mina Kang' },
  Compare: { path: `/compare?studentId=${studentIds.mina}`, expectedText: /1 clash/ },

  Plans: { path: '/plans', expectedText: 'Social skills' },
  PlanSearch: { path: '/plan-search', expectedText: /^\d+ plans$/ },
  PlanDetail: { path: getOwnPlanPath, expectedText: 'Activities' },
  PlanEditor: {
    path: `/plan-editor?date=2026-10-21&slotId=${mathLesson.slotId}`,
    expectedText: COINS_GOAL,
  },
  LessonDetail: {
    path: `/lessons/${mathLesson.date}/${mathLesson.slotId}`,
    expectedText: 'Room 104',
  },

  GoalDetail: { path: `${PROFILE_PATH}/goals/${goalIds.minaCoins}`, expectedText: COINS_GOAL },
  GoalEditor: { path: `${PROFILE_PATH}/goal-editor`, expectedText: 'Mina Kang' },
  ProgressReport: { path: `${PROFILE_PATH}/report`, expectedText: /10 evaluations/ },

  Students: { path: '/students', expectedText: /Mina Kang|Noah Williams/ },
  StudentProfile: { path: PROFILE_PATH, expectedText: 'Sunflower' },
  StudentEditor: {
    path: `/student-editor?studentId=${studentIds.mina}`,
    expectedText: 'Sunflower',
  },
  RecordEditor: { path: `/record-editor?studentId=${studentIds.mina}`, expectedText: 'Mina Kang' },

  StaffOverview: { path: '/staff', expectedText: 'Sam Okafor' },
  StaffDetail: { path: `/staff/${staffIds.rosa}`, expectedText: 'Owen Baker' },

  School: { path: '/school', expectedText: 'Fall semester' },
  PendingChanges: { path: '/pending-changes', expectedText: 'Everything is saved' },
  Semesters: { path: '/semesters', expectedText: 'Summer semester' },
  SemesterEditor: { path: '/semester-editor', expectedText: /Copy period times/ },
  SemesterCalendar: { path: `/semesters/${semesterId}`, expectedText: 'Semester break' },
  PeriodTimes: { path: '/period-times', expectedText: /4 h of lessons/ },
  SchoolDetails: { path: '/school-details', expectedText: /America \/ Chicago/ },

  Announcements: { path: '/announcements', expectedText: 'Welcome back' },
  AnnouncementDetail: {
    path: `/announcements/${announcementIds.earlyDismissal}`,
    expectedText: 'Short day next Friday',
  },
  AnnouncementEditor: { path: '/announcement-editor', expectedText: 'Also send by e-mail' },

  Members: { path: '/members', expectedText: 'Priya Shah (you)' },
  InviteCodes: { path: '/invitation-codes', expectedText: /0 of 5/ },
  Subscription: { path: '/subscription', expectedText: /days left/ },
  Account: { path: '/account', expectedText: /@maple\.test$/ },

  NotificationSettings: { path: '/notifications', expectedText: 'Class-start reminders' },
  Widgets: { path: '/widgets', expectedText: /Math|Social skills/ },
};

/** Views that a route shows only for a query parameter. */
export const TEACHER_TAB_CASES = [
  { path: `${PROFILE_PATH}?tab=goals`, expectedText: COINS_GOAL },
  { path: `${PROFILE_PATH}?tab=records`, expectedText: /Paid 65 cents/ },
  { path: '/plans?view=goals', expectedText: 'Ready to mark achieved' },
];
