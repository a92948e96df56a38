import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { convertToScene, type Camera } from '@/lib/diagram/camera';
import type { Point } from '@/lib/diagram/geometry';
import { findNodeIndexAt } from '@/lib/diagram/relationship/hitTesting';

import { useServices } from '../useServices';
import type { NodeGestures } from './useCameraGestures';

const HOLD_DURATION_MS = 350;

export interface NodeDrag {
  mode: 'connect' | 'move';
  nodeIndex: number;
}

interface NodeDragOptions {
  camera: SharedValue<Camera>;
  /** The centres of the nodes. They are copied to the UI thread. */
  positions: Point[];
  onConnect: (fromIndex: number, toIndex: number) => void;
  onMove: (nodeIndex: number, position: Point) => void;
}

interface NodeDragControl extends NodeGestures {
  drag: NodeDrag | null;
  /** In the scene: the end of the new line, or the centre of the moving node. */
  dragPoint: SharedValue<Point>;
}

/** A drag from a node connects it to another one. After a press and hold it moves the node. */
export function useNodeDrag(options: NodeDragOptions): NodeDragControl {
  const { camera, positions, onConnect, onMove } = options;
  const { playHaptic } = useServices();
  const [drag, setDrag] = useState<NodeDrag | null>(null);
  const isNodeHeld = useSharedValue(false);
  const pressedIndex = useSharedValue(-1);
  const mode = useSharedValue<NodeDrag['mode'] | null>(null);
  const pressPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const dragPoint = useSharedValue<Point>({ x: 0, y: 0 });

  const showDrag = (newDrag: NodeDrag): void => {
    playHaptic(newDrag.mode === 'move' ? 'impact' : 'selection');
    setDrag(newDrag);
  };

  const finishDrag = (finished: NodeDrag, point: Point, scale: number): void => {
    setDrag(null);
    if (finished.mode === 'move') return onMove(finished.nodeIndex, point);
    const targetIndex = findNodeIndexAt(positions, point, scale);
    if (targetIndex < 0 || targetIndex === finished.nodeIndex) return;
    playHaptic('impact');
    onConnect(finished.nodeIndex, targetIndex);
  };

  const startDrag = (newMode: NodeDrag['mode']): void => {
    'worklet';
    const position = positions[pressedIndex.get()];
    if (!position || !isNodeHeld.get() || mode.get() !== null) return;
    mode.set(newMode);
    dragPoint.set(position);
    scheduleOnRN(showDrag, { mode: newMode, nodeIndex: pressedIndex.get() });
  };

  const cancelDrag = (): void => {
    'worklet';
    if (mode.get() !== null) scheduleOnRN(setDrag, null);
    mode.set(null);
    isNodeHeld.set(false);
  };

  const hold = Gesture.LongPress()
    .minDuration(HOLD_DURATION_MS)
    .onStart(() => startDrag('move'));

  const pan = Gesture.Pan()
    .onBegin(({ x, y }) => {
      pressPoint.set(convertToScene(camera.get(), { x, y }));
      pressedIndex.set(findNodeIndexAt(positions, pressPoint.get(), camera.get().scale));
      isNodeHeld.set(pressedIndex.get() >= 0);
    })
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches > 1) cancelDrag();
    })
    .onStart(() => startDrag('connect'))
    .onUpdate(({ x, y }) => {
      const position = positions[pressedIndex.get()];
      if (!position || mode.get() === null) return;
      const finger = convertToScene(camera.get(), { x, y });
      const movedPosition = {
        x: Math.round(position.x + finger.x - pressPoint.get().x),
        y: Math.round(position.y + finger.y - pressPoint.get().y),
      };
      dragPoint.set(mode.get() === 'move' ? movedPosition : finger);
    })
    .onEnd((_event, isCompleted) => {
      const finishedMode = mode.get();
      if (!isCompleted || finishedMode === null) return;
      mode.set(null);
      const finished = { mode: finishedMode, nodeIndex: pressedIndex.get() };
      scheduleOnRN(finishDrag, finished, dragPoint.get(), camera.get().scale);
    })
    .onFinalize(() => cancelDrag());

  return { gestures: [pan, hold], isNodeHeld, drag, dragPoint };
}
