import type { Database } from '@/lib/database/driver';
import { readDescendantIds } from '@/lib/database/queries/descendants';
import { readLinkCandidates, type LinkCandidate } from '@/lib/database/queries/linkCandidates';
import { readRelationsOf } from '@/lib/database/repositories/relations';
import { indexById } from '@/lib/domain/collections';
import { getReferencedAdditions, type EditorContent } from '@/lib/domain/draft';
import type { RecordsByKind } from '@/lib/domain/notebook';
import { recordDefinitions } from '@/lib/domain/records/recordDefinitions';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import { summarizeNewRecords } from '@/lib/domain/records/summarizeRecords';
import type { Relation } from '@/lib/domain/relation';

import type { ReferenceRecord } from '../entries';
import { listReferenceNameKeys, matchLinkedRecords, type LinkMatch } from './matchLinkedRecords';

/** What the notebook and the unsaved form hold of the records that a fetched one links to. */
export interface NotebookState {
  /** Whether the form edits a stored record. */
  isStored: boolean;
  matchesByReferenceId: Map<string, LinkMatch>;
  /** Includes every record that the form links to. */
  recordsById: Map<string, LinkCandidate>;
  /** The records that saving the form is already going to create. */
  pendingIds: Set<string>;
  storedRelations: Relation[];
  descendantIds: Set<string>;
}

function listPendingCandidates(records: RecordsByKind): LinkCandidate[] {
  const recordsById = indexById([...records.warlord, ...records.castle]);
  return summarizeNewRecords(records).map((summary) => ({
    ...summary,
    fetchedFrom: recordsById.get(summary.id)?.fetchedFrom ?? null,
  }));
}

export async function readNotebookState<Kind extends LinkableKind>(
  database: Database,
  kind: Kind,
  content: EditorContent<Kind>,
  linkedRecords: ReferenceRecord[],
): Promise<NotebookState> {
  const ownId = content.values.id;
  const storedRelations = await readRelationsOf(database, [ownId]);
  const relations = [...storedRelations, ...content.additions.relations];
  const linkedIds = new Set([
    ...recordDefinitions[kind].getLinkedIds(content.values),
    ...relations.flatMap(({ fromId, toId }) => [fromId, toId]),
  ]);
  const namedRecords = linkedRecords.map((record) => ({
    record,
    nameKeys: listReferenceNameKeys(record),
  }));

  const storedCandidates = await readLinkCandidates(database, {
    ids: [ownId, ...linkedIds],
    referenceIds: linkedRecords.map(({ entry }) => entry.id),
    nameKeys: namedRecords.flatMap(({ nameKeys }) => nameKeys),
  });
  const pendingCandidates = listPendingCandidates(getReferencedAdditions(kind, content).records);
  // Of two namesakes, the one that the form already links to is the one that the user means.
  const candidates = [...pendingCandidates, ...storedCandidates]
    .filter(({ id }) => id !== ownId)
    .sort((first, second) => Number(linkedIds.has(second.id)) - Number(linkedIds.has(first.id)));

  return {
    isStored: storedCandidates.some(({ id }) => id === ownId),
    matchesByReferenceId: matchLinkedRecords(namedRecords, candidates),
    recordsById: indexById(candidates),
    pendingIds: new Set(pendingCandidates.map(({ id }) => id)),
    storedRelations,
    descendantIds: await readDescendantIds(database, ownId),
  };
}
