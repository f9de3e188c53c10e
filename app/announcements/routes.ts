import type { MemberRoute } from '@/app/navigation/routeDefinition';

export const announcementRoutes: MemberRoute[] = [];
