import type { MemberRoute } from '@/app/navigation/routeDefinition';
import { ROLES } from '@/constants/enums';

import { TodayScreen } from './TodayScreen';

export const todayRoutes: MemberRoute[] = [
  {
    name: 'Today',
    path: 'today',
    roles: ROLES,
    titleKey: 'navigation.tabs.today',
    component: TodayScreen,
  },
];
