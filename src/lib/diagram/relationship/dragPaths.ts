import { convertToScreen, type Camera } from '../camera';
import { getDistance, type Point } from '../geometry';
import { NODE_RADIUS } from './dimensions';
import { findNodeIndexAt } from './hitTesting';

const RING_RADIUS = NODE_RADIUS + 5;
const FINGER_RADIUS = 5;

function formatCircle({ x, y }: Point, radius: number): string {
  'worklet';
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** Returns the part of the line between two centres that lies outside both circles. */
function formatLine(start: Point, startRadius: number, end: Point, endRadius: number): string {
  'worklet';
  const length = getDistance(start, end);
  if (length <= startRadius + endRadius) return '';
  const directionX = (end.x - start.x) / length;
  const directionY = (end.y - start.y) / length;
  return (
    `M${start.x + directionX * startRadius} ${start.y + directionY * startRadius}` +
    `L${end.x - directionX * endRadius} ${end.y - directionY * endRadius}`
  );
}

/** In screen coordinates: a ring around the source, and a line to `point` or to the node there. */
export function formatConnectionPath(
  positions: Point[],
  sourceIndex: number,
  point: Point,
  camera: Camera,
): string {
  'worklet';
  const target = positions[findNodeIndexAt(positions, point, camera.scale)];
  const start = convertToScreen(camera, positions[sourceIndex] ?? point);
  const end = convertToScreen(camera, target ?? point);
  const radius = RING_RADIUS * camera.scale;
  const endRadius = target ? radius : FINGER_RADIUS;
  return (
    formatCircle(start, radius) +
    formatLine(start, radius, end, endRadius) +
    formatCircle(end, endRadius)
  );
}

/** In screen coordinates: a line from each of `neighbours` to the node that is at `point`. */
export function formatMovePath(neighbours: Point[], point: Point, camera: Camera): string {
  'worklet';
  const end = convertToScreen(camera, point);
  const radius = RING_RADIUS * camera.scale;
  const lines = neighbours.map((neighbour) =>
    formatLine(convertToScreen(camera, neighbour), radius, end, radius),
  );
  return `M${end.x} ${end.y}${lines.join('')}`;
}
