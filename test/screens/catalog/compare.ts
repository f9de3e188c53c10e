import type { SampleSchool } from '@/dev/seed';

import type { CatalogScreen } from '../screenCatalog';

function getMinaPath(school: SampleSchool): string {
  return `/compare?studentId=${school.studentIds.mina}`;
}

export const screens: CatalogScreen[] = [
  { name: 'compare', role: 'teacher', path: getMinaPath, readyText: '1 clash' },
  { name: 'compare-read-only', role: 'aide', path: getMinaPath, readyText: 'Ask Dana Whitfield' },
  { name: 'compare-picker', role: 'teacher', path: '/compare', readyText: 'Mina Kang' },
  {
    name: 'compare-day',
    isPhoneOnly: true,
    role: 'teacher',
    path: getMinaPath,
    readyText: '10:25',
    setUp: (page) => page.getByRole('tab', { name: 'One day' }).click(),
  },
  {
    name: 'compare-resolve',
    role: 'teacher',
    path: getMinaPath,
    readyText: 'Where is Mina',
    openSheet: (page) => page.getByRole('button', { name: 'Resolve' }).click(),
  },
  {
    name: 'compare-export',
    role: 'teacher',
    path: getMinaPath,
    readyText: 'Save image',
    openSheet: (page) => page.getByRole('button', { name: 'Export' }).click(),
  },
];
