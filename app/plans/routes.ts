import { importArea } from '@/app/navigation/importArea';
import { createLazyArea } from '@/app/navigation/lazyArea';
import type { MemberRoute } from '@/app/navigation/routeDefinition';
import { ROLES, TEACHING_ROLES } from '@/constants/enums';

const { createScreen } = createLazyArea(() => importArea('plans'));

export const planRoutes: MemberRoute[] = [
  {
    name: 'Plans',
    path: 'plans',
    roles: TEACHING_ROLES,
    titleKey: 'navigation.tabs.plans',
    component: createScreen('PlansScreen'),
  },
  {
    name: 'PlanSearch',
    path: 'plan-search',
    roles: TEACHING_ROLES,
    titleKey: 'plans.search.title',
    component: createScreen('PlanSearchScreen'),
  },
  {
    name: 'PlanDetail',
    path: 'plans/:planId',
    roles: TEACHING_ROLES,
    titleKey: 'plans.planTitle',
    component: createScreen('PlanDetailScreen'),
  },
  {
    name: 'PlanEditor',
    path: 'plan-editor',
    roles: TEACHING_ROLES,
    titleKey: 'plans.planTitle',
    component: createScreen('PlanEditorScreen'),
  },
  {
    name: 'LessonDetail',
    path: 'lessons/:date/:slotId',
    roles: ROLES,
    titleKey: 'lessons.title',
    component: createScreen('LessonDetailScreen'),
  },
];
