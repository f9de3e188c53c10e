import { updateDocument } from '@/test/support/browser';
import { fillAnnouncement } from '@/test/support/browser/announcementSteps';

import type { CatalogScreen } from '../screenCatalog';

export const screens: CatalogScreen[] = [
  { name: 'announcements', role: 'teacher', path: '/announcements', readyText: '1 unread' },
  {
    name: 'announcement-detail',
    role: 'admin',
    path: (school) => `/announcements/${school.announcementIds.earlyDismissal}`,
    readyText: 'Read by 1 of 3',
  },
  {
    name: 'announcement-editor',
    role: 'admin',
    path: '/announcement-editor',
    readyText: 'Also send by e-mail',
  },
  {
    name: 'announcement-not-found',
    role: 'teacher',
    path: '/announcements/unknown',
    readyText: 'It may have been withdrawn',
  },
  {
    name: 'announcement-preview',
    role: 'admin',
    path: '/announcement-editor',
    setUp: async (page) => {
      await fillAnnouncement(page);
      await page.getByRole('tab', { name: 'Preview' }).click();
    },
    readyText: 'When opened',
  },
  {
    name: 'announcement-menu',
    role: 'admin',
    path: (school) => `/announcements/${school.announcementIds.reports}`,
    setUp: async (page, { announcementIds }) => {
      await updateDocument('announcements', announcementIds.reports, {
        sendEmail: true,
        emailStatus: 'failed',
      });
      await page.getByRole('alert').waitFor();
      await page.getByRole('button', { name: 'More actions' }).click();
    },
    readyText: 'Unpin',
  },
];
