import {
  capturePrinting,
  expect,
  renderPdf,
  startTapCounter,
  test,
  updateDocument,
} from '@/test/support/browser';

const PAPER_FORMATS = ['A4', 'Letter'] as const;

test('a student’s report reaches the print dialog within 6 taps from Today', async ({
  sampleSchool,
  openApp,
}, testInfo) => {
  const goalText = 'Counts <b>coins</b> & "bills"';
  await updateDocument('goals', sampleSchool.goalIds.minaCoins, { text: goalText });
  const page = await openApp(sampleSchool.accounts.teacher);
  const getPrintedHtml = await capturePrinting(page);
  const getTapCount = await startTapCounter(page);

  await page.getByRole('tab', { name: 'Students' }).tap();
  await page.getByRole('button', { name: 'Mina Kang' }).tap();
  await page.getByRole('tab', { name: 'Goals' }).tap();
  await page.getByRole('button', { name: 'Progress report' }).tap();
  await page.getByRole('button', { name: 'Print', exact: true }).tap();

  const markup = await getPrintedHtml();
  expect(await getTapCount()).toBeLessThanOrEqual(6);
  for (const format of PAPER_FORMATS) {
    const { text } = await renderPdf(
      page,
      markup,
      format,
      testInfo.outputPath(`report-${format}.pdf`),
    );
    expect(text).toContain('Progress report: Mina Kang');
    expect(text).toContain(goalText);
  }
});

test('the data sheet lists the active goals on one page', async ({
  sampleSchool,
  openApp,
}, testInfo) => {
  const page = await openApp(
    sampleSchool.accounts.teacher,
    `/students/${sampleSchool.studentIds.mina}?tab=goals`,
  );
  const getPrintedHtml = await capturePrinting(page);

  await page.getByRole('button', { name: 'Data sheet' }).tap();

  const markup = await getPrintedHtml();
  for (const format of PAPER_FORMATS) {
    const { text, pageCount } = await renderPdf(
      page,
      markup,
      format,
      testInfo.outputPath(`data-sheet-${format}.pdf`),
    );
    expect(pageCount).toBe(1);
    expect(text).toContain('Counts coins up to one dollar');
    expect(text).not.toContain('Reads twenty sight words');
  }
});
