import { importArea } from '@/app/navigation/importArea';
import { createLazyArea } from '@/app/navigation/lazyArea';
import type { MemberRoute } from '@/app/navigation/routeDefinition';
import { ROLES, TEACHING_ROLES } from '@/constants/enums';

const { createScreen } = createLazyArea(() => importArea('students'));

export const studentRoutes: MemberRoute[] = [
  {
    name: 'Students',
    path: 'students',
    roles: ROLES,
    titleKey: 'navigation.tabs.students',
    component: createScreen('StudentsScreen'),
  },
  {
    name: 'StudentProfile',
    path: 'students/:studentId',
    roles: ROLES,
    titleKey: 'students.profile.title',
    component: createScreen('StudentProfileScreen'),
  },
  {
    name: 'StudentEditor',
    path: 'student-editor',
    roles: TEACHING_ROLES,
    titleKey: 'students.profile.title',
    component: createScreen('StudentEditorScreen'),
  },
  {
    name: 'RecordEditor',
    path: 'record-editor',
    roles: TEACHING_ROLES,
    titleKey: 'records.title',
    component: createScreen('RecordEditorScreen'),
  },
];
