import {
  expireSubscription,
  openMemberAction,
  removeNonAdminMembers,
} from '@/test/support/browser/memberSteps';

import type { CatalogScreen } from '../screenCatalog';

export const screens: CatalogScreen[] = [
  { name: 'members', role: 'admin', path: '/members', readyText: 'Priya Shah (you)' },
  {
    name: 'members-role',
    role: 'admin',
    path: '/members',
    setUp: async (page) => {
      await openMemberAction(page, 'Dana Whitfield', 'Change role');
      await page.getByRole('radio', { name: 'Support staff' }).click();
    },
    readyText: 'Hand over to',
  },
  {
    name: 'members-remove',
    role: 'admin',
    path: '/members',
    openSheet: (page) => openMemberAction(page, 'Dana Whitfield', 'Remove from school'),
    readyText: 'Hand over to',
  },
  { name: 'invites', role: 'admin', path: '/invitation-codes', readyText: /^E-mail$/ },
  {
    name: 'invites-new',
    role: 'admin',
    path: '/invitation-codes',
    openSheet: (page) => page.getByRole('button', { name: 'New code' }).click(),
    readyText: 'Generate code',
  },
  {
    name: 'invites-email',
    role: 'admin',
    path: '/invitation-codes',
    openSheet: (page) => page.getByRole('button', { name: 'E-mail' }).first().click(),
    readyText: 'Send invitation',
  },
  { name: 'subscription', role: 'admin', path: '/subscription', readyText: 'days left' },
  {
    name: 'subscription-expired',
    role: 'admin',
    path: '/subscription',
    setUp: (_page, school) => expireSubscription(school.schoolId),
    readyText: 'Nothing is lost',
  },
  {
    name: 'account-name',
    role: 'teacher',
    path: '/account',
    openSheet: (page) => page.getByRole('button', { name: 'Change your name' }).click(),
    readyText: 'This is how colleagues will see you',
  },
  {
    name: 'account-leave',
    role: 'teacher',
    path: '/account',
    openSheet: (page) => page.getByRole('button', { name: 'Leave the school' }).click(),
    readyText: 'An administrator takes over',
  },
  {
    name: 'account-delete',
    role: 'admin',
    path: '/account',
    openSheet: (page) => page.getByRole('button', { name: 'Delete your account' }).click(),
    readyText: 'New administrator',
  },
  {
    name: 'account-delete-school',
    role: 'admin',
    path: '/account',
    setUp: async (page, school) => {
      await removeNonAdminMembers(school);
      await page.getByRole('button', { name: 'Delete your account' }).click();
    },
    readyText: 'This deletes the whole school',
  },
];
