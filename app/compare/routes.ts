import { importArea } from '@/app/navigation/importArea';
import { createLazyArea } from '@/app/navigation/lazyArea';
import type { MemberRoute } from '@/app/navigation/routeDefinition';
import { ROLES } from '@/constants/enums';

const { createScreen } = createLazyArea(() => importArea('compare'));

export const compareRoutes: MemberRoute[] = [
  {
    name: 'Compare',
    path: 'compare',
    roles: ROLES,
    titleKey: 'compare.title',
    component: createScreen('CompareScreen'),
  },
];
