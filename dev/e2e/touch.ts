import type { Locator, Page } from 'playwright-core';

export interface Point {
  x: number;
  y: number;
}

export interface GestureOptions {
  /** Time between touching down and the first move. */
  holdMs?: number;
  /** Number of move events, one a frame. */
  stepCount?: number;
  /** Runs at the end position while the screen is still touched, for example to take a shot. */
  beforeRelease?: () => Promise<unknown>;
}

const LONG_PRESS_MS = 700;

/** Returns the centre of `locator` in viewport coordinates. */
export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves one touch point along each of the straight `paths`, all at the same time. */
async function moveTouches(
  page: Page,
  paths: { from: Point; to: Point }[],
  { holdMs = 0, stepCount = 12, beforeRelease }: GestureOptions,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress: number): (Point & { id: number })[] =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / stepCount),
    });
  }
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function drag(
  page: Page,
  from: Point,
  to: Point,
  options: GestureOptions = {},
): Promise<void> {
  return moveTouches(page, [{ from, to }], options);
}

export function longPressAndDrag(
  page: Page,
  from: Point,
  to: Point,
  options: GestureOptions = {},
): Promise<void> {
  return drag(page, from, to, { holdMs: LONG_PRESS_MS, ...options });
}

/** Multiplies the distance between two touch points around `center` by `scale`. */
export function pinch(
  page: Page,
  center: Point,
  scale: number,
  options: GestureOptions = {},
): Promise<void> {
  const maxOffset = 120;
  const startOffset = Math.min(maxOffset, maxOffset / scale);
  const paths = [-startOffset, startOffset].map((offset) => ({
    from: { x: center.x + offset, y: center.y },
    to: { x: center.x + offset * scale, y: center.y },
  }));
  return moveTouches(page, paths, options);
}
