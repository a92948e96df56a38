import { useCallback, useMemo, type ReactNode } from 'react';

import { DiagramCanvas } from '@/components/diagrams/canvas/DiagramCanvas';
import { RelationshipDrawing } from '@/components/diagrams/RelationshipDrawing';
import type { CameraControl } from '@/hooks/diagrams/useCamera';
import { useCameraGestures } from '@/hooks/diagrams/useCameraGestures';
import { useNodeDrag } from '@/hooks/diagrams/useNodeDrag';
import { useLocalization } from '@/hooks/useLocalization';
import { containsPoint, type Bounds, type Point } from '@/lib/diagram/geometry';
import { findEdgeAt, findNodeIndexAt } from '@/lib/diagram/relationship/hitTesting';
import type { RelationshipScene } from '@/lib/diagram/relationship/types';
import { isInForce } from '@/lib/diagram/relationship/yearView';
import { getRelatedIds, type Relation } from '@/lib/domain/relation';
import { describeCanvas } from '@/lib/i18n/describeRelation';

import { ConnectionOverlay, MoveOverlay } from './DragOverlay';

interface RelationshipCanvasProps {
  scene: RelationshipScene;
  cameraControl: CameraControl;
  year: number | null;
  selectedId: string | undefined;
  /** `warlordId` is undefined for a tap on the background. */
  onSelect: (warlordId: string | undefined) => void;
  onEditRelation: (relation: Relation) => void;
  onConnect: (fromId: string, toId: string) => void;
  onMove: (warlordId: string, position: Point) => void;
  header: ReactNode;
  footer: ReactNode;
}

/** Draws the scene, and turns touches into actions on its warlords and relations. */
export function RelationshipCanvas(props: RelationshipCanvasProps): ReactNode {
  const { scene, cameraControl, year, selectedId } = props;
  const { nodes, edges } = scene;
  const { camera } = cameraControl;
  const { t } = useLocalization();
  const positions = useMemo(() => nodes.map(({ x, y }) => ({ x, y })), [nodes]);
  const getId = (index: number): string => nodes[index]?.warlord.id ?? '';

  const nodeDrag = useNodeDrag({
    camera,
    positions,
    onConnect: (fromIndex, toIndex) => props.onConnect(getId(fromIndex), getId(toIndex)),
    onMove: (index, position) => props.onMove(getId(index), position),
  });
  const { drag, dragPoint } = nodeDrag;
  const movingNode = drag?.mode === 'move' ? nodes[drag.nodeIndex] : undefined;
  const movingId = movingNode?.warlord.id;

  const handleTap = (point: Point, scale: number): void => {
    const node =
      nodes[findNodeIndexAt(positions, point, scale)] ??
      nodes.find(({ nameBounds }) => containsPoint(nameBounds, point));
    const activeEdges = edges.filter(({ relation }) => isInForce(relation, year));
    const edge = node ? undefined : findEdgeAt(activeEdges, point, scale);
    if (edge) props.onEditRelation(edge.relation);
    else props.onSelect(node?.warlord.id);
  };
  const gesture = useCameraGestures(cameraControl, handleTap, nodeDrag);

  const renderScene = useCallback(
    (region: Bounds) => (
      <RelationshipDrawing
        scene={scene}
        region={region}
        year={year}
        selectedId={selectedId}
        hiddenId={movingId}
      />
    ),
    [scene, year, selectedId, movingId],
  );

  const renderOverlay = (): ReactNode => {
    if (!drag) return null;
    const dragProps = { camera, dragPoint };
    if (!movingNode) {
      return (
        <ConnectionOverlay {...dragProps} positions={positions} sourceIndex={drag.nodeIndex} />
      );
    }
    const relations = edges.map(({ relation }) => relation);
    const relatedIds = getRelatedIds(relations, movingNode.warlord.id);
    const neighbours = positions.filter((_, index) => relatedIds.includes(getId(index)));
    return <MoveOverlay {...dragProps} node={movingNode} neighbours={neighbours} />;
  };

  return (
    <DiagramCanvas
      label={describeCanvas('relationship', nodes.length, t)}
      cameraControl={cameraControl}
      gesture={gesture}
      renderScene={renderScene}
      overlay={renderOverlay()}
      header={props.header}
      footer={props.footer}
    />
  );
}
