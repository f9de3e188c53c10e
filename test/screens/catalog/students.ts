import { attachFile, createGeotaggedPhoto } from '@/test/support/browser';

import type { CatalogScreen } from '../screenCatalog';

const getProfilePath = (school) => `/students/${school.studentIds.mina}`;
const getRecordsPath = (school) => `${getProfilePath(school)}?tab=records`;
const getRecordEditorPath = (school) => `/record-editor?studentId=${school.studentIds.mina}`;

export const screens: CatalogScreen[] = [
  { name: 'students', role: 'teacher', path: '/students', readyText: '1 goal reached' },
  { name: 'students-staff', role: 'aide', path: '/students', readyText: 'Owen Baker' },
  { name: 'student-editor', role: 'teacher', path: '/student-editor', readyText: 'Save student' },
  { name: 'student-profile', role: 'teacher', path: getProfilePath, readyText: 'Edit timetable' },
  {
    name: 'student-not-found',
    role: 'teacher',
    path: '/students/unknown',
    readyText: 'Student not found',
  },
  {
    name: 'student-lesson-sheet',
    role: 'teacher',
    path: getProfilePath,
    readyText: 'Two lessons clash',
    openSheet: (page) => page.getByRole('button', { name: 'Monday, period 3' }).click(),
  },
  {
    name: 'student-teachers-sheet',
    role: 'teacher',
    path: getProfilePath,
    readyText: 'Save teachers',
    async openSheet(page) {
      await page.getByRole('button', { name: 'More actions' }).click();
      await page.getByRole('button', { name: 'Teachers' }).click();
    },
  },
  { name: 'records', role: 'teacher', path: getRecordsPath, readyText: 'Paid 65 cents' },
  {
    name: 'records-date-sheet',
    role: 'teacher',
    path: getRecordsPath,
    readyText: 'Last 30 days',
    openSheet: (page) => page.getByRole('button', { name: 'Filter by date' }).click(),
  },
  { name: 'record-editor', role: 'teacher', path: getRecordEditorPath, readyText: 'Save record' },
  {
    name: 'record-editor-document',
    role: 'teacher',
    path: getRecordEditorPath,
    readyText: 'Remove attachment',
    setUp: (page) =>
      attachFile(page, 'Document', {
        name: 'Speech assessment.pdf',
        mimeType: 'application/pdf',
        buffer: Buffer.alloc(240_000),
      }),
  },
  {
    name: 'record-photo-viewer',
    role: 'teacher',
    path: getRecordEditorPath,
    readyText: 'Remove attachment',
    async setUp(page) {
      await attachFile(page, 'Photo', await createGeotaggedPhoto(page));
      await page.getByRole('button', { name: 'View photo' }).click();
    },
  },
];
