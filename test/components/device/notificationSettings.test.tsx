import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { NotificationSettingsScreen } from '@/app/notifications/NotificationSettingsScreen';
import { permissionStore, trackPermission } from '@/services/device/notifications/permissionStore';
import { setEnvironment } from '@/services/environment';
import { buildNotificationPref } from '@/test/support/builders';
import { emitAppState, MONDAY_MORNING, signInTeacher } from '@/test/support/deviceSchedule';
import {
  fakeNotificationsModule,
  notificationCenter,
  PERMISSIONS,
} from '@/test/support/fakeNotifications';
import { renderWithUi } from '@/test/support/renderWithUi';

const mockSaveEdit = jest.fn();
jest.mock('@/hooks/data/useEdits', () => ({ useEdits: () => ({ saveEdit: mockSaveEdit }) }));

function renderSettings(status, prefs = { classStart: false }) {
  notificationCenter.permission = PERMISSIONS[status];
  permissionStore.setState({ status });
  signInTeacher({ notificationPrefs: [buildNotificationPref(prefs)] });
  renderWithUi(<NotificationSettingsScreen />);
}

function enableReminders(promptResult) {
  notificationCenter.promptResult = promptResult;
  return act(async () =>
    fireEvent(screen.getByLabelText('Class-start reminders'), 'valueChange', true),
  );
}

function listDisabledFlags() {
  const switches = screen.getAllByLabelText(
    /^(Class-start reminders|Schedule changes|Announcements)$/,
  );
  // The iOS switch has `disabled`; the Android switch has `enabled`.
  return switches.map(({ props }) => props.disabled ?? !props.enabled);
}

beforeAll(async () => {
  jest.useFakeTimers({ now: MONDAY_MORNING });
  setEnvironment({ settings: { firebase: {} }, services: {} });
  trackPermission();
});

beforeEach(() => {
  mockSaveEdit.mockClear();
  fakeNotificationsModule.requestPermissionsAsync.mockClear();
});

test('opening the screen does not prompt for permission', () => {
  renderSettings('undetermined');
  expect(fakeNotificationsModule.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the first toggle prompts for permission and is saved once it is granted', async () => {
  renderSettings('undetermined');
  await enableReminders(PERMISSIONS.granted);
  expect(fakeNotificationsModule.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(mockSaveEdit).toHaveBeenCalledTimes(1);
});

test.each(['denied', 'deniedButPromptable'])(
  'a prompt with the result %s disables the toggles and saves nothing',
  async (result) => {
    renderSettings('undetermined');
    await enableReminders(PERMISSIONS[result]);
    expect(listDisabledFlags()).toEqual([true, true, true]);
    expect(mockSaveEdit).not.toHaveBeenCalled();
  },
);

test("Android's status before the first prompt is undetermined", async () => {
  let readPermission;
  jest.isolateModules(
    () => ({ readPermission } = require('@/services/device/notifications/permission')),
  );
  notificationCenter.permission = PERMISSIONS.deniedButPromptable;
  expect(await readPermission()).toBe('undetermined');
});

test('the denial hint opens the system settings', () => {
  jest.mocked(Linking.openSettings).mockResolvedValue();
  renderSettings('denied');
  fireEvent.press(screen.getByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the toggles are enabled on return from the system settings', async () => {
  renderSettings('denied');
  notificationCenter.permission = PERMISSIONS.granted;
  await emitAppState('active');
  expect(listDisabledFlags()).toEqual([false, false, false]);
});

test('reminders enabled on another device can be allowed on this one', async () => {
  notificationCenter.promptResult = PERMISSIONS.granted;
  renderSettings('undetermined', { classStart: true });
  await act(async () => fireEvent.press(screen.getByText('Allow')));
  expect(screen.getByText('Next reminder: Tomorrow at 8:50 AM')).toBeOnTheScreen();
});

test('without a push channel, the screen says that updates appear only inside the app', () => {
  renderSettings('granted');
  expect(screen.getByText(/appear only inside the app/)).toBeOnTheScreen();
});
