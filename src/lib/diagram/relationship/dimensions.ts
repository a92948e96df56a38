export const NODE_RADIUS = 28;
/** Distance between the centres of neighbouring nodes that leaves room for a label. */
export const NODE_SPACING = 180;

/** Distance from the centre of a node to the top of its name. */
export const NAME_OFFSET = 35;
export const NAME_FONT_SIZE = 14;
export const NAME_LINE_HEIGHT = 18;
export const MAX_NAME_WIDTH = 126;

export const CAPTION_FONT_SIZE = 11;
export const CAPTION_LINE_HEIGHT = 16;
export const MAX_ALIAS_WIDTH = 88;

export const LABEL_FONT_SIZE = 11;
export const LABEL_HEIGHT = 22;
