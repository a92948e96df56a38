export interface Size {
  width: number;
  height: number;
}

export const MAX_PHOTO_EDGE = 2560;
/** Covers the largest tile of a list's mosaic at three pixels a point. */
export const MAX_THUMBNAIL_EDGE = 800;

/** Scales `size` down, never up, until neither edge exceeds `maxEdge`. */
export function limitSize({ width, height }: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
