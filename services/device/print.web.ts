import type { PaperDocument } from '@/lib/printing/paperLayout';

/** Prints from an iframe, because expo-print ignores its `html` option in a browser. */
export async function openPrintDialog({ markup }: PaperDocument): Promise<void> {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden;';
  frame.srcdoc = markup;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

/** Null because a browser's print dialog already offers "Save as PDF". */
export const openPdfShareSheet = null;
