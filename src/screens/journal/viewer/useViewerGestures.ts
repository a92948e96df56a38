import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/lib/photos/photoSize';
import {
  clampOffset,
  getSwipedIndex,
  NO_ZOOM,
  projectDistance,
  scaleAround,
  type Point,
  type Zoom,
} from '@/lib/photos/photoViewport';

export const PAGE_GAP = 24;

const SETTLE = { duration: 240, easing: Easing.out(Easing.cubic) };
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 12;
const DISMISS_DISTANCE = 160;

interface ViewerOptions {
  index: number;
  pageCount: number;
  viewport: Size;
  /** The size of the current photo without zoom. */
  fittedSize: Size;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  onDismiss: () => void;
}

interface ViewerGestures {
  gesture: ComposedGesture;
  /** Moves the row of all pages. */
  pagesStyle: AnimatedStyle<ViewStyle>;
  /** The zoom of the current photo. */
  zoom: SharedValue<Zoom>;
}

/** Pinch and double tap zoom. A drag moves a zoomed photo; otherwise it pages, or down, closes. */
export function useViewerGestures(options: ViewerOptions): ViewerGestures {
  const { index, pageCount, viewport, fittedSize, onIndexChange, onTap, onDismiss } = options;
  const pageWidth = viewport.width + PAGE_GAP;
  const zoom = useSharedValue(NO_ZOOM);
  const pagesX = useSharedValue(-index * pageWidth);
  const pagesY = useSharedValue(0);
  const touchOrigin = useSharedValue<Point>({ x: 0, y: 0 });
  const dragMode = useSharedValue<'move' | 'page' | 'dismiss'>('page');

  useEffect(() => {
    zoom.set(NO_ZOOM);
    pagesX.set(withTiming(-index * pageWidth, SETTLE));
  }, [zoom, pagesX, index, pageWidth]);

  const toCentered = (x: number, y: number): Point => {
    'worklet';
    return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  };
  const clampZoom = (nextZoom: Zoom): Zoom => {
    'worklet';
    return clampOffset(nextZoom, fittedSize, viewport);
  };

  const pinch = Gesture.Pinch()
    .onStart(() => {
      // The first finger may have started to page or to close.
      dragMode.set('move');
      pagesX.set(withTiming(-index * pageWidth, SETTLE));
      pagesY.set(withTiming(0, SETTLE));
    })
    .onChange(({ focalX, focalY, scaleChange }) => {
      const current = zoom.get();
      zoom.set(
        clampZoom(scaleAround(current, toCentered(focalX, focalY), current.scale * scaleChange)),
      );
    });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onBegin(({ x, y }) => touchOrigin.set({ x, y }))
    .onStart(({ numberOfPointers, x, y }) => {
      const origin = touchOrigin.get();
      if (zoom.get().scale > 1 || numberOfPointers > 1) dragMode.set('move');
      else dragMode.set(Math.abs(y - origin.y) > Math.abs(x - origin.x) ? 'dismiss' : 'page');
    })
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      if (dragMode.get() === 'move') zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }));
      else if (dragMode.get() === 'page') pagesX.set(pagesX.get() + changeX);
      else pagesY.set(Math.max(0, pagesY.get() + changeY));
    })
    .onEnd(({ translationX, velocityX, velocityY }) => {
      if (dragMode.get() === 'move') {
        const { scale, x, y } = zoom.get();
        const target = {
          scale,
          x: projectDistance(x, velocityX),
          y: projectDistance(y, velocityY),
        };
        zoom.set(withTiming(clampZoom(target), SETTLE));
      } else if (dragMode.get() === 'page') {
        const distance = projectDistance(translationX, velocityX);
        const nextIndex = getSwipedIndex({ index, pageCount, pageWidth }, distance);
        pagesX.set(withTiming(-nextIndex * pageWidth, SETTLE));
        scheduleOnRN(onIndexChange, nextIndex);
      } else if (projectDistance(pagesY.get(), velocityY) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        pagesY.set(withTiming(0, SETTLE));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(clampZoom(scaleAround(zoom.get(), toCentered(x, y), scale)), SETTLE));
    });
  const singleTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  return {
    gesture: Gesture.Race(
      Gesture.Simultaneous(pinch, drag),
      Gesture.Exclusive(doubleTap, singleTap),
    ),
    pagesStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: pagesX.get() }, { translateY: pagesY.get() }],
    })),
    zoom,
  };
}
