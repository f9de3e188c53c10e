import type { CatalogScreen } from '../screenCatalog';

export const screens: CatalogScreen[] = [
  { name: 'school-hub', role: 'admin', path: '/school', readyText: 'Just for you' },
  { name: 'account', role: 'teacher', path: '/account', readyText: 'Leave the school' },
];
