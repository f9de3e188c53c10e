import { announcementRoutes } from '@/app/announcements/routes';
import { calendarRoutes } from '@/app/calendar/routes';
import { compareRoutes } from '@/app/compare/routes';
import { goalRoutes } from '@/app/goals/routes';
import { memberRoutes } from '@/app/members/routes';
import { notificationRoutes } from '@/app/notifications/routes';
import { planRoutes } from '@/app/plans/routes';
import { schoolRoutes } from '@/app/school/routes';
import { staffRoutes } from '@/app/staff/routes';
import { studentRoutes } from '@/app/students/routes';
import { timetableRoutes } from '@/app/timetables/routes';
import { todayRoutes } from '@/app/today/routes';
import type { Role } from '@/types/primitives';

import type { MemberRoute, StackRouteName, TabName } from './routeDefinition';
import { TAB_ICONS } from './tabs';

export interface RoleRoutes {
  tabRoutes: MemberRoute<TabName>[];
  stackRoutes: MemberRoute<StackRouteName>[];
}

/** Each tab's own route and the routes of its screens. Tabs appear in this order. */
const ROUTES_BY_TAB: Record<TabName, readonly MemberRoute[]> = {
  Today: todayRoutes,
  Timetables: [...timetableRoutes, ...compareRoutes],
  Plans: planRoutes,
  Students: [...goalRoutes, ...studentRoutes],
  School: [
    ...schoolRoutes,
    ...staffRoutes,
    ...calendarRoutes,
    ...announcementRoutes,
    ...memberRoutes,
    ...notificationRoutes,
  ],
};

const ALL_ROUTES = Object.values(ROUTES_BY_TAB).flat();

export function isRouteOfTab(routeName: string | undefined, tabName: TabName): boolean {
  return ROUTES_BY_TAB[tabName].some(({ name }) => name === routeName);
}

function isTabRoute(route: MemberRoute): route is MemberRoute<TabName> {
  return route.name in TAB_ICONS;
}

function isStackRoute(route: MemberRoute): route is MemberRoute<StackRouteName> {
  return !isTabRoute(route);
}

export function getRoleRoutes(role: Role): RoleRoutes {
  const routes = ALL_ROUTES.filter((route) => route.roles.includes(role));
  return { tabRoutes: routes.filter(isTabRoute), stackRoutes: routes.filter(isStackRoute) };
}
