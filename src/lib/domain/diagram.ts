import { z } from 'zod';

import { nameSchema, type Identity } from './fieldSchemas';
import type { WarlordSummary } from './records/recordSummary';
import type { Relation } from './relation';

export const DIAGRAM_TYPES = ['relationship', 'family'] as const;

export const DEFAULT_FAMILY_DISTANCE = 3;
export const MAX_FAMILY_DISTANCE = 20;

export type DiagramType = (typeof DIAGRAM_TYPES)[number];

export const newDiagramSchema = z.object({ name: nameSchema, type: z.enum(DIAGRAM_TYPES) });

export interface DiagramNode {
  warlordId: string;
  x: number;
  y: number;
}

/** Relations are global: a diagram only chooses which warlords to show. */
export interface Diagram extends Identity {
  name: string;
  type: DiagramType;
  rootWarlordId: string | null;
  /** How many family links from the root a family tree extends. */
  maxDistance: number;
  nodes: DiagramNode[];
}

export interface DiagramContent {
  diagram: Diagram;
  /** The warlords that the diagram shows. Empty for a family tree whose root was deleted. */
  warlords: WarlordSummary[];
  /** The relations that have one of `warlords` at either end. The other end may be hidden. */
  relations: Relation[];
}
