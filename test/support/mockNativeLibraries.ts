// Each library's own mock, at the path that its testing guide names.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A host component on iOS and a spy on Android, so that tests can call the picker's handlers.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// The real module subclasses native classes on import.
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

jest.mock('expo-notifications', () => require('./fakeNotifications').fakeNotificationsModule);

const { fakeAndroidWidgetModule, fakeExtensionStorageModule } = require('./fakeWidgetModules');

require('react-native').NativeModules.AndroidWidget = fakeAndroidWidgetModule;
globalThis.expo.modules = {
  ...globalThis.expo.modules,
  ExtensionStorage: fakeExtensionStorageModule,
};
