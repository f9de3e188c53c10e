import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { RecordForm } from '@/components/records/RecordForm';
import { LIMITS } from '@/constants/limits';
import { createAttachmentStorage } from '@/services/device/attachments/attachmentStorage';
import { createId } from '@/services/device/randomId';
import { sessionStore } from '@/services/session/sessionStore';
import { SyncEngine } from '@/services/sync/syncEngine';
import { syncStore } from '@/services/sync/syncStore';
import { buildStudent } from '@/test/support/builders';
import { renderWithUi } from '@/test/support/renderWithUi';
import { createDatabase, settleSync } from '@/test/support/sync/fakeSchool';
import { FakeConnection } from '@/test/support/sync/fakeServer';
import { FakeStorage } from '@/test/support/sync/fakeStorage';

jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const userId = 'teacher1';
const SOURCE_BYTES = new Uint8Array([1, 2, 3]);
const ENCODED_BYTES = new Uint8Array([4, 5]);
const CANCELED_RESULT = { canceled: true, assets: null };
const Stack = createNativeStackNavigator();
const attachmentStorage = createAttachmentStorage(userId);

const decodedImage = {
  width: 3_000,
  height: 4_000,
  saveAsync: async () => ({ uri: createCacheFile('encoded.jpg', ENCODED_BYTES) }),
  release: jest.fn(),
};
const manipulatorContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

let database;
let engine;

function createCacheFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  return file.uri;
}

function createPickerResult(assetFields = {}) {
  return {
    canceled: false,
    assets: [{ uri: createCacheFile('picked', SOURCE_BYTES), ...assetFields }],
  };
}

function RecordFormScreen() {
  return <RecordForm student={buildStudent()} record={null} defaultDate="2026-10-14" />;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settleSync);
}

beforeEach(async () => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue(manipulatorContext);
  manipulatorContext.renderAsync.mockResolvedValue(decodedImage);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });

  database = createDatabase();
  engine = new SyncEngine({
    userId,
    storage: new FakeStorage(),
    attachmentStorage,
    store: syncStore,
    createId,
  });
  await engine.start();
  engine.connectServer(new FakeConnection(database));
  sessionStore.setState({ isStarting: false, account: { userId }, engine });
  await settleSync();

  renderWithUi(
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={RecordFormScreen} />
    </Stack.Navigator>,
  );
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'Typed text');
});

afterEach(async () => {
  await engine.stop();
  await engine.eraseAllData();
});

describe.each([
  [/^Camera/, launchCameraAsync],
  [/^Photo/, launchImageLibraryAsync],
])('a photo from the button %s', (buttonName, launchPicker) => {
  beforeEach(async () => {
    launchPicker.mockResolvedValue(createPickerResult());
    await pressButton(buttonName);
  });

  test('is scaled down', () => {
    expect(manipulatorContext.resize).toHaveBeenCalledWith({ height: 1_600 });
  });

  test('is uploaded re-encoded', async () => {
    await pressButton('Save record');
    expect([...database.chunks.values()]).toEqual([ENCODED_BYTES]);
  });

  test('leaves no file in the cache directory', () => {
    expect(Paths.cache.list()).toEqual([]);
  });
});

test('a document is uploaded unchanged', async () => {
  getDocumentAsync.mockResolvedValue(createPickerResult({ name: 'Plan.pdf' }));
  await pressButton(/^Document/);
  await pressButton('Save record');
  expect([...database.chunks.values()]).toEqual([SOURCE_BYTES]);
});

test('removing an attachment deletes its file', async () => {
  getDocumentAsync.mockResolvedValue(createPickerResult({ name: 'Plan.pdf' }));
  await pressButton(/^Document/);
  await pressButton('Remove attachment');
  expect(await attachmentStorage.listFiles()).toEqual([]);
});

test('a denied camera permission offers the system settings', async () => {
  jest.mocked(Linking.openSettings).mockResolvedValue();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await pressButton(/^Camera/);
  await pressButton('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

describe('the typed text is kept', () => {
  test('when the camera permission is denied', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await pressButton(/^Camera/);
    expect(launchCameraAsync).not.toHaveBeenCalled();
    expect(screen.getByDisplayValue('Typed text')).toBeOnTheScreen();
  });

  test('when the picker is canceled', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);
    await pressButton(/^Photo/);
    expect(screen.queryByText(/couldn’t be read/)).toBeNull();
    expect(screen.getByDisplayValue('Typed text')).toBeOnTheScreen();
  });

  test('when the document is over the limit', async () => {
    getDocumentAsync.mockResolvedValue(
      createPickerResult({ name: 'Plan.pdf', size: LIMITS.attachmentBytes + 1 }),
    );
    await pressButton(/^Document/);
    expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Typed text')).toBeOnTheScreen();
  });

  test('when the photo cannot be decoded', async () => {
    launchImageLibraryAsync.mockResolvedValue(createPickerResult());
    manipulatorContext.renderAsync.mockRejectedValue(new Error('Unsupported image format'));
    await pressButton(/^Photo/);
    expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Typed text')).toBeOnTheScreen();
  });
});
