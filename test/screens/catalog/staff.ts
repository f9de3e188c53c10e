import { updateDocument } from '@/test/support/browser';
import { addStaffMember, toggleSlot } from '@/test/support/browser/staffSteps';
import { getButton, getCell } from '@/test/support/browser/timetableSteps';

import type { CatalogScreen } from '../screenCatalog';

const getDetailPath = (school) => `/staff/${school.staffIds.rosa}`;
const overview = { role: 'teacher', path: '/staff' } as const;
const detail = { role: 'teacher', path: getDetailPath } as const;

export const screens: CatalogScreen[] = [
  { ...overview, name: 'staff-overview', readyText: 'Sam Okafor' },
  {
    ...overview,
    name: 'staff-overview-clash',
    readyText: '1 clash',
    async setUp(page) {
      await page.getByRole('button', { name: /^Rosa Alvarez/ }).tap();
      await toggleSlot(page, 'Monday, period 2', 'Theo Lindgren');
      await getButton(page, 'Save anyway').tap();
      await getButton(page, 'Back').tap();
    },
  },
  {
    ...overview,
    name: 'staff-day',
    readyText: 'No one is free',
    setUp: (page) => page.getByRole('tab', { name: 'One day' }).tap(),
  },
  {
    ...overview,
    name: 'staff-export-sheet',
    readyText: 'Save image',
    openSheet: (page) => getButton(page, 'Export').tap(),
  },
  {
    ...overview,
    name: 'staff-name-sheet',
    readyText: 'already has this name',
    setUp: (page) => addStaffMember(page, ' sam okafor'),
  },
  {
    ...overview,
    name: 'staff-detail-empty',
    readyText: 'No students yet',
    setUp: (page) => addStaffMember(page, 'Lena Ortiz'),
  },
  {
    ...overview,
    name: 'staff-overview-empty',
    readyText: 'No support staff yet',
    async setUp(_page, school) {
      for (const staffId of Object.values(school.staffIds))
        await updateDocument('staff', staffId, { deleted: true });
    },
  },
  { ...detail, name: 'staff-detail', readyText: 'Owen Baker' },
  {
    ...detail,
    name: 'staff-slots-sheet',
    readyText: 'Save lessons',
    openSheet: (page) => getCell(page, 'Monday, period 2').tap(),
  },
  {
    ...detail,
    name: 'staff-students-sheet',
    readyText: 'Save students',
    openSheet: (page) => getButton(page, 'Assign students').tap(),
  },
  {
    ...detail,
    role: 'admin',
    name: 'staff-link-sheet',
    readyText: 'Save link',
    openSheet: (page) => getButton(page, 'Change').tap(),
  },
  {
    ...detail,
    name: 'staff-remove-sheet',
    readyText: 'Remove Rosa Alvarez?',
    async openSheet(page) {
      await getButton(page, 'More actions').tap();
      await getButton(page, 'Remove staff member').tap();
    },
  },
  {
    name: 'staff-not-found',
    role: 'teacher',
    path: '/staff/unknown',
    readyText: 'Staff member not found',
  },
  { name: 'staff-own-week', role: 'aide', path: '/timetables', readyText: 'Owen Baker' },
  {
    name: 'staff-own-lesson-sheet',
    role: 'aide',
    path: '/timetables',
    readyText: 'Room 104',
    openSheet: (page) => getCell(page, 'Monday, period 2').tap(),
  },
  {
    name: 'staff-unlinked',
    role: 'aide',
    path: '/today',
    readyText: 'isn’t linked yet',
    setUp: (_page, school) =>
      updateDocument('memberships', school.accounts.aide.userId, { staffId: null }),
  },
];
