import { DEFAULT_NOW, getSchoolInstant, updateDocument } from '@/test/support/browser';

import type { CatalogScreen } from '../screenCatalog';

export const screens: CatalogScreen[] = [
  // The score badges load after the lessons.
  { name: 'today', role: 'teacher', path: '/today', readyText: '2 goals' },
  { name: 'today-aide', role: 'aide', path: '/today', readyText: 'min left' },
  { name: 'today-admin', role: 'admin', path: '/today', readyText: 'min left' },
  {
    name: 'today-filter',
    role: 'teacher',
    path: '/today',
    readyText: 'All students',
    openSheet: (page) => page.getByRole('button', { name: 'Filter' }).click(),
  },
  {
    name: 'today-new-teacher',
    role: 'teacher',
    path: '/today',
    readyText: '1 of 3 done',
    async setUp(_page, { accounts, data }) {
      await Promise.all(
        data.students.map(({ id }) => updateDocument('students', id, { archived: true })),
      );
      await updateDocument('memberships', accounts.teacher.userId, { joinedAt: DEFAULT_NOW });
    },
  },
  {
    name: 'today-semester-ended',
    role: 'admin',
    path: '/today',
    readyText: 'Start next',
    async setUp(page) {
      await page.clock.setSystemTime(getSchoolInstant('09:00', '2026-12-22'));
      await page.reload();
    },
  },
];
