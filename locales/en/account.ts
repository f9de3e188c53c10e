export const account = {
  title: 'Account',
  notificationPrefsSummary: 'Notification settings',
} as const;
