export { startDeviceSchedule } from '@/services/deviceSchedule/deviceSchedule';

export { NotificationSettingsScreen } from './NotificationSettingsScreen';
export { WidgetsScreen } from './WidgetsScreen';
