import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { fitCamera, frameCamera, type Camera } from '@/lib/diagram/camera';
import type { Bounds, Point } from '@/lib/diagram/geometry';

const TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };
const EMPTY_AREA: Bounds = { x: 0, y: 0, width: 0, height: 0 };

export interface CameraControl {
  /** Changes on the UI thread in every frame of a gesture. */
  camera: SharedValue<Camera>;
  /** Where the camera last came to rest. Null until the first layout. */
  restingCamera: Camera | null;
  sceneBounds: Bounds;
  /** The part of the canvas that no control covers. */
  screenArea: Bounds;
  handleAreaLayout: (event: LayoutChangeEvent) => void;
  /** A worklet. */
  animateCamera: (target: Camera) => void;
  zoomToFit: () => void;
  /** Shows all of `bounds` if that is legible, and otherwise the surroundings of `focus`. */
  frameScene: (bounds: Bounds, focus?: Point) => void;
}

export function useCamera(sceneBounds: Bounds, initialFocus?: Point): CameraControl {
  const camera = useSharedValue<Camera>({ x: 0, y: 0, scale: 1 });
  const [restingCamera, setRestingCamera] = useState<Camera | null>(null);
  const [screenArea, setScreenArea] = useState(EMPTY_AREA);

  const animateCamera = (target: Camera): void => {
    'worklet';
    camera.set(withTiming(target, TIMING));
    scheduleOnRN(setRestingCamera, target);
  };

  const handleAreaLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const { x, y, width, height } = layout;
    // A screen that is covered by another one can report an empty layout.
    if (height === 0 || (y === screenArea.y && height === screenArea.height)) return;
    const area = { x, y, width, height };
    const target = frameCamera(sceneBounds, area, initialFocus);
    setScreenArea(area);
    camera.set(restingCamera ? withTiming(target, TIMING) : target);
    setRestingCamera(target);
  };

  return {
    camera,
    restingCamera,
    sceneBounds,
    screenArea,
    handleAreaLayout,
    animateCamera,
    zoomToFit: () => animateCamera(fitCamera(sceneBounds, screenArea)),
    frameScene: (bounds, focus) => {
      // The first layout frames the scene itself.
      if (restingCamera) animateCamera(frameCamera(bounds, screenArea, focus));
    },
  };
}
