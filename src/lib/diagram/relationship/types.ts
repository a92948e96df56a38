import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import type { Relation } from '@/lib/domain/relation';

import type { Bounds, Point } from '../geometry';

/** `x` and `y` are the centre of the disc. The name and the caption hang below it. */
export interface SceneNode extends Point {
  warlord: WarlordSummary;
  nameLines: string[];
  /** The name and a short caption. Edges end outside it. */
  nameBounds: Bounds;
  /** The name and the longest caption of any year. Labels stay outside it. */
  textBounds: Bounds;
  bounds: Bounds;
}

/** A quadratic Bézier curve. */
export interface Curve {
  start: Point;
  control: Point;
  end: Point;
}

export interface RoutedEdge {
  relation: Relation;
  /** Runs from `relation.fromId` to `relation.toId`. */
  curve: Curve;
  path: string;
  bounds: Bounds;
}

export interface EdgeLabel {
  text: string;
  bounds: Bounds;
}

export interface SceneEdge extends RoutedEdge {
  /** Null if the edge has no free space for it. */
  label: EdgeLabel | null;
}

export interface RelationshipScene {
  nodes: SceneNode[];
  edges: SceneEdge[];
  bounds: Bounds;
}
