import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createAttachmentStorage } from '@/services/device/attachments/attachmentStorage';
import { shareImage } from '@/services/device/imageOutput';
import { openPdfShareSheet } from '@/services/device/print';

jest.mock('expo-media-library', () => ({}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const storage = createAttachmentStorage('teacher1');

function createCacheFile(...pathSegments: string[]) {
  const file = new File(Paths.cache, ...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function getLastSharedFile() {
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

async function sharePdf() {
  printToFileAsync.mockResolvedValueOnce({ uri: createCacheFile('Print', 'output.pdf').uri });
  await openPdfShareSheet({ title: 'Report', markup: '<p>Mina</p>', orientation: 'portrait' });
  return getLastSharedFile();
}

async function sharePng() {
  await shareImage({ title: 'Timetable', base64: 'AAAA' });
  return getLastSharedFile();
}

describe.each(['removeTemporaryFiles', 'removeAllFiles'])('%s', (methodName) => {
  test.each([
    ['a shared PDF', sharePdf],
    ['a shared image', sharePng],
    ['a picked document', () => createCacheFile('DocumentPicker', 'plan.pdf')],
    ['a picked photo', () => createCacheFile('ImagePicker', 'photo.jpg')],
    ['a scaled photo', () => createCacheFile('ImageManipulator', 'photo.jpg')],
  ])('deletes %s', async (_description, createFile) => {
    const file = await createFile();
    expect(file.exists).toBe(true);
    await storage[methodName]();
    expect(file.exists).toBe(false);
  });

  test('keeps a cached font', async () => {
    const file = createCacheFile('ExponentAsset-1.ttf');
    await storage[methodName]();
    expect(file.exists).toBe(true);
  });
});
