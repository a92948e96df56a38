import type { Bounds, Point, Size } from './family/types';

export type { Bounds, Point, Size };

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getCenter({ x, y, width, height }: Bounds): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function createBoundsAround(center: Point, { width, height }: Size): Bounds {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function inflateBounds(bounds: Bounds, marginX: number, marginY = marginX): Bounds {
  return {
    x: bounds.x - marginX,
    y: bounds.y - marginY,
    width: bounds.width + 2 * marginX,
    height: bounds.height + 2 * marginY,
  };
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

export function containsPoint({ x, y, width, height }: Bounds, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Returns the smallest bounds around `items`, or empty bounds at the origin if there are none. */
export function encloseBounds(items: readonly (Point & Partial<Size>)[]): Bounds {
  if (items.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y, width = 0, height = 0 } of items) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + width);
    bottom = Math.max(bottom, y + height);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function selectIntersecting<Item extends { bounds: Bounds }>(
  items: readonly Item[],
  region: Bounds,
): Item[] {
  return items.filter(({ bounds }) => doBoundsIntersect(bounds, region));
}
