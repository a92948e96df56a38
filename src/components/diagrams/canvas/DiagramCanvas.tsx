import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { CameraControl } from '@/hooks/diagrams/useCamera';
import { getVisibleRegion, type Camera } from '@/lib/diagram/camera';
import { inflateBounds, type Bounds } from '@/lib/diagram/geometry';
import { createStyles, spacing } from '@/theme';

import { DotGrid } from './DotGrid';
import { SceneSvg } from './SceneSvg';

/** Returns the SVG elements of what intersects `region`. */
export type RenderScene = (region: Bounds) => ReactNode;

interface SceneLayerProps {
  camera: Camera;
  /** How many viewports the layer extends beyond each side of what `camera` shows. */
  overscan: number;
  renderScene: RenderScene;
}

/** A viewport-sized picture of one region, positioned in scene coordinates. */
const SceneLayer = memo(function SceneLayer(props: SceneLayerProps): ReactNode {
  const { camera, overscan, renderScene } = props;
  const styles = useStyles();
  const viewport = useWindowDimensions();
  const visible = getVisibleRegion(camera, viewport);
  const region = inflateBounds(visible, overscan * visible.width, overscan * visible.height);
  const transform = [
    { translateX: region.x },
    { translateY: region.y },
    { scale: region.width / viewport.width },
  ];
  return (
    <View style={[styles.layer, { transform }]}>
      <SceneSvg region={region} size={viewport}>
        <DotGrid region={region} scale={camera.scale} />
        {renderScene(region)}
      </SceneSvg>
    </View>
  );
});

interface DiagramCanvasProps {
  /** Read by screen readers. */
  label: string;
  cameraControl: CameraControl;
  gesture: ComposedGesture;
  /** Must be memoised: the layers are drawn again whenever it changes. */
  renderScene: RenderScene;
  /** Drawn over the scene, in screen coordinates. */
  overlay?: ReactNode;
  header?: ReactNode;
  footer: ReactNode;
}

/**
 * react-native-svg rasterises a whole Svg on the CPU whenever a matrix inside it changes. So a
 * gesture transforms only the view around two finished pictures: a sharp one of the viewport, over
 * a coarse one of its surroundings. Both are drawn again when the camera comes to rest.
 */
export function DiagramCanvas(props: DiagramCanvasProps): ReactNode {
  const { camera, restingCamera, handleAreaLayout } = props.cameraControl;
  const styles = useStyles();
  const renderScene = useDeferredValue(props.renderScene);
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={props.gesture}>
        <View
          accessible
          role="img"
          aria-label={props.label}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View aria-hidden style={[styles.scene, cameraStyle]}>
            {restingCamera && (
              <>
                <SceneLayer camera={restingCamera} overscan={1} renderScene={renderScene} />
                <SceneLayer camera={restingCamera} overscan={0} renderScene={props.renderScene} />
              </>
            )}
          </Animated.View>
          {props.overlay}
        </View>
      </GestureDetector>
      {props.header}
      <View testID="canvas-area" onLayout={handleAreaLayout} style={styles.freeArea} />
      {props.footer}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  scene: { flex: 1, transformOrigin: 'top left', pointerEvents: 'none' },
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    backgroundColor: colors.background,
  },
  freeArea: { flex: 1, minHeight: spacing.xxl, margin: spacing.xs, pointerEvents: 'none' },
}));
