import { useMutation } from '@tanstack/react-query';

import type { CameraControl } from '@/hooks/diagrams/useCamera';
import { encloseBounds, inflateBounds, type Point } from '@/lib/diagram/geometry';
import { appendNodes } from '@/lib/diagram/relationship/appendNodes';
import { arrangeNodes } from '@/lib/diagram/relationship/arrangeNodes';
import type { Notebook } from '@/lib/domain/notebook';
import type { Relation } from '@/lib/domain/relation';

import type { DiagramEditing } from './useDiagramEditing';

/** Room around the outermost node centres for their names, which may not be loaded yet. */
const NAME_MARGIN = { x: 64, y: 84 };
/** In a larger diagram, the camera shows only what was added. */
const MAX_FRAMED_NODE_COUNT = 20;

export interface NodeActions {
  addNodes: (warlordIds: string[], options: { anchor?: Point; additions?: Notebook }) => void;
  moveNode: (warlordId: string, position: Point) => void;
  removeNode: (warlordId: string) => void;
  arrangeAll: () => void;
  isArranging: boolean;
  undoChange: () => void;
}

/** The changes to a diagram's nodes. The camera follows those that change its extent. */
export function useNodeActions(
  { nodes, changeNodes, undoChange }: DiagramEditing,
  relations: Relation[],
  { frameScene }: CameraControl,
): NodeActions {
  const frameNodes = (shownNodes: Point[]): void =>
    frameScene(inflateBounds(encloseBounds(shownNodes), NAME_MARGIN.x, NAME_MARGIN.y));
  const warlordIds = nodes.map(({ warlordId }) => warlordId);

  const arrangement = useMutation({
    mutationFn: () => arrangeNodes(warlordIds, relations),
    // Nodes can be added or removed while the simulation runs.
    onSuccess: (arrangedNodes) => {
      const keptNodes = arrangedNodes.filter(({ warlordId }) => warlordIds.includes(warlordId));
      const newNodes = appendNodes(keptNodes, warlordIds);
      changeNodes(newNodes);
      frameNodes(newNodes);
    },
  });

  return {
    addNodes: (newIds, { anchor, additions }) => {
      const newNodes = appendNodes(nodes, newIds, anchor);
      changeNodes(newNodes, additions);
      const addedPoints = [...newNodes.slice(nodes.length), ...(anchor ? [anchor] : [])];
      frameNodes(newNodes.length <= MAX_FRAMED_NODE_COUNT ? newNodes : addedPoints);
    },
    moveNode: (movedId, position) =>
      changeNodes(
        nodes.map((node) => (node.warlordId === movedId ? { ...node, ...position } : node)),
      ),
    removeNode: (removedId) => changeNodes(nodes.filter((node) => node.warlordId !== removedId)),
    arrangeAll: () => arrangement.mutate(),
    isArranging: arrangement.isPending,
    undoChange: () => {
      const restoredNodes = undoChange();
      const changedNodes = restoredNodes?.filter(
        ({ x, y }) => !nodes.some((node) => node.x === x && node.y === y),
      );
      if (restoredNodes && (changedNodes?.length ?? 0) > 1) frameNodes(restoredNodes);
    },
  };
}
