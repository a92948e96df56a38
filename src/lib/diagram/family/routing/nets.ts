import type { Family, FamilyGraph, Person } from '../buildFamilyGraph';
import { groupBy } from '../collections';
import { areNeighbours, type Card } from './cards';

/** Where a vertical line ends: on the top, centre or bottom line of a row, or on a bar. */
export type Anchor = { rowIndex: number; side: 'top' | 'centre' | 'bottom' } | { bar: Bar };

export interface Pin {
  x: number;
  anchor: Anchor;
}

/** The horizontal line of one net in the channel below row `rowIndex`, with its vertical lines. */
export interface Bar {
  net: Net;
  rowIndex: number;
  origin: Pin;
  pins: Pin[];
  /** Index of the horizontal track in the channel, from the top. */
  track: number;
}

/** The lines from one person to spouses who are not neighbours, or from parents to children. */
export interface Net {
  key: string;
  /** Absent in a marriage net. */
  family?: Family;
  sources: [Card] | [Card, Card];
  targets: Card[];
  /** The net starts in the channel below this row. */
  rowIndex: number;
  bars: Bar[];
}

export interface NetList {
  /** Couples that a straight line joins, left spouse first. */
  adjacentCouples: [Card, Card][];
  /** Marriage nets precede descent nets. */
  nets: Net[];
}

export function createNets({ marriages, families }: FamilyGraph, rows: Card[][]): NetList {
  const cards = new Map(rows.flat().map((card) => [card.person, card]));
  const getCards = (people: Person[]): Card[] =>
    people.flatMap((person) => cards.get(person) ?? []);

  const adjacentCouples: [Card, Card][] = [];
  const distantCouples: [Card, Card][] = [];
  for (const marriage of marriages) {
    const [first, second] = getCards(marriage).sort(compareSpouses);
    if (!first || !second) continue;
    if (!areNeighbours(first, second)) distantCouples.push([first, second]);
    else adjacentCouples.push(first.x < second.x ? [first, second] : [second, first]);
  }

  const nets: Net[] = [];
  for (const [source, couples] of groupBy(distantCouples, ([first]) => first)) {
    const targets = couples.map(([, second]) => second);
    const key = JSON.stringify(['marriage', source.person.id]);
    nets.push({ key, sources: [source], targets, rowIndex: source.rowIndex, bars: [] });
  }
  // Biological families come first, so that they get the centre ports.
  for (const family of [...families].sort((a, b) => Number(a.isAdoptive) - Number(b.isAdoptive))) {
    const [first, second] = getCards(family.parents).sort(compareSpouses);
    if (!first) continue;
    nets.push({
      key: family.key,
      family,
      sources: second ? [first, second] : [first],
      targets: getCards(family.children),
      rowIndex: (second ?? first).rowIndex,
      bars: [],
    });
  }
  return { adjacentCouples, nets };
}

/** A routed marriage starts at the spouse in the higher row, or else the one with more spouses. */
function compareSpouses(first: Card, second: Card): number {
  return (
    first.rowIndex - second.rowIndex ||
    second.person.spouses.length - first.person.spouses.length ||
    first.x - second.x
  );
}
