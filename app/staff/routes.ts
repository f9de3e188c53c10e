import { importArea } from '@/app/navigation/importArea';
import { createLazyArea } from '@/app/navigation/lazyArea';
import type { MemberRoute } from '@/app/navigation/routeDefinition';
import { TEACHING_ROLES } from '@/constants/enums';

const { createScreen } = createLazyArea(() => importArea('staff'));

export const staffRoutes: MemberRoute[] = [
  {
    name: 'StaffOverview',
    path: 'staff',
    roles: TEACHING_ROLES,
    titleKey: 'staff.title',
    component: createScreen('StaffOverviewScreen'),
  },
  {
    name: 'StaffDetail',
    path: 'staff/:staffId',
    roles: TEACHING_ROLES,
    titleKey: 'staff.title',
    component: createScreen('StaffDetailScreen'),
  },
];
