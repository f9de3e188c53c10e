import type { MemberRoute } from '@/app/navigation/routeDefinition';

export const studentRoutes: MemberRoute[] = [];
