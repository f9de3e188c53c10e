import type { MemberRoute } from '@/app/navigation/routeDefinition';

export const planRoutes: MemberRoute[] = [];
