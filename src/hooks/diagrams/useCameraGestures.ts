import { useWindowDimensions } from 'react-native';
import { Gesture, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { constrainCamera, convertToScene, fitCamera, zoomCamera } from '@/lib/diagram/camera';
import type { Point } from '@/lib/diagram/geometry';

import type { CameraControl } from './useCamera';

/** A drag that starts this close to the left edge belongs to the system's back gesture. */
const BACK_SWIPE_WIDTH = 24;
const FLING_SECONDS = 0.12;
const DEFAULT_MIN_SCALE = 0.4;
const DOUBLE_TAP_SCALE = 1.5;
const TAP_DURATION_MS = 300;
const DOUBLE_TAP_DELAY_MS = 200;
const TAP_DISTANCE = 10;

export interface NodeGestures {
  gestures: GestureType[];
  /** True while a finger drags a node, and must not pan. */
  isNodeHeld: SharedValue<boolean>;
}

/** Pan, pinch and double tap. They run on the UI thread, and React renders only when one ends. */
export function useCameraGestures(
  { camera, animateCamera, sceneBounds, screenArea }: CameraControl,
  onTap: (scenePoint: Point, scale: number) => void,
  nodeGestures?: NodeGestures,
): ComposedGesture {
  const { width: maxFlingDistance } = useWindowDimensions();
  const hasPanned = useSharedValue(false);
  const focus = useSharedValue<Point>({ x: 0, y: 0 });
  const isNodeHeld = nodeGestures?.isNodeHeld;
  const fittedCamera = fitCamera(sceneBounds, screenArea);
  const minScale = Math.min(DEFAULT_MIN_SCALE, fittedCamera.scale);

  const settleCamera = (velocityX: number, velocityY: number): void => {
    'worklet';
    const { x, y, scale } = camera.get();
    const seconds = Math.min(FLING_SECONDS, maxFlingDistance / Math.hypot(velocityX, velocityY));
    const target = { x: x + velocityX * seconds, y: y + velocityY * seconds, scale };
    animateCamera(constrainCamera(target, sceneBounds, screenArea));
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .hitSlop({ left: -BACK_SWIPE_WIDTH })
    .onStart(() => hasPanned.set(false))
    .onChange(({ changeX, changeY }) => {
      if (isNodeHeld?.get()) return;
      const { x, y, scale } = camera.get();
      camera.set({ x: x + changeX, y: y + changeY, scale });
      hasPanned.set(true);
    })
    .onEnd(({ velocityX, velocityY }) => {
      if (hasPanned.get()) settleCamera(velocityX, velocityY);
    });

  const pinch = Gesture.Pinch()
    // Unlike focalX and focalY, touches are relative to the view on every platform.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (first && second) focus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      camera.set(zoomCamera(camera.get(), focus.get(), scaleChange, minScale));
    })
    .onEnd(() => settleCamera(0, 0));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDuration(TAP_DURATION_MS)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(3 * TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const current = camera.get();
      const factor = Math.min(3, DOUBLE_TAP_SCALE / current.scale);
      const isZoomedIn = factor < 1.1;
      animateCamera(isZoomedIn ? fittedCamera : zoomCamera(current, { x, y }, factor, minScale));
    });

  const tap = Gesture.Tap()
    .maxDuration(TAP_DURATION_MS)
    .maxDistance(TAP_DISTANCE)
    .onStart(({ x, y }) => {
      scheduleOnRN(onTap, convertToScene(camera.get(), { x, y }), camera.get().scale);
    });

  return Gesture.Race(
    Gesture.Simultaneous(pan, pinch, ...(nodeGestures?.gestures ?? [])),
    Gesture.Exclusive(doubleTap, tap),
  );
}
