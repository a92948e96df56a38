import { appendToGroup } from '../collections';
import { LANE_SPACING } from '../dimensions';
import type { Waypoint } from '../types';
import {
  type Card,
  findFreeX,
  findPortX,
  getLineObstacle,
  getNearbyXs,
  getObstacles,
} from './cards';
import type { Bar, Net, Pin } from './nets';

/** A line this close to the centre of a child's card enters it without a bend. */
const SNAP_DISTANCE = 12;
/** Distance between the lines of two families into one child; a label on one clears the other. */
const PARENT_PORT_SPACING = 24;

/** A net that passes a row between its cards. */
export interface Passage {
  net: Net;
  pin: Pin;
}

/** The space between row `rowIndex` and the row below it. */
interface Channel {
  rowIndex: number;
  nodeWidth: number;
  startingNets: Net[];
  /** The nets that pass the upper row. */
  passages: Passage[];
  lowerRow: Card[];
  lowerWaypoints: Waypoint[];
}

/** Adds a bar to each net in `channel`, and returns the bars and the nets that continue below. */
export function routeChannel(channel: Channel): { bars: Bar[]; passages: Passage[] } {
  // Vertical lines get distinct x values, so they cannot overlap on any assignment of tracks.
  const occupiedXs = channel.passages.map(({ pin }) => pin.x);
  const bars = connectUpperRow(channel, occupiedXs);
  const passages = passLowerRow(channel, bars, occupiedXs);
  connectChildren(channel, bars, occupiedXs);
  return { bars, passages };
}

function connectUpperRow(channel: Channel, occupiedXs: number[]): Bar[] {
  const { rowIndex, nodeWidth } = channel;
  const bars: Bar[] = [];
  /** Where each routed marriage turns up to the spouse; the couple's children hang there. */
  const junctions: { source: Card; spouse: Card; pin: Pin; inwards: number }[] = [];

  function addBottomPort(card: Card, towardsX: number): Pin {
    const nearbyXs = getNearbyXs(card, nodeWidth, occupiedXs);
    // A later line leaves on the side to which it runs, so that it does not cross the first.
    const offset = nearbyXs.includes(card.x) ? Math.sign(towardsX - card.x) * LANE_SPACING : 0;
    const x = findPortX(card, nodeWidth, card.x + offset, nearbyXs);
    occupiedXs.push(x);
    return { x, anchor: { rowIndex, side: 'bottom' } };
  }

  function addOrigin({ sources: [first, second], targets }: Net): Pin {
    if (!second) return addBottomPort(first, (targets[0] ?? first).x);
    const junction = junctions.find(({ source, spouse }) => source === first && spouse === second);
    const pin: Pin = junction?.pin ?? {
      x: (first.x + second.x) / 2,
      anchor: { rowIndex, side: 'centre' },
    };
    // A couple's adopted children hang beside the biological ones, from the same marriage line.
    const isTaken = bars.some(({ net, origin }) => origin.x === pin.x && net.family);
    const x = isTaken ? pin.x + (junction?.inwards ?? 1) * LANE_SPACING : pin.x;
    occupiedXs.push(x);
    return { x, anchor: pin.anchor };
  }

  function addBar(net: Net, origin: Pin): void {
    const bar: Bar = { net, rowIndex, origin, pins: [], track: 0 };
    net.bars.push(bar);
    bars.push(bar);
    if (net.family) return;
    for (const spouse of net.targets.filter((card) => card.rowIndex === rowIndex)) {
      const port = addBottomPort(spouse, origin.x);
      bar.pins.push(port);
      const pin = { x: port.x, anchor: { bar } };
      junctions.push({ source: net.sources[0], spouse, pin, inwards: Math.sign(origin.x - pin.x) });
    }
  }

  for (const { net, pin } of channel.passages) addBar(net, pin);
  for (const net of channel.startingNets) addBar(net, addOrigin(net));
  return bars;
}

/** Gives a lane through the lower row to each bar whose net continues in the next channel. */
function passLowerRow(channel: Channel, bars: Bar[], occupiedXs: number[]): Passage[] {
  const { rowIndex, nodeWidth, lowerRow, lowerWaypoints } = channel;
  const cardObstacles = getObstacles(lowerRow, nodeWidth);
  const passages: Passage[] = [];
  for (const { net, origin, pins } of bars) {
    // A child is entered from above, a spouse from below.
    const lastRowIndex = net.family ? rowIndex + 1 : rowIndex;
    const target = net.targets.find((card) => card.rowIndex > lastRowIndex);
    if (!target) continue;

    const goalX = (lowerWaypoints.find(({ familyKey }) => familyKey === net.key) ?? target).x;
    const staysInGap = !cardObstacles.some(
      ({ min, max }) => min < Math.max(origin.x, goalX) && max > Math.min(origin.x, goalX),
    );
    const lineObstacles = occupiedXs.filter((x) => x !== origin.x).map(getLineObstacle);
    const x = findFreeX(staysInGap ? origin.x : goalX, [...cardObstacles, ...lineObstacles]);
    const pin: Pin = { x, anchor: { rowIndex: rowIndex + 1, side: 'bottom' } };
    occupiedXs.push(x);
    pins.push(pin);
    passages.push({ net, pin });
  }
  return passages;
}

function connectChildren(channel: Channel, bars: Bar[], occupiedXs: number[]): void {
  const { rowIndex, nodeWidth } = channel;
  const barsByChild = new Map<Card, Bar[]>();
  for (const bar of bars.filter(({ net }) => net.family).sort((a, b) => a.origin.x - b.origin.x)) {
    for (const child of bar.net.targets) {
      if (child.rowIndex === rowIndex + 1) appendToGroup(barsByChild, child, bar);
    }
  }

  for (const [child, childBars] of barsByChild) {
    const nearbyXs = getNearbyXs(child, nodeWidth, occupiedXs);
    childBars.forEach(({ origin, pins }, index) => {
      const portX = child.x + (index - (childBars.length - 1) / 2) * PARENT_PORT_SPACING;
      const isSnapped = childBars.length === 1 && Math.abs(origin.x - portX) <= SNAP_DISTANCE;
      const foreignXs = nearbyXs.filter((x) => x !== origin.x);
      const x = findPortX(child, nodeWidth, isSnapped ? origin.x : portX, foreignXs);
      nearbyXs.push(x);
      pins.push({ x, anchor: { rowIndex: child.rowIndex, side: 'top' } });
    });
  }
}
