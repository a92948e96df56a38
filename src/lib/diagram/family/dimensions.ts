import type { Size } from './types';

/** Card for a name set vertically. */
export const VERTICAL_NODE_SIZE: Size = { width: 48, height: 116 };
/** Card for a name in Latin script. */
export const WIDE_NODE_SIZE: Size = { width: 104, height: 64 };

export const SPOUSE_GAP = 32;
export const BLOCK_GAP = 24;
export const COMPONENT_GAP = 64;

/** Minimum horizontal distance between two vertical lines. */
export const LANE_SPACING = 10;
/** Vertical distance between two horizontal bars of one channel. */
export const TRACK_SPACING = 12;
/** Vertical distance between a row and the nearest horizontal bar. */
export const CHANNEL_PADDING = 28;
export const CORNER_RADIUS = 8;
