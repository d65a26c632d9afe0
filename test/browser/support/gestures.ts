import type { Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };
export type PointerType = 'mouse' | 'touch';

const STEP_COUNT = 12;
const FRAME_MS = 16;

export const POINTER_TYPES: PointerType[] = ['mouse', 'touch'];
export const LONG_PRESS_MS = 600;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function createPointer(page: Page, pointerType: PointerType) {
  if (pointerType === 'mouse') {
    return {
      async press({ x, y }: Point) {
        await page.mouse.move(x, y);
        // Hovering enables the mouse gestures, in a render that a person's press never precedes.
        await page.evaluate(() => scheduler.postTask(() => undefined, { priority: 'background' }));
        await page.mouse.down();
      },
      move: ({ x, y }: Point) => page.mouse.move(x, y),
      release: () => page.mouse.up(),
    };
  }
  const session = await page.context().newCDPSession(page);
  return {
    press: (point: Point) =>
      session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }),
    move: (point: Point) =>
      session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] }),
    release: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

/** Drags with real input events. `holdMs` is the pause before the first move. */
export async function dragPointer(
  page: Page,
  pointerType: PointerType,
  from: Point,
  to: Point,
  holdMs = 0,
) {
  const pointer = await createPointer(page, pointerType);
  await pointer.press(from);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const fraction = step / STEP_COUNT;
    await pointer.move({
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    });
    await page.waitForTimeout(FRAME_MS);
  }
  await pointer.release();
}
