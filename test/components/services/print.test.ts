import * as Print from 'expo-print';

import type { PaperDocument } from '@/lib/printing/paperLayout';
import { openPrintDialog } from '@/services/device/print';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
}));

const PAPER_DOCUMENT: PaperDocument = {
  title: 'Report',
  orientation: 'landscape',
  markup: '<p>Report</p>',
};

function rejectNextPrint(code: string) {
  jest.mocked(Print.printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('passes the markup and orientation to expo-print', async () => {
  await openPrintDialog(PAPER_DOCUMENT);
  expect(Print.printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Report</p>', orientation: 'landscape' }),
  );
});

test('resolves when the user cancels the dialog', async () => {
  rejectNextPrint('ERR_PRINT_INCOMPLETE');
  await expect(openPrintDialog(PAPER_DOCUMENT)).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  rejectNextPrint('ERR_PRINTING_JOB_FAILED');
  await expect(openPrintDialog(PAPER_DOCUMENT)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
