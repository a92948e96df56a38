import type { Identity } from './fieldSchemas';

export const DIAGRAM_TYPES = ['relationship', 'family'] as const;

export type DiagramType = (typeof DIAGRAM_TYPES)[number];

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
