import { expect, type Page } from '@playwright/test';

/**
 * Replaces the print dialog until the next page load. Returns a function that waits for the next
 * printed document and returns its markup.
 */
export async function capturePrinting(page: Page): Promise<() => Promise<string>> {
  const queueHandle = await page.evaluateHandle(() => {
    const markupQueue: string[] = [];
    document.addEventListener(
      'load',
      ({ target }) => {
        if (target instanceof HTMLIFrameElement && target.srcdoc && target.contentWindow)
          target.contentWindow.print = () => markupQueue.push(target.srcdoc);
      },
      { capture: true },
    );
    return markupQueue;
  });
  return async () => {
    await expect.poll(() => queueHandle.evaluate((queue) => queue.length)).toBeGreaterThan(0);
    return queueHandle.evaluate((queue) => queue.shift() ?? '');
  };
}

/** Paginates `markup` in a new tab. `outputPath` also writes the PDF to disk. */
export async function renderPdf(
  page: Page,
  markup: string,
  format: 'A4' | 'Letter',
  outputPath?: string,
): Promise<{ bytes: Buffer; pageCount: number; text: string }> {
  const printPage = await page.context().newPage();
  await printPage.setContent(markup);
  const landscape = markup.includes('@page { size: landscape');
  const bytes = await printPage.pdf({ format, landscape, path: outputPath });
  const text = await printPage.locator('body').innerText();
  await printPage.close();
  const pageCount = bytes.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
  return { bytes, pageCount, text };
}
