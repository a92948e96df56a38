import { CORNER_RADIUS } from '../dimensions';
import type { Bounds, Point } from '../types';

/**
 * Returns polylines, none of which overlaps another, that join `origin` to `ends` over a horizontal
 * bar at `barY`. The outermost ends continue the bar, so that their corners can be rounded.
 */
export function traceBar(origin: Point, barY: number, ends: Point[]): Point[][] {
  const onBar = ({ x }: Point): Point => ({ x, y: barY });
  const left = ends.filter(({ x }) => x < origin.x).sort((a, b) => a.x - b.x);
  const right = ends.filter(({ x }) => x > origin.x).sort((a, b) => b.x - a.x);
  const straight = ends.find(({ x }) => x === origin.x);

  const arms = [left[0], right[0]].flatMap((end) =>
    end ? [[onBar(origin), onBar(end), end]] : [],
  );
  const drops = [...left.slice(1), ...right.slice(1)].map((end) => [onBar(end), end]);
  const [onlyArm] = arms;
  if (onlyArm && arms.length === 1 && !straight) return [[origin, ...onlyArm], ...drops];
  return [[origin, straight ?? onBar(origin)], ...arms, ...drops];
}

export function getBounds(points: Point[]): Bounds {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Returns SVG path data for the axis-parallel `polyline`, with rounded corners. */
export function formatRoundedPath(polyline: Point[]): string {
  const commands = polyline.map((point, index) => {
    const previous = polyline[index - 1];
    const next = polyline[index + 1];
    if (!previous) return `M${point.x} ${point.y}`;
    if (!next) return `L${point.x} ${point.y}`;

    const getHalfDistance = (other: Point): number =>
      Math.hypot(other.x - point.x, other.y - point.y) / 2;
    const radius = Math.min(CORNER_RADIUS, getHalfDistance(previous), getHalfDistance(next));
    const formatTangentPoint = ({ x, y }: Point): string =>
      `${point.x + Math.sign(x - point.x) * radius} ${point.y + Math.sign(y - point.y) * radius}`;
    return `L${formatTangentPoint(previous)}Q${point.x} ${point.y} ${formatTangentPoint(next)}`;
  });
  return commands.join('');
}
