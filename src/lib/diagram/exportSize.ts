import type { Size } from './geometry';

/** A larger view crashes Android, and is captured blank on iOS. */
const MAX_EXPORT_PIXELS = 4096;
/** Upper bound of the height of the title and the legend, in points. */
const EXPORT_FRAME_HEIGHT = 256;
export const EXPORT_SIDE_MARGIN = 24;
const MIN_EXPORT_WIDTH = 360;
const PREFERRED_SCALE = 1.25;

/** Returns the size in points at which a scene is drawn in the exported image. */
export function getExportSize(scene: Size, pixelRatio: number): Size {
  const maxLength = Math.floor(MAX_EXPORT_PIXELS / pixelRatio);
  const scale = Math.min(
    PREFERRED_SCALE,
    (maxLength - 2 * EXPORT_SIDE_MARGIN) / scene.width,
    (maxLength - EXPORT_FRAME_HEIGHT) / scene.height,
  );
  return {
    width: Math.max(MIN_EXPORT_WIDTH, Math.floor(scene.width * scale)),
    height: Math.max(1, Math.floor(scene.height * scale)),
  };
}
