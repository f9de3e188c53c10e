import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createAttachmentStorage } from '@/services/device/attachments/attachmentStorage';
import { exportAttachment } from '@/services/device/attachments/exportAttachment';

// expo-file-system runs on the in-memory native module that it ships for jest-expo.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([0, 255, 7]);
const ATTACHMENT = { id: 'attachment1', name: 'Plan #2 10/14.pdf', mimeType: 'application/pdf' };
const storage = createAttachmentStorage('teacher1');

async function shareAttachment() {
  await exportAttachment(ATTACHMENT, await storage.getFileUri(ATTACHMENT.id));
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

beforeEach(async () => {
  await storage.removeAllFiles();
  await storage.writeFile(ATTACHMENT.id, BYTES);
});

test('a stored file is read back unchanged', async () => {
  expect(await storage.readFile(ATTACHMENT.id)).toEqual(BYTES);
});

test('a stored file is listed after a restart', async () => {
  expect(await createAttachmentStorage('teacher1').listFiles()).toMatchObject([
    { attachmentId: ATTACHMENT.id, byteCount: BYTES.length },
  ]);
});

test("another user's storage does not hold the file", async () => {
  expect(await createAttachmentStorage('teacher2').readFile(ATTACHMENT.id)).toBeNull();
});

test('a file is shared under its own name', async () => {
  const sharedFile = await shareAttachment();
  expect(sharedFile.name).toBe('Plan #2 10_14.pdf');
  expect(await sharedFile.bytes()).toEqual(BYTES);
});

test('a file can be shared twice', async () => {
  await shareAttachment();
  expect((await shareAttachment()).exists).toBe(true);
});

test.each([
  ['removeFiles', () => storage.removeFiles([ATTACHMENT.id])],
  ['removeAllFiles', () => storage.removeAllFiles()],
])('%s removes the file and its shared copy', async (_name, removeFile) => {
  const sharedFile = await shareAttachment();
  await removeFile();
  expect(await storage.getFileUri(ATTACHMENT.id)).toBeNull();
  expect(sharedFile.exists).toBe(false);
});
