import { importArea } from '@/app/navigation/importArea';
import { createLazyArea } from '@/app/navigation/lazyArea';
import type { MemberRoute } from '@/app/navigation/routeDefinition';
import { ADMIN_ROLES, ROLES } from '@/constants/enums';

const { createScreen } = createLazyArea(() => importArea('announcements'));

export const announcementRoutes: MemberRoute[] = [
  {
    name: 'Announcements',
    path: 'announcements',
    roles: ROLES,
    titleKey: 'announcements.title',
    component: createScreen('AnnouncementsScreen'),
  },
  {
    name: 'AnnouncementDetail',
    path: 'announcements/:announcementId',
    roles: ROLES,
    titleKey: 'announcements.detailTitle',
    component: createScreen('AnnouncementDetailScreen'),
  },
  {
    name: 'AnnouncementEditor',
    path: 'announcement-editor',
    roles: ADMIN_ROLES,
    titleKey: 'announcements.detailTitle',
    component: createScreen('AnnouncementEditorScreen'),
  },
];
