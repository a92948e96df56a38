import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useUpdateDiagram } from '@/hooks/diagrams/useDiagramMutations';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { restoreRelations } from '@/lib/database/commands/saveRelations';
import type { Diagram, DiagramNode } from '@/lib/domain/diagram';
import type { Notebook } from '@/lib/domain/notebook';
import type { Relation } from '@/lib/domain/relation';

interface RelationSnapshot {
  pairIds: string[];
  relations: Relation[];
}

type Snapshot = { nodes: DiagramNode[] } | RelationSnapshot;

export interface DiagramEditing {
  /** Includes a change that is still being written. */
  nodes: DiagramNode[];
  changeNodes: (nodes: DiagramNode[], additions?: Notebook) => void;
  /** Makes a change to the relations of one pair undoable, given their earlier state. */
  recordRelationChange: (snapshot: RelationSnapshot) => void;
  canUndo: boolean;
  /** Returns the restored nodes, if the change was one of nodes. */
  undoChange: () => DiagramNode[] | undefined;
}

export function useDiagramEditing(diagram: Diagram): DiagramEditing {
  const [history, setHistory] = useState<Snapshot[]>([]);
  const [editedNodes, setEditedNodes] = useState<DiagramNode[] | null>(null);
  const update = useUpdateDiagram(diagram.id);
  const restoration = useDatabaseMutation((database, { pairIds, relations }: RelationSnapshot) =>
    restoreRelations(database, pairIds, relations),
  );
  const nodes = editedNodes ?? diagram.nodes;

  // Another screen can change what this state holds, and an undo must not overwrite that.
  const resetState = useCallback(() => {
    setHistory([]);
    setEditedNodes(null);
  }, []);
  useFocusEffect(resetState);

  const writeNodes = (newNodes: DiagramNode[], additions?: Notebook): void => {
    setEditedNodes(newNodes);
    update.mutate({ changes: { nodes: newNodes }, additions }, { onError: resetState });
  };
  const pushSnapshot = (snapshot: Snapshot): void =>
    setHistory((snapshots) => [...snapshots, snapshot]);

  return {
    nodes,
    changeNodes: (newNodes, additions) => {
      pushSnapshot({ nodes });
      writeNodes(newNodes, additions);
    },
    recordRelationChange: pushSnapshot,
    canUndo: history.length > 0,
    undoChange: () => {
      const snapshot = history.at(-1);
      setHistory(history.slice(0, -1));
      if (snapshot && 'nodes' in snapshot) {
        writeNodes(snapshot.nodes);
        return snapshot.nodes;
      }
      if (snapshot) restoration.mutate(snapshot);
      return undefined;
    },
  };
}
