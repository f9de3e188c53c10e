import type { MemberRoute } from '@/app/navigation/routeDefinition';

export const timetableRoutes: MemberRoute[] = [];
