import type { MemberRoute } from '@/app/navigation/routeDefinition';

export const notificationRoutes: MemberRoute[] = [];
