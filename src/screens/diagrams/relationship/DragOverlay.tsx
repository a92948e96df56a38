import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { SceneSvg } from '@/components/diagrams/canvas/SceneSvg';
import { NodeShape } from '@/components/diagrams/NodeShape';
import { convertToScreen, type Camera } from '@/lib/diagram/camera';
import { createBoundsAround, type Point } from '@/lib/diagram/geometry';
import { formatConnectionPath, formatMovePath } from '@/lib/diagram/relationship/dragPaths';
import type { SceneNode } from '@/lib/diagram/relationship/types';
import { useColors } from '@/theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const LIFTED_SIZE = { width: 180, height: 180 };
const LIFTED_SCALE = 1.15;

interface DragProps {
  camera: SharedValue<Camera>;
  dragPoint: SharedValue<Point>;
}

interface LiveLineProps extends DragProps {
  /** A worklet that returns path data in screen coordinates. */
  formatPath: (dragPoint: Point, camera: Camera) => string;
  color: string;
}

function LiveLine({ camera, dragPoint, formatPath, color }: LiveLineProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: formatPath(dragPoint.get(), camera.get()) }));
  return (
    <View style={styles.overlay}>
      <Svg width="100%" height="100%">
        <AnimatedPath
          animatedProps={animatedProps}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** The line from a node to the finger, which snaps to the node under it. */
export function ConnectionOverlay(
  props: DragProps & { positions: Point[]; sourceIndex: number },
): ReactNode {
  const { camera, dragPoint, positions, sourceIndex } = props;
  const formatPath = (point: Point, current: Camera): string => {
    'worklet';
    return formatConnectionPath(positions, sourceIndex, point, current);
  };
  return (
    <LiveLine
      camera={camera}
      dragPoint={dragPoint}
      formatPath={formatPath}
      color={useColors().accent}
    />
  );
}

/** The lifted node under the finger, with a line to each of its neighbours. */
export function MoveOverlay(
  props: DragProps & { node: SceneNode; neighbours: Point[] },
): ReactNode {
  const { camera, dragPoint, node, neighbours } = props;
  const formatPath = (point: Point, current: Camera): string => {
    'worklet';
    return formatMovePath(neighbours, point, current);
  };
  const nodeStyle = useAnimatedStyle(() => {
    const { x, y } = convertToScreen(camera.get(), dragPoint.get());
    const scale = camera.get().scale * LIFTED_SCALE;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <>
      <LiveLine
        camera={camera}
        dragPoint={dragPoint}
        formatPath={formatPath}
        color={useColors().textSecondary}
      />
      <Animated.View style={[styles.lifted, nodeStyle]}>
        <SceneSvg region={createBoundsAround(node, LIFTED_SIZE)} size={LIFTED_SIZE}>
          <NodeShape node={node} isSelected />
        </SceneSvg>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  lifted: {
    position: 'absolute',
    left: -LIFTED_SIZE.width / 2,
    top: -LIFTED_SIZE.height / 2,
    pointerEvents: 'none',
  },
});
