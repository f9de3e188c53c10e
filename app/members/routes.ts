import { importArea } from '@/app/navigation/importArea';
import { createLazyArea } from '@/app/navigation/lazyArea';
import type { MemberRoute } from '@/app/navigation/routeDefinition';
import { ADMIN_ROLES, ROLES } from '@/constants/enums';

const { createScreen } = createLazyArea(() => importArea('members'));

export const memberRoutes: MemberRoute[] = [
  {
    name: 'Members',
    path: 'members',
    roles: ADMIN_ROLES,
    titleKey: 'members.title',
    component: createScreen('MembersScreen'),
  },
  {
    name: 'InviteCodes',
    path: 'invitation-codes',
    roles: ADMIN_ROLES,
    titleKey: 'invites.title',
    component: createScreen('InviteCodesScreen'),
  },
  {
    name: 'Subscription',
    path: 'subscription',
    roles: ADMIN_ROLES,
    titleKey: 'subscription.title',
    component: createScreen('SubscriptionScreen'),
  },
  {
    name: 'Account',
    path: 'account',
    roles: ROLES,
    titleKey: 'account.title',
    component: createScreen('AccountScreen'),
  },
];
