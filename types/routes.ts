import type { NavigatorScreenParams } from '@react-navigation/native';

import type { IsoDate } from './primitives';

export type TabParamList = {
  Today: undefined;
  Timetables: undefined;
  /** `date` selects the planner's week. */
  Plans: { view?: 'planner' | 'goals'; date?: IsoDate } | undefined;
  Students: undefined;
  School: undefined;
};

/** Parameters appear in URLs, so they are strings and never hold names or typed text. */
export type RootParamList = {
  SignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: undefined;
  JoinSchool: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PendingChanges: undefined;

  /** `slotId` is any one of the lesson's slots. */
  LessonDetail: { date: IsoDate; slotId: string };
  /** Opens a plan whether or not its lesson is still on the timetable. */
  PlanDetail: { planId: string };
  PlanSearch: undefined;
  /** `planId` edits a plan; otherwise `date` and `slotId` prefill a new one. */
  PlanEditor: { planId?: string; date?: IsoDate; slotId?: string };

  GoalDetail: { studentId: string; goalId: string };
  GoalEditor: { studentId: string; goalId?: string };
  ProgressReport: { studentId: string };

  /** The timetable need not exist yet: its id encodes the semester and the class or student. */
  TimetableEditor: { timetableId: string };
  /** With `timetableSemesterId`, saving a new class opens its timetable in that semester. */
  ClassEditor: { classId?: string; timetableSemesterId?: string };
  Compare: { studentId?: string; semesterId?: string };

  StudentProfile: { studentId: string; tab?: 'timetable' | 'goals' | 'records' };
  /** With `timetableSemesterId`, saving a new student opens their timetable in that semester. */
  StudentEditor: { studentId?: string; timetableSemesterId?: string };
  RecordEditor: { studentId: string; recordId?: string; date?: IsoDate };

  StaffOverview: undefined;
  StaffDetail: { staffId: string };

  Semesters: undefined;
  SemesterEditor: { semesterId?: string };
  SemesterCalendar: { semesterId: string };
  PeriodTimes: { semesterId?: string };
  SchoolDetails: undefined;

  Announcements: undefined;
  AnnouncementDetail: { announcementId: string };
  AnnouncementEditor: { announcementId?: string };

  Members: undefined;
  InviteCodes: undefined;
  Subscription: undefined;
  Account: undefined;

  NotificationSettings: undefined;
  Widgets: undefined;
};

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation` and `Link` throughout the app. */
    interface RootParamList extends AppParamList {
      Tabs: AppParamList['Tabs'];
    }
  }
}
