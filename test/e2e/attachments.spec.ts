import { randomBytes } from 'node:crypto';

import { LIMITS } from '@/constants/limits';
import {
  attachFile,
  countStoredFiles,
  createGeotaggedPhoto,
  disconnectServer,
  downloadFile,
  expect,
  queryDocuments,
  reconnectServer,
  test,
  testWithFunctions,
} from '@/test/support/browser';
import { getRecordsPath } from '@/test/support/browser/recordSteps';

const WEB_PAGE = {
  name: 'notes.html',
  mimeType: 'text/html',
  buffer: Buffer.from('<h1>Notes</h1>'),
};

const listChunks = ({ schoolId }) => queryDocuments('attachmentChunks', { schoolId });

function createPdf(byteCount: number) {
  return { name: 'Assessment.pdf', mimeType: 'application/pdf', buffer: randomBytes(byteCount) };
}

async function startRecord(page) {
  await page.getByRole('button', { name: 'Add record' }).tap();
  await page.getByLabel('What happened?').fill('Typed text');
}

async function saveRecord(page) {
  await expect(page.getByRole('button', { name: 'Remove attachment' })).toBeVisible();
  await page.getByRole('button', { name: 'Save record' }).tap();
}

test('a 10 MB document reaches a second teacher byte for byte', async ({
  sampleSchool,
  openApp,
}) => {
  const file = createPdf(LIMITS.attachmentBytes);
  const page = await openApp(sampleSchool.accounts.teacher, getRecordsPath(sampleSchool));
  await startRecord(page);
  await attachFile(page, 'Document', file);
  await saveRecord(page);
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  const otherPage = await openApp(sampleSchool.accounts.admin, getRecordsPath(sampleSchool));
  const download = await downloadFile(otherPage.getByRole('button', { name: file.name }));
  expect(download.name).toBe(file.name);
  expect(download.buffer.equals(file.buffer)).toBe(true);
});

test('one byte over 10 MB is refused and the text is kept', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.teacher, getRecordsPath(sampleSchool));
  await startRecord(page);
  await attachFile(page, 'Document', createPdf(LIMITS.attachmentBytes + 1));
  await expect(page.getByRole('alert')).toContainText('larger than 10 MB');
  await expect(page.getByLabel('What happened?')).toHaveValue('Typed text');
});

test('a photo is scaled down and loses its location data', async ({ sampleSchool, openApp }) => {
  const page = await openApp(sampleSchool.accounts.teacher, getRecordsPath(sampleSchool));
  await startRecord(page);
  await attachFile(page, 'Photo', await createGeotaggedPhoto(page));
  await saveRecord(page);

  const otherPage = await openApp(sampleSchool.accounts.coTeacher, getRecordsPath(sampleSchool));
  await otherPage.getByRole('button', { name: 'View photo' }).tap();
  const viewer = otherPage.getByRole('dialog', { name: 'Photo' });
  await expect(viewer.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 1600);
  const download = await downloadFile(viewer.getByRole('button', { name: 'Download' }));
  expect(download.buffer.includes('Exif')).toBe(false);
});

test('a document added offline survives a restart and uploads', async ({
  sampleSchool,
  openApp,
}) => {
  const page = await openApp(sampleSchool.accounts.teacher, getRecordsPath(sampleSchool));
  await expect(page.getByText('Paid 65 cents')).toBeVisible();
  await disconnectServer(page);
  await startRecord(page);
  await attachFile(page, 'Document', WEB_PAGE);
  await saveRecord(page);
  await expect(page.getByRole('article').first()).toContainText('Waiting to upload');

  await page.reload();
  const download = await downloadFile(page.getByRole('button', { name: WEB_PAGE.name }));
  expect(download.buffer).toEqual(WEB_PAGE.buffer);
  await reconnectServer(page);
  await expect(page.getByText('Waiting to upload')).toHaveCount(0);
  await expect.poll(() => listChunks(sampleSchool)).toHaveLength(1);
});

testWithFunctions(
  'deleting a record erases it from the server and from other devices',
  async ({ sampleSchool, openApp }) => {
    const { teacher, coTeacher } = sampleSchool.accounts;
    const page = await openApp(teacher, getRecordsPath(sampleSchool));
    await startRecord(page);
    await attachFile(page, 'Document', WEB_PAGE);
    await saveRecord(page);
    const otherPage = await openApp(coTeacher, getRecordsPath(sampleSchool));
    const readOtherStorage = () => otherPage.evaluate(() => JSON.stringify(localStorage));
    await downloadFile(otherPage.getByRole('button', { name: WEB_PAGE.name }));
    await expect.poll(readOtherStorage).toContain('Typed text');
    expect(await countStoredFiles(otherPage, coTeacher.userId)).toBe(1);

    await page.getByRole('button', { name: 'Actions for the record' }).first().tap();
    await page.getByRole('button', { name: 'Delete record' }).tap();
    await page.getByRole('button', { name: 'Delete', exact: true }).tap();

    await expect.poll(readOtherStorage).not.toContain('Typed text');
    await expect.poll(() => countStoredFiles(otherPage, coTeacher.userId)).toBe(0);
    await expect.poll(() => listChunks(sampleSchool)).toEqual([]);
    expect(
      await queryDocuments('records', { schoolId: sampleSchool.schoolId, text: 'Typed text' }),
    ).toEqual([]);
  },
);
