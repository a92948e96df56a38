// Geometry of the photo viewer. Positions are in points from the centre of the viewport.

import type { Size } from './photoSize';

export interface Point {
  x: number;
  y: number;
}

export type Zoom = {
  x: number;
  y: number;
  scale: number;
};

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;
/** A released swipe counts as if it had gone on at its speed for this long. */
const PROJECTION_SECONDS = 0.25;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns the size at which `photo` just fits into `viewport`. */
export function fitSize(photo: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Changes the scale, and keeps the part of the photo that is under `focus` in place. */
export function scaleAround(zoom: Zoom, focus: Point, requestedScale: number): Zoom {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * ratio,
    y: focus.y - (focus.y - zoom.y) * ratio,
  };
}

/** Keeps the photo's edges outside the viewport, and centres it on an axis where it is smaller. */
export function clampOffset({ scale, x, y }: Zoom, fittedSize: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (fittedSize.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (fittedSize.height * scale - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

export function projectDistance(distance: number, velocity: number): number {
  'worklet';
  return distance + velocity * PROJECTION_SECONDS;
}

/** Returns the page on which a horizontal swipe of `distance` ends: at most one page away. */
export function getSwipedIndex(
  { index, pageCount, pageWidth }: { index: number; pageCount: number; pageWidth: number },
  distance: number,
): number {
  'worklet';
  const step = clamp(Math.round(-distance / pageWidth), -1, 1);
  return clamp(index + step, 0, pageCount - 1);
}
