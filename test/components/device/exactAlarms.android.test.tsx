import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { NotificationSettingsScreen } from '@/app/notifications/NotificationSettingsScreen';
import { permissionStore } from '@/services/device/notifications/permissionStore';
import { setEnvironment } from '@/services/environment';
import { signInTeacher } from '@/test/support/deviceSchedule';
import { renderWithUi } from '@/test/support/renderWithUi';

function renderSettings(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  setEnvironment({ settings: { firebase: {} }, services: {} });
  permissionStore.setState({ status: 'granted' });
  signInTeacher();
  renderWithUi(<NotificationSettingsScreen />);
}

test('on Android 14, a row opens the exact alarm setting', () => {
  jest.mocked(Linking.sendIntent).mockResolvedValue();
  renderSettings(34);
  fireEvent.press(screen.getByText('Get reminders on time'));
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test('on Android 13, which allows exact alarms by default, the row is absent', () => {
  renderSettings(33);
  expect(screen.queryByText('Get reminders on time')).toBeNull();
});
