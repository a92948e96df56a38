import { getCenter, type Bounds, type Point, type Size } from './geometry';

/** Maps the scene to the screen: screen = scene × `scale` + (`x`, `y`). */
export type Camera = { x: number; y: number; scale: number };

const MAX_SCALE = 2.5;
const MAX_FIT_SCALE = 1.1;
/** Names are legible from this scale on. */
const LEGIBLE_SCALE = 0.55;
const FOCUS_SCALE = 0.9;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function convertToScene(camera: Camera, screenPoint: Point): Point {
  'worklet';
  return {
    x: (screenPoint.x - camera.x) / camera.scale,
    y: (screenPoint.y - camera.y) / camera.scale,
  };
}

export function convertToScreen(camera: Camera, scenePoint: Point): Point {
  'worklet';
  return { x: scenePoint.x * camera.scale + camera.x, y: scenePoint.y * camera.scale + camera.y };
}

/** Returns the camera of `scale` that shows `scenePoint` at `screenPoint`. */
function alignCamera(scenePoint: Point, screenPoint: Point, scale: number): Camera {
  'worklet';
  return {
    x: screenPoint.x - scenePoint.x * scale,
    y: screenPoint.y - scenePoint.y * scale,
    scale,
  };
}

/** Centres all of `sceneBounds` in `screenArea`. */
export function fitCamera(sceneBounds: Bounds, screenArea: Bounds): Camera {
  'worklet';
  const scale = Math.min(
    MAX_FIT_SCALE,
    Math.max(screenArea.width, 1) / sceneBounds.width,
    Math.max(screenArea.height, 1) / sceneBounds.height,
  );
  return alignCamera(getCenter(sceneBounds), getCenter(screenArea), scale);
}

/** Like `fitCamera`, but centres `focus` if the whole scene would be illegible. */
export function frameCamera(sceneBounds: Bounds, screenArea: Bounds, focus?: Point): Camera {
  const fittedCamera = fitCamera(sceneBounds, screenArea);
  if (!focus || fittedCamera.scale >= LEGIBLE_SCALE) return fittedCamera;
  return alignCamera(focus, getCenter(screenArea), FOCUS_SCALE);
}

/** Multiplies the scale by `factor`, and keeps the scene point under `screenPoint` there. */
export function zoomCamera(
  camera: Camera,
  screenPoint: Point,
  factor: number,
  minScale: number,
): Camera {
  'worklet';
  const scale = clampValue(camera.scale * factor, minScale, MAX_SCALE);
  return alignCamera(convertToScene(camera, screenPoint), screenPoint, scale);
}

/** Moves `camera` the least distance that puts the centre of `screenArea` over the scene. */
export function constrainCamera(camera: Camera, sceneBounds: Bounds, screenArea: Bounds): Camera {
  'worklet';
  const screenCenter = getCenter(screenArea);
  const { x, y } = convertToScene(camera, screenCenter);
  const scenePoint = {
    x: clampValue(x, sceneBounds.x, sceneBounds.x + sceneBounds.width),
    y: clampValue(y, sceneBounds.y, sceneBounds.y + sceneBounds.height),
  };
  return alignCamera(scenePoint, screenCenter, camera.scale);
}

export function getVisibleRegion(camera: Camera, viewport: Size): Bounds {
  return {
    ...convertToScene(camera, { x: 0, y: 0 }),
    width: viewport.width / camera.scale,
    height: viewport.height / camera.scale,
  };
}
