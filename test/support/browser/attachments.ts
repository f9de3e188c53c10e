import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

/** An APP1 segment whose only EXIF entry is a GPS directory with `GPSLatitudeRef` "N". */
const EXIF_GPS_SEGMENT = Buffer.from(
  'ffe10034457869660000' +
    '4d4d002a00000008' +
    '000188250004000000010000001a00000000' +
    '000100010002000000024e00000000000000',
  'hex',
);
const JPEG_START_MARKER_LENGTH = 2;

export async function attachFile(
  page: Page,
  source: 'Photo' | 'Document',
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: `${source}:` }).click();
  await (await fileChooser).setFiles(file);
}

export async function downloadFile(button: Locator) {
  const pendingDownload = button.page().waitForEvent('download');
  await button.click();
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Draws a row of coins as a 2000 × 1500 JPEG with location data. */
export async function createGeotaggedPhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2000, height: 1500 });
    const context = canvas.getContext('2d');
    context.fillStyle = 'cadetblue';
    context.fillRect(0, 0, canvas.width, canvas.height);
    ['peru', 'silver', 'goldenrod'].forEach((color, index) => {
      context.fillStyle = color;
      context.beginPath();
      context.arc(420 + index * 540, 750, 180 + index * 40, 0, 2 * Math.PI);
      context.fill();
    });
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([
    jpeg.subarray(0, JPEG_START_MARKER_LENGTH),
    EXIF_GPS_SEGMENT,
    jpeg.subarray(JPEG_START_MARKER_LENGTH),
  ]);
  return { name: 'coins.jpg', mimeType: 'image/jpeg', buffer };
}

/** Counts the user's attachment files in the page's IndexedDB. */
export function countStoredFiles(page: Page, userId: string): Promise<number> {
  return page.evaluate(async (databaseName) => {
    const getResult = (request) =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await getResult(indexedDB.open(databaseName));
    return getResult(database.transaction('files').objectStore('files').count());
  }, `stepbell-attachments-${userId}`);
}
