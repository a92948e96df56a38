import { getDistance, type Point } from '../geometry';
import type { Curve } from './types';

const ARROW_LENGTH = 11;
const ARROW_HALF_WIDTH = 5.5;
/** The tip lies beyond the end of the line, whose cap would otherwise blunt it. */
const ARROW_OVERHANG = 4;
const SEGMENT_COUNT = 8;

export function getCurvePoint({ start, control, end }: Curve, progress: number): Point {
  const remainder = 1 - progress;
  const controlWeight = 2 * remainder * progress;
  return {
    x: remainder ** 2 * start.x + controlWeight * control.x + progress ** 2 * end.x,
    y: remainder ** 2 * start.y + controlWeight * control.y + progress ** 2 * end.y,
  };
}

export function formatCurvePath({ start, control, end }: Curve): string {
  return `M${start.x} ${start.y}Q${control.x} ${control.y} ${end.x} ${end.y}`;
}

/** Returns the path of a triangle at the end of the curve. */
export function formatArrowPath({ control, end }: Curve): string {
  const angle = Math.atan2(end.y - control.y, end.x - control.x);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const formatCorner = (along: number, across: number): string =>
    `${end.x + along * cosine - across * sine} ${end.y + along * sine + across * cosine}`;
  const base = ARROW_OVERHANG - ARROW_LENGTH;
  const tip = formatCorner(ARROW_OVERHANG, 0);
  return `M${tip}L${formatCorner(base, ARROW_HALF_WIDTH)}L${formatCorner(base, -ARROW_HALF_WIDTH)}Z`;
}

function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const projection =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) /
    (deltaX ** 2 + deltaY ** 2 || 1);
  const progress = Math.min(Math.max(projection, 0), 1);
  return getDistance(point, { x: start.x + deltaX * progress, y: start.y + deltaY * progress });
}

export function getDistanceToCurve(point: Point, curve: Curve): number {
  let distance = Infinity;
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    const start = getCurvePoint(curve, index / SEGMENT_COUNT);
    const end = getCurvePoint(curve, (index + 1) / SEGMENT_COUNT);
    distance = Math.min(distance, getDistanceToSegment(point, start, end));
  }
  return distance;
}
