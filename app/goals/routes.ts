import { importArea } from '@/app/navigation/importArea';
import { createLazyArea } from '@/app/navigation/lazyArea';
import type { MemberRoute } from '@/app/navigation/routeDefinition';
import { TEACHING_ROLES } from '@/constants/enums';

const { createScreen } = createLazyArea(() => importArea('goals'));

export const goalRoutes: MemberRoute[] = [
  {
    name: 'GoalDetail',
    path: 'students/:studentId/goals/:goalId',
    roles: TEACHING_ROLES,
    titleKey: 'goals.title',
    component: createScreen('GoalDetailScreen'),
  },
  {
    name: 'GoalEditor',
    path: 'students/:studentId/goal-editor',
    roles: TEACHING_ROLES,
    titleKey: 'goals.editGoal',
    component: createScreen('GoalEditorScreen'),
  },
  {
    name: 'ProgressReport',
    path: 'students/:studentId/report',
    roles: TEACHING_ROLES,
    titleKey: 'reports.title',
    component: createScreen('ProgressReportScreen'),
  },
];
