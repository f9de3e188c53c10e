import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { PAPER_MARGIN_POINTS } from '@/constants/paper';
import { getErrorCode } from '@/lib/errorCode';
import type { PaperDocument } from '@/lib/printing/paperLayout';
import { createFileName } from '@/lib/text/fileName';

import { getExportDirectory } from './attachments/directories';

export type PaperOutput = (paperDocument: PaperDocument) => Promise<void>;

/** iOS reads margins from this option; Android reads them from the document's `@page` rule. */
const IOS_MARGINS: Print.PageMargins = {
  top: PAPER_MARGIN_POINTS,
  right: PAPER_MARGIN_POINTS,
  bottom: PAPER_MARGIN_POINTS,
  left: PAPER_MARGIN_POINTS,
};

/** US Letter, in points. */
const PAGE_SIZES = {
  portrait: { width: 612, height: 792 },
  landscape: { width: 792, height: 612 },
};

/** iOS rejects with this code when the user closes the dialog without printing. */
function isCancellation(error: unknown): boolean {
  return getErrorCode(error) === 'ERR_PRINT_INCOMPLETE';
}

export async function openPrintDialog({ markup, orientation }: PaperDocument): Promise<void> {
  try {
    await Print.printAsync({
      html: markup,
      orientation: Print.Orientation[orientation],
      margins: IOS_MARGINS,
    });
  } catch (error) {
    if (!isCancellation(error)) throw error;
  }
}

export const openPdfShareSheet: PaperOutput | null = async ({ title, markup, orientation }) => {
  const { uri } = await Print.printToFileAsync({
    html: markup,
    margins: IOS_MARGINS,
    ...PAGE_SIZES[orientation],
  });
  // The receiving app may read the file after the sheet closes, so it stays until access ends.
  const exportDirectory = getExportDirectory();
  exportDirectory.create({ intermediates: true, idempotent: true });
  const pdfFile = new File(uri);
  await pdfFile.move(new File(exportDirectory, createFileName(title, 'pdf')), { overwrite: true });
  await Sharing.shareAsync(pdfFile.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: title,
  });
};
