// An in-memory stand-in for expo-notifications, written from the library's types and native source.

const responseListeners = new Set<(response: unknown) => void>();

export const PERMISSIONS = {
  granted: { status: 'granted', canAskAgain: true },
  undetermined: { status: 'undetermined', canAskAgain: true },
  denied: { status: 'denied', canAskAgain: false },
  /** Android 13 reports this before the first prompt and after one denial. */
  deniedButPromptable: { status: 'denied', canAskAgain: true },
};

export const notificationCenter = {
  permission: PERMISSIONS.granted,
  promptResult: PERMISSIONS.granted,
  pendingRequests: new Map(),
  deliveredRequests: [],
  lastResponse: null,
};

export function tapNotification(request) {
  const response = { notification: { request } };
  notificationCenter.lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

export const fakeNotificationsModule = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => notificationCenter.permission,
  requestPermissionsAsync: jest.fn(async () => {
    notificationCenter.permission = notificationCenter.promptResult;
    return notificationCenter.permission;
  }),
  scheduleNotificationAsync: jest.fn(async (request) => {
    if (request.trigger?.date)
      notificationCenter.pendingRequests.set(request.identifier ?? Symbol(), request);
    else notificationCenter.deliveredRequests.push(request);
  }),
  getAllScheduledNotificationsAsync: async () => [...notificationCenter.pendingRequests.values()],
  cancelScheduledNotificationAsync: async (id) => notificationCenter.pendingRequests.delete(id),
  cancelAllScheduledNotificationsAsync: async () => notificationCenter.pendingRequests.clear(),
  dismissAllNotificationsAsync: async () => notificationCenter.deliveredRequests.splice(0),
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse: () => {
    notificationCenter.lastResponse = null;
  },
  addNotificationResponseReceivedListener: (listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
