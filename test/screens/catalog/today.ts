import type { CatalogScreen } from '../screenCatalog';

export const screens: CatalogScreen[] = [
  { name: 'today', role: 'teacher', path: '/today', readyText: 'min left' },
  { name: 'today-aide', role: 'aide', path: '/today', readyText: 'min left' },
  { name: 'today-admin', role: 'admin', path: '/today', readyText: 'min left' },
  {
    name: 'today-filter',
    role: 'teacher',
    path: '/today',
    readyText: 'All students',
    setUp: (page) => page.getByRole('button', { name: 'Filter' }).click(),
  },
];
