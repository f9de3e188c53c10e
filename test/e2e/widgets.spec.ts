import { expect, queryDocuments, test } from '@/test/support/browser';
import { saveTimetable, setCellSubject } from '@/test/support/browser/timetableSteps';

test("acceptance 11: the Today widget's preview lists today's saved periods with their times", async ({
  sampleSchool,
  openApp,
}) => {
  const timetableId = sampleSchool.timetableIds.sunflower;
  const page = await openApp(sampleSchool.accounts.teacher, `/timetables/${timetableId}`);
  await setCellSubject(page, 'Wednesday, period 1', 'Mina’s phonics');
  await saveTimetable(page);
  await expect
    .poll(() => queryDocuments('slots', { timetableId, subject: 'Mina’s phonics' }))
    .toHaveLength(1);

  await page.goto('/widgets');

  await expect(page.getByRole('img', { name: /^Medium Today widget/ })).toContainText(
    [
      'Wednesday Oct 14',
      '9:00 9:35 … phonics Room 104',
      '9:40 10:15 Math Room 104',
      '10:25 11:00 Speech Room 106',
      '11:05 11:40 Social skills Room 104',
      '12:30 1:05 Life skills Room 104',
    ].join(' '),
    { useInnerText: true },
  );
});

test('the preview says "No timetable" when the user has none', async ({ emptySchool, openApp }) => {
  const page = await openApp(emptySchool.accounts.teacher, '/school');
  await page.getByRole('button', { name: /^Widgets/ }).tap();
  await expect(page.getByRole('img', { name: /^Small Today widget/ })).toContainText(
    'No timetable',
  );
});
