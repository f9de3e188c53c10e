import type { CatalogScreen } from '../screenCatalog';

export const screens: CatalogScreen[] = [
  { name: 'sign-in', role: 'signedOut', path: '/', readyText: 'Sign in' },
];
