import type { Page } from '@playwright/test';

import type { SampleSchool } from '@/dev/seed';
import type { Edit, RefusedEdit } from '@/services/sync/types';
import { STORAGE_PREFIX } from '@/services/sync/userStorage';
import { updateDocument } from '@/test/support/browser';

import type { CatalogScreen } from '../screenCatalog';

const REFUSED_EDIT: RefusedEdit = {
  id: 'refused',
  sequence: 1,
  summary: 'Record for Owen Baker',
  text: 'Read two pages aloud without a prompt.',
  reason: 'permissionDenied',
};

/** Restarts the app with a refused edit, and an edit whose base version is outdated. */
async function storePendingChanges(page: Page, school: SampleSchool) {
  const student = { ...school.data.students.find(({ id }) => id === school.studentIds.mina)! };
  const version = student.version + 1;
  const after = { ...student, category: 'Speech impairment', version, editIds: ['outdated'] };
  const edit: Edit = {
    id: 'outdated',
    sequence: 2,
    summary: 'Details of Mina Kang',
    root: { collection: 'students', id: student.id, before: student, after },
    children: [],
    call: null,
  };
  await updateDocument('students', student.id, { category: 'Hearing impairment', version });

  const keyPrefix = STORAGE_PREFIX + school.accounts.teacher.userId;
  await page.evaluate((entries) => Object.assign(localStorage, entries), {
    [`${keyPrefix}:edit:${edit.id}`]: JSON.stringify(edit),
    [`${keyPrefix}:refused:${REFUSED_EDIT.id}`]: JSON.stringify(REFUSED_EDIT),
  });
  await page.reload();
}

export const screens: CatalogScreen[] = [
  {
    name: 'pending-changes-empty',
    role: 'teacher',
    path: '/pending-changes',
    readyText: 'Everything is saved',
  },
  {
    name: 'pending-changes',
    role: 'teacher',
    path: '/pending-changes',
    setUp: storePendingChanges,
    readyText: 'Keep theirs',
  },
  {
    name: 'sync-banners',
    role: 'teacher',
    path: '/school',
    setUp: storePendingChanges,
    readyText: 'Changed by someone else',
  },
];
