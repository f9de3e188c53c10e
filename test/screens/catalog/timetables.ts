import type { SampleSchool } from '@/dev/seed';
import { getPeriodTimeId } from '@/lib/documents/ids';
import { updateDocument } from '@/test/support/browser';
import {
  assignStaffToCell,
  getButton,
  getCell,
  setCellSubject,
} from '@/test/support/browser/timetableSteps';

import type { CatalogScreen } from '../screenCatalog';

const getClassPath = (school: SampleSchool) => `/timetables/${school.timetableIds.sunflower}`;
const getStudentPath = (school: SampleSchool) => `/timetables/${school.timetableIds.mina}`;

export const screens: CatalogScreen[] = [
  { name: 'timetables-classes', role: 'teacher', path: '/timetables', readyText: '30 lessons' },
  {
    name: 'timetables-students',
    role: 'teacher',
    path: '/timetables',
    readyText: 'Mina Kang',
    setUp: (page) => page.getByLabel('Whose timetables').getByText('Students').click(),
  },
  {
    name: 'timetables-new',
    role: 'teacher',
    path: '/timetables',
    readyText: 'New class',
    openSheet: (page) => getButton(page, 'New timetable').click(),
  },
  {
    name: 'timetables-copy-semester',
    role: 'teacher',
    path: '/timetables',
    readyText: 'Nothing to copy',
    openSheet: async (page) => {
      await getButton(page, 'New timetable').click();
      await page.getByText('Copy from an earlier semester').click();
    },
  },
  { name: 'timetable-class', role: 'teacher', path: getClassPath, readyText: 'Life skills' },
  { name: 'timetable-student', role: 'teacher', path: getStudentPath, readyText: '1 clash' },
  { name: 'timetable-read-only', role: 'aide', path: getStudentPath, readyText: '1 clash' },
  {
    name: 'timetable-slot',
    role: 'teacher',
    path: getClassPath,
    readyText: 'Location',
    openSheet: (page) => getCell(page, 'Monday, period 2').click(),
  },
  {
    name: 'timetable-new-slot',
    role: 'teacher',
    path: getStudentPath,
    readyText: 'Own lesson',
    openSheet: (page) => getCell(page, 'Monday, period 3').click(),
  },
  {
    name: 'timetable-orphans',
    role: 'teacher',
    path: getClassPath,
    readyText: 'Moving Art',
    setUp: async (page, school) => {
      await updateDocument('periodTimes', getPeriodTimeId(school.semesterId, 5), { deleted: true });
      await getButton(page, 'Move the lesson of Tuesday, period 5').click();
    },
  },
  {
    name: 'timetable-start-from',
    role: 'teacher',
    path: getClassPath,
    readyText: 'Bluebird',
    openSheet: async (page) => {
      await getButton(page, 'More actions').click();
      await getButton(page, 'Start from another timetable').click();
    },
  },
  {
    name: 'timetable-staff-clash',
    role: 'teacher',
    path: getClassPath,
    readyText: 'Save anyway',
    setUp: async (page) => {
      await assignStaffToCell(page, 'Monday, period 1', 'Keisha Brown');
      await getButton(page, 'Save timetable').click();
    },
  },
  {
    name: 'timetable-conflict',
    role: 'teacher',
    path: getClassPath,
    readyText: 'Keep theirs',
    setUp: async (page, { timetableIds }) => {
      await setCellSubject(page, 'Monday, period 1', 'Phonics');
      await updateDocument('slots', `${timetableIds.sunflower}_1_1`, {
        note: 'Bring the big book',
      });
      await updateDocument('timetables', timetableIds.sunflower, { version: 2 });
      await getButton(page, 'Save timetable').click();
      await getButton(page, 'Reload').click();
    },
  },
  {
    name: 'timetable-not-found',
    role: 'teacher',
    path: '/timetables/unknown',
    readyText: 'Timetable not available',
  },
  {
    name: 'timetable-class-editor',
    role: 'teacher',
    path: (school) => `/class-editor?classId=${school.classIds.sunflower}`,
    readyText: 'Mina Kang',
  },
];
