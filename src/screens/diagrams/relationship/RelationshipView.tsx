import { useMemo, useState, type ReactNode } from 'react';

import { RecordPickerSheet } from '@/components/pickers/RecordPickerSheet';
import { RelationSheet, type RelationDraft } from '@/components/relations/RelationSheet';
import { EmptyState } from '@/components/states/EmptyState';
import { useCamera } from '@/hooks/diagrams/useCamera';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { buildRelationshipScene } from '@/lib/diagram/relationship/buildRelationshipScene';
import { getYearRange } from '@/lib/diagram/relationship/yearView';
import type { DiagramContent } from '@/lib/domain/diagram';
import { createIdentity } from '@/lib/domain/fieldSchemas';
import { createRelation, type Relation } from '@/lib/domain/relation';
import { getEdgeLabel } from '@/lib/i18n/describeRelation';

import { CanvasLegend } from '../CanvasControls';
import { DiagramHeader } from '../DiagramHeader';
import { PeopleSheet } from '../PeopleSheet';
import { getRelationshipPicture } from './getRelationshipPicture';
import { NodeMenu } from './NodeMenu';
import { RelationshipCanvas } from './RelationshipCanvas';
import { RelationshipControls } from './RelationshipControls';
import { useDiagramEditing } from './useDiagramEditing';
import { useNodeActions } from './useNodeActions';

interface RelationshipViewProps {
  content: DiagramContent;
  focusId: string | undefined;
}

export function RelationshipView({ content, focusId }: RelationshipViewProps): ReactNode {
  const { diagram, warlords, relations } = content;
  const { t } = useLocalization();
  const { createId } = useServices();
  const [selectedId, setSelectedId] = useState(focusId);
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const [sheet, setSheet] = useState<'nodeMenu' | 'connect' | 'add' | null>(null);
  const [draft, setDraft] = useState<(RelationDraft & { snapshot: Relation[] }) | null>(null);
  const closeSheet = (): void => setSheet(null);

  const editing = useDiagramEditing(diagram);
  const scene = useMemo(
    () =>
      buildRelationshipScene(editing.nodes, { warlords, relations }, (relation) =>
        getEdgeLabel(relation, t),
      ),
    [editing.nodes, warlords, relations, t],
  );
  const yearRange = useMemo(() => getYearRange(scene), [scene]);
  const year = yearRange && chosenYear;
  const picture = getRelationshipPicture(scene, year, t);
  const selectedNode = scene.nodes.find(({ warlord }) => warlord.id === selectedId);
  const cameraControl = useCamera(scene.bounds, selectedNode);
  const actions = useNodeActions(editing, relations, cameraControl);

  const selectNode = (warlordId: string | undefined): void => {
    setSelectedId(warlordId);
    if (warlordId !== undefined) setSheet('nodeMenu');
  };
  const revealNode = (warlordId: string): void => {
    const node = scene.nodes.find(({ warlord }) => warlord.id === warlordId);
    cameraControl.frameScene(scene.bounds, node);
    selectNode(warlordId);
  };
  const editRelation = (relation: Relation, isNew = false): void =>
    setDraft({ relation, isNew, warlords, snapshot: relations });
  const connectNodes = (fromId: string, toId: string): void => {
    const identity = createIdentity(createId());
    editRelation(createRelation(identity, { kind: 'lordVassal', fromId, toId }), true);
  };

  const isEmpty = scene.nodes.length === 0;
  return (
    <>
      <DiagramHeader
        diagram={diagram}
        canvas={isEmpty ? undefined : { picture, warlords, onSelect: revealNode }}
      />
      {isEmpty ? (
        <EmptyState
          illustration="crests"
          title={t('diagrams.noNodesTitle')}
          message={t('diagrams.noNodesMessage')}
          actions={[
            { label: t('diagrams.addWarlords'), onPress: () => setSheet('add') },
            editing.canUndo && { label: t('common.undo'), onPress: actions.undoChange },
          ]}
        />
      ) : (
        <RelationshipCanvas
          scene={scene}
          cameraControl={cameraControl}
          year={year}
          selectedId={selectedId}
          onSelect={selectNode}
          onEditRelation={editRelation}
          onConnect={connectNodes}
          onMove={actions.moveNode}
          header={<CanvasLegend entries={picture.legendEntries} />}
          footer={
            <RelationshipControls
              actions={actions}
              canUndo={editing.canUndo}
              yearRange={yearRange}
              year={year}
              onYearChange={setChosenYear}
              onZoomToFit={cameraControl.zoomToFit}
              onAdd={() => setSheet('add')}
            />
          }
        />
      )}
      {sheet === 'add' && (
        <RecordPickerSheet
          isMultiple
          kinds={['warlord']}
          title={t('diagrams.addWarlords')}
          excludedIds={editing.nodes.map(({ warlordId }) => warlordId)}
          onPick={(picks, additions) =>
            actions.addNodes(
              picks.map(({ id }) => id),
              { additions },
            )
          }
          onClose={closeSheet}
        />
      )}
      {sheet === 'nodeMenu' && selectedNode && (
        <NodeMenu
          node={selectedNode}
          content={content}
          actions={actions}
          onConnect={() => setSheet('connect')}
          onClose={closeSheet}
        />
      )}
      {sheet === 'connect' && selectedId !== undefined && (
        <PeopleSheet
          title={t('diagrams.connectTo')}
          warlords={warlords.filter(({ id }) => id !== selectedId)}
          onSelect={(toId) => connectNodes(selectedId, toId)}
          onClose={closeSheet}
        />
      )}
      {draft && (
        <RelationSheet
          draft={draft}
          onChanged={() => {
            const pairIds = [draft.relation.fromId, draft.relation.toId];
            editing.recordRelationChange({ pairIds, relations: draft.snapshot });
          }}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}
