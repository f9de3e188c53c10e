import { act, fireEvent, screen } from '@testing-library/react-native';
import { Asset, type PermissionResponse, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { TimetableExportSheet } from '@/components/export/TimetableExportSheet';
import { buildSlot, buildStudent } from '@/test/support/builders';
import { startMemberSession } from '@/test/support/memberSession';
import { renderWithUi } from '@/test/support/renderWithUi';
import { buildScheduleData } from '@/test/support/schedules';

const CAPTURE_TIME_MS = 100;
const PNG_BASE64 = 'iVBORw0KGgo=';
const FILE_URI = 'file:///cache/attachment-exports/Mina-Kang.png';

const mockFile = { create: jest.fn(), write: jest.fn(), delete: jest.fn() };

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parentUri, name) => ({ uri: `${parentUri}/${name}` })),
  File: jest.fn((directory, name) => ({ ...mockFile, uri: `${directory.uri}/${name}` })),
}));
jest.mock('@/services/errorReporting');

function renderSheet({ granted }: { granted: boolean }) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
  const slot = buildSlot();
  startMemberSession(buildScheduleData({ students: [buildStudent()], slots: [slot] }));
  const onClose = jest.fn();
  renderWithUi(<TimetableExportSheet timetableKey={slot} onClose={onClose} />);
  return { onClose };
}

/** Presses the button, then emits the layout event that starts the capture on a device. */
async function exportImage(buttonName: string) {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  const page = screen.getByTestId('offscreen-page', { includeHiddenElements: true });
  fireEvent(page, 'layout');
  await act(() => jest.advanceTimersByTimeAsync(CAPTURE_TIME_MS));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(captureRef).mockResolvedValue(PNG_BASE64);
});

test('acceptance 5: with permission, Save image adds the PNG to the photo library', async () => {
  const { onClose } = renderSheet({ granted: true });
  await exportImage('Save image');

  expect(mockFile.write).toHaveBeenCalledWith(PNG_BASE64, { encoding: 'base64' });
  expect(Asset.create).toHaveBeenCalledWith(FILE_URI);
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
  expect(onClose).toHaveBeenCalled();
});

test('acceptance 5: without permission, Share is offered and shares the PNG', async () => {
  renderSheet({ granted: false });
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  await exportImage('Save image');
  await exportImage('Share');

  expect(Asset.create).not.toHaveBeenCalled();
  expect(shareAsync).toHaveBeenCalledWith(
    FILE_URI,
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});

test('requests write-only access and no read permission', async () => {
  renderSheet({ granted: true });
  await exportImage('Save image');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('deletes the cache file after saving', async () => {
  renderSheet({ granted: true });
  await exportImage('Save image');
  expect(mockFile.delete).toHaveBeenCalled();
});

test('a failed capture shows an error and keeps the sheet open', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Out of memory'));
  const { onClose } = renderSheet({ granted: true });
  await exportImage('Save image');

  expect(screen.getByText(/couldn’t export the image/)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
