import { RECORD_KINDS } from '@/lib/domain/records/recordKind';

import { BackupError } from '../BackupError';
import { listPhotoFileNames } from '../photoFileNames';
import { convertToNotebook } from './convertContent';
import type { BackupContent } from './version1';

function collectUniqueIds(listName: string, items: readonly { id: string }[]): Set<string> {
  const ids = new Set<string>();
  for (const { id } of items) {
    if (ids.has(id)) throw new BackupError('invalidContent', { name: `${listName}: ${id}` });
    ids.add(id);
  }
  return ids;
}

function requireIds(knownIds: ReadonlySet<string>, ids: readonly (string | null)[]): void {
  const unknownId = ids.find((id) => id !== null && !knownIds.has(id));
  if (unknownId) throw new BackupError('invalidContent', { name: unknownId });
}

/** Rejects a repeated id, and a reference to something that the backup does not hold. */
export function checkReferences(content: BackupContent): void {
  const { warlords, castles, battles, events, works, journalEntries, relations, diagrams } =
    content;
  const { records } = convertToNotebook(content);
  const allRecords = Object.values(records).flat();
  const sides = battles.flatMap((battle) => battle.sides);
  const lords = castles.flatMap((castle) => castle.lords);
  const participants = sides.flatMap((side) => side.participants);
  const photos = journalEntries.flatMap((entry) => entry.photos);

  const listsWithUniqueIds = {
    records: allRecords,
    aliases: warlords.flatMap((warlord) => warlord.aliases),
    photos: photos.map((photo) => ({ id: photo.fileName })),
    files: content.files.map((file) => ({ id: file.name })),
    ...{ lords, sides, participants, relations, diagrams },
  };
  for (const [name, items] of Object.entries(listsWithUniqueIds)) collectUniqueIds(name, items);

  const links = journalEntries.flatMap((entry) => entry.links);
  for (const kind of RECORD_KINDS) {
    const linkedIds = links.flatMap((link) => (link.kind === kind ? link.id : []));
    requireIds(collectUniqueIds(kind, records[kind]), linkedIds);
  }

  const warlordRows = [
    ...lords,
    ...participants,
    ...works.flatMap((work) => work.characters),
    ...diagrams.flatMap((diagram) => diagram.nodes),
  ];
  requireIds(collectUniqueIds('warlords', warlords), [
    ...warlordRows.map((row) => row.warlordId),
    ...events.flatMap((event) => event.warlordIds),
    ...relations.flatMap((relation) => [relation.fromId, relation.toId]),
    ...diagrams.map((diagram) => diagram.rootWarlordId),
  ]);

  const castleIds = battles.map((battle) => battle.castleId);
  requireIds(collectUniqueIds('castles', castles), castleIds);
  const tagIds = allRecords.flatMap((record) => record.tagIds);
  requireIds(collectUniqueIds('tags', content.tags), tagIds);
  const fileNames = [...content.files.map((file) => file.name), ...content.missingFiles];
  requireIds(new Set(fileNames), listPhotoFileNames(photos));

  for (const battle of battles) {
    const defectionIds = battle.sides.flatMap((side) =>
      side.participants.map((participant) => participant.defectedToSideId),
    );
    requireIds(collectUniqueIds('sides', battle.sides), defectionIds);
  }
  const selfRelation = relations.find(({ fromId, toId }) => fromId === toId);
  if (selfRelation) throw new BackupError('invalidContent', { name: selfRelation.id });
}
