import {
  createUnaffiliatedAccount,
  submitJoinForm,
  submitSignInForm,
} from '@/test/support/browser';

import type { CatalogScreen } from '../screenCatalog';

export const screens: CatalogScreen[] = [
  { name: 'sign-in', role: 'signedOut', path: '/', readyText: 'Sign in' },
  { name: 'create-account', role: 'signedOut', path: '/create-account', readyText: 'Your name' },
  {
    name: 'reset-password',
    role: 'signedOut',
    path: '/reset-password',
    readyText: 'Send reset link',
  },
  {
    name: 'join-school-refused',
    role: 'signedOut',
    path: '/',
    readyText: 'Code not found',
    setUp: async (page) => {
      await submitSignInForm(page, await createUnaffiliatedAccount());
      await submitJoinForm(page, 'ABCD-234');
    },
  },
];
