import { createLazyArea } from '@/app/navigation/lazyArea';
import type { MemberRoute } from '@/app/navigation/routeDefinition';
import { ROLES } from '@/constants/enums';

const { createScreen } = createLazyArea(() => import('./screens'));

export const memberRoutes: MemberRoute[] = [
  {
    name: 'Account',
    path: 'account',
    roles: ROLES,
    titleKey: 'account.title',
    component: createScreen('AccountScreen'),
  },
];
