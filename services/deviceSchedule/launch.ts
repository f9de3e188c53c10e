import { startDeviceSchedule } from './deviceSchedule';

/** Reminders and widgets outlive the process, so a launch without a session must clear them. */
export function startDeviceScheduleAtLaunch(): void {
  startDeviceSchedule();
}
