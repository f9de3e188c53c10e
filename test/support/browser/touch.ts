import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 8;
const LONG_PRESS_DURATION_MS = 600;

export async function getCenter(locator: Locator): Promise<Point> {
  await locator.waitFor();
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator has no bounding box: ${locator}`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Starts a touch on `locator`. The events are trusted, so the browser can scroll in response. */
export async function startTouch(page: Page, locator: Locator) {
  const session = await page.context().newCDPSession(page);
  // Waits for two frames. Before the first one, the compositor has no touch listeners to call.
  await locator.scrollIntoViewIfNeeded();
  const origin = await getCenter(locator);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [origin] });
  return {
    holdTouch: () => page.clock.runFor(LONG_PRESS_DURATION_MS),
    async moveTouch(target: Locator) {
      const destination = await getCenter(target);
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const x = origin.x + ((destination.x - origin.x) * step) / MOVE_STEP_COUNT;
        const y = origin.y + ((destination.y - origin.y) * step) / MOVE_STEP_COUNT;
        await session.send('Input.dispatchTouchEvent', {
          type: 'touchMove',
          touchPoints: [{ x, y }],
        });
      }
    },
    endTouch: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}
