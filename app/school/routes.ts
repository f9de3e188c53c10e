import { importArea } from '@/app/navigation/importArea';
import { createLazyArea } from '@/app/navigation/lazyArea';
import type { MemberRoute } from '@/app/navigation/routeDefinition';
import { ROLES } from '@/constants/enums';

const { createScreen } = createLazyArea(() => importArea('school'));

export const schoolRoutes: MemberRoute[] = [
  {
    name: 'School',
    path: 'school',
    roles: ROLES,
    titleKey: 'navigation.tabs.school',
    component: createScreen('SchoolScreen'),
  },
  {
    name: 'PendingChanges',
    path: 'pending-changes',
    roles: ROLES,
    titleKey: 'sync.title',
    component: createScreen('PendingChangesScreen'),
  },
];
