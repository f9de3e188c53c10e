import type { Page } from '@playwright/test';

/** Counts presses from now until the next page load. Returns a function that reads the count. */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counterHandle = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    // Playwright stops a tap that misses its target at `window`, and then repeats it.
    document.addEventListener('pointerdown', () => counter.tapCount++, { capture: true });
    return counter;
  });
  return () => counterHandle.evaluate(({ tapCount }) => tapCount);
}
