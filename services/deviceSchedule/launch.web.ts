/** Nothing outlives a browser tab, so app/notifications/routes.ts starts it after sign-in. */
export function startDeviceScheduleAtLaunch(): void {}
