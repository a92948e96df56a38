import type { Size } from './geometry';

/** A larger view crashes Android, and is captured blank on iOS. */
const MAX_EXPORT_PIXELS = 4096;
/** Upper bound of the height of the title and the legend, in points. */
const EXPORT_FRAME_HEIGHT = 256;
const MIN_EXPORT_WIDTH = 400;
const PREFERRED_SCALE = 1.25;

/** Returns the size in points at which a scene is drawn in the exported image. */
export function getExportSize(scene: Size, pixelRatio: number): Size {
  const maxLength = Math.floor(MAX_EXPORT_PIXELS / pixelRatio);
  const scale = Math.min(
    PREFERRED_SCALE,
    maxLength / scene.width,
    (maxLength - EXPORT_FRAME_HEIGHT) / scene.height,
  );
  return {
    width: Math.max(MIN_EXPORT_WIDTH, Math.floor(scene.width * scale)),
    height: Math.max(1, Math.floor(scene.height * scale)),
  };
}
