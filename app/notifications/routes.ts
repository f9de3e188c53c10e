import { importArea } from '@/app/navigation/importArea';
import { createLazyArea } from '@/app/navigation/lazyArea';
import type { MemberRoute } from '@/app/navigation/routeDefinition';
import { ROLES } from '@/constants/enums';

const { createScreen } = createLazyArea(async () => {
  const { startDeviceSchedule, NotificationSettingsScreen, WidgetsScreen } =
    await importArea('notifications');
  // In a browser, reminders start when this area is prefetched after sign-in. On a phone they
  // started at launch, and the call has no effect.
  startDeviceSchedule();
  return { NotificationSettingsScreen, WidgetsScreen };
});

export const notificationRoutes: MemberRoute[] = [
  {
    name: 'NotificationSettings',
    path: 'notifications',
    roles: ROLES,
    titleKey: 'notifications.title',
    component: createScreen('NotificationSettingsScreen'),
  },
  {
    name: 'Widgets',
    path: 'widgets',
    roles: ROLES,
    titleKey: 'widgets.title',
    component: createScreen('WidgetsScreen'),
  },
];
