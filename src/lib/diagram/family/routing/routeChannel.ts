import { LANE_SPACING } from '../dimensions';
import type { Waypoint } from '../types';
import { type Card, findFreeX, findPortX, getLineObstacle, getObstacles } from './cards';
import type { Bar, Net, Pin } from './nets';

/** A line this close to the centre of a child's card enters it without a bend. */
const SNAP_DISTANCE = 12;
/** Distance from the centre of a card at which an adoption label clears the centre line. */
const ADOPTION_PORT_OFFSET = 16;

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

  function addBottomPort(card: Card): Pin {
    const x = findPortX(card, nodeWidth, card.x, occupiedXs);
    occupiedXs.push(x);
    return { x, anchor: { rowIndex, side: 'bottom' } };
  }

  function addOrigin({ sources: [first, second] }: Net): Pin {
    if (!second) return addBottomPort(first);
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
      const port = addBottomPort(spouse);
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

function connectChildren(
  { rowIndex, nodeWidth }: Channel,
  bars: Bar[],
  occupiedXs: number[],
): void {
  const adoptionSides = new Map<Card, number>();
  for (const { net, origin, pins } of bars) {
    if (!net.family) continue;
    const foreignXs = occupiedXs.filter((x) => x !== origin.x);
    for (const child of net.targets) {
      if (child.rowIndex !== rowIndex + 1) continue;
      let preferredX = Math.abs(origin.x - child.x) <= SNAP_DISTANCE ? origin.x : child.x;
      if (net.family.isAdoptive && child.person.parents.length > net.sources.length) {
        const side = -(adoptionSides.get(child) ?? (origin.x < child.x ? 1 : -1));
        adoptionSides.set(child, side);
        preferredX = child.x + side * ADOPTION_PORT_OFFSET;
      }
      const x = findPortX(child, nodeWidth, preferredX, foreignXs);
      occupiedXs.push(x);
      pins.push({ x, anchor: { rowIndex: child.rowIndex, side: 'top' } });
    }
  }
}
