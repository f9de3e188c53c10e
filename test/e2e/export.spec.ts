import type { Page } from '@playwright/test';
import { range } from 'es-toolkit/math';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';

import { WEEKDAYS } from '@/constants/enums';
import { LIGHT_THEME } from '@/constants/theme';
import { getSubjectTone } from '@/lib/subjectTone';
import {
  capturePrinting,
  disconnectServer,
  expect,
  renderPdf,
  test,
  updateDocument,
  buildStudentSchool,
} from '@/test/support/browser';

const NARROW_DARK_PHONE = { viewport: { width: 320, height: 568 }, colorScheme: 'dark' } as const;
const STUDENT_NAME = '김하늘 Núñez, José <b>Al</b> & "Bo"';

/** Five weekdays of ten periods. Every lesson is Math, except Art in Friday's period 10. */
function buildFullWeekSchool() {
  const slots = WEEKDAYS.flatMap((weekday) =>
    range(1, 11).map((period) => {
      const subject = weekday === 5 && period === 10 ? 'Art' : 'Math';
      return {
        ownerType: 'student',
        location: 'special',
        room: 'Room 104',
        weekday,
        period,
        subject,
      } as const;
    }),
  );
  return buildStudentSchool({ studentName: STUDENT_NAME, periodCount: 10, slots });
}

async function downloadImage(page: Page) {
  await page.getByRole('button', { name: 'Export' }).tap();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save image' }).tap();
  const download = await downloadPromise;
  return PNG.sync.read(readFileSync(await download.path()));
}

/** The mean position of the pixels in the fill color of `subject`, as fractions of the image size. */
function getSubjectCentroid({ data, width, height }: PNG, subject: string) {
  const fillColor = parseInt(LIGHT_THEME.tones[getSubjectTone(subject)].fill.slice(1), 16);
  const totals = { x: 0, y: 0, pixelCount: 0 };
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    if (data.readUIntBE(pixelIndex * 4, 3) !== fillColor) continue;
    totals.x += (pixelIndex % width) / width;
    totals.y += Math.floor(pixelIndex / width) / height;
    totals.pixelCount++;
  }
  const { x, y, pixelCount } = totals;
  return { x: x / pixelCount, y: y / pixelCount, pixelCount };
}

test('acceptance 5: Save image on a narrow dark phone gives a light PNG of the whole grid', async ({
  seedSchool,
  openApp,
}) => {
  const { teacher, timetableId } = await seedSchool(buildFullWeekSchool());
  const page = await openApp(teacher, `/timetables/${timetableId}`, NARROW_DARK_PHONE);
  const image = await downloadImage(page);

  expect(image.width).toBe(2200);
  const lastCell = getSubjectCentroid(image, 'Art');
  expect(lastCell.x).toBeGreaterThan(0.8);
  expect(lastCell.y).toBeGreaterThan(0.8);
  const mathCellCount = getSubjectCentroid(image, 'Math').pixelCount / lastCell.pixelCount;
  expect(Math.abs(mathCellCount - 49)).toBeLessThan(2);
});

test('Print puts ten periods and the exact name on one page', async ({ seedSchool, openApp }) => {
  const { teacher, timetableId } = await seedSchool(buildFullWeekSchool());
  const page = await openApp(teacher, `/timetables/${timetableId}`, NARROW_DARK_PHONE);
  await page.getByRole('button', { name: 'Export' }).tap();
  const getPrintedHtml = await capturePrinting(page);
  await page.getByRole('button', { name: 'Print' }).tap();
  const markup = await getPrintedHtml();

  for (const format of ['A4', 'Letter'] as const) {
    const { pageCount, text } = await renderPdf(page, markup, format);
    expect(pageCount).toBe(1);
    expect(text).toContain(STUDENT_NAME);
    expect(text).toMatch(/10\s+3:30–4:10[\s\S]+Art/);
  }
});

test('an aide exports Compare View offline after the subscription has expired', async ({
  sampleSchool,
  openApp,
}) => {
  await updateDocument('schools', sampleSchool.schoolId, { subscriptionStatus: 'expired' });
  const page = await openApp(
    sampleSchool.accounts.aide,
    `/compare?studentId=${sampleSchool.studentIds.mina}`,
  );
  await expect(page.getByText('1 clash')).toBeVisible();
  await disconnectServer(page);
  const image = await downloadImage(page);

  expect(getSubjectCentroid(image, 'Music').x).toBeLessThan(0.5);
  expect(getSubjectCentroid(image, 'Speech').x).toBeGreaterThan(0.5);
});
