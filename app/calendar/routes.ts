import { importArea } from '@/app/navigation/importArea';
import { createLazyArea } from '@/app/navigation/lazyArea';
import type { MemberRoute } from '@/app/navigation/routeDefinition';
import { ADMIN_ROLES, ROLES } from '@/constants/enums';

const { createScreen } = createLazyArea(() => importArea('calendar'));

export const calendarRoutes: MemberRoute[] = [
  {
    name: 'Semesters',
    path: 'semesters',
    roles: ADMIN_ROLES,
    titleKey: 'semesters.title',
    component: createScreen('SemestersScreen'),
  },
  {
    name: 'SemesterEditor',
    path: 'semester-editor',
    roles: ADMIN_ROLES,
    titleKey: 'semesters.title',
    component: createScreen('SemesterEditorScreen'),
  },
  {
    name: 'SemesterCalendar',
    path: 'semesters/:semesterId',
    roles: ROLES,
    titleKey: 'semesters.calendar.title',
    component: createScreen('SemesterCalendarScreen'),
  },
  {
    name: 'PeriodTimes',
    path: 'period-times',
    roles: ADMIN_ROLES,
    titleKey: 'periods.title',
    component: createScreen('PeriodTimesScreen'),
  },
  {
    name: 'SchoolDetails',
    path: 'school-details',
    roles: ADMIN_ROLES,
    titleKey: 'semesters.schoolDetails.title',
    component: createScreen('SchoolDetailsScreen'),
  },
];
