import type { Diagram } from '@/lib/domain/diagram';
import type { Battle } from '@/lib/domain/records/battle';
import type { RecordByKind } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind } from '@/lib/domain/records/recordKind';

import { uniteLists } from './unite';

const getId = (row: { id: string }): string => row.id;
const getWarlordId = (row: { warlordId: string }): string => row.warlordId;

/** A participant who was moved to another side stays only where the winner has him. */
function uniteSides(winners: Battle['sides'], losers: Battle['sides']): Battle['sides'] {
  const placedIds = new Set(winners.flatMap((side) => side.participants.map(getId)));
  return uniteLists(winners, losers, getId).map((side) => {
    const winnerParticipants = winners.find(({ id }) => id === side.id)?.participants ?? [];
    const ownIds = new Set(winnerParticipants.map(getId));
    const loserParticipants = (losers.find(({ id }) => id === side.id)?.participants ?? []).filter(
      ({ id }) => ownIds.has(id) || !placedIds.has(id),
    );
    return { ...side, participants: uniteLists(winnerParticipants, loserParticipants, getId) };
  });
}

const uniteChildren: {
  [Kind in RecordKind]: (
    winner: RecordByKind[Kind],
    loser: RecordByKind[Kind],
  ) => Partial<RecordByKind[Kind]>;
} = {
  warlord: (winner, loser) => ({ aliases: uniteLists(winner.aliases, loser.aliases, getId) }),
  castle: (winner, loser) => ({ lords: uniteLists(winner.lords, loser.lords, getId) }),
  battle: (winner, loser) => ({
    castleId: winner.castleId ?? loser.castleId,
    sides: uniteSides(winner.sides, loser.sides),
  }),
  event: (winner, loser) => ({
    warlordIds: uniteLists(winner.warlordIds, loser.warlordIds, String),
  }),
  work: (winner, loser) => ({
    characters: uniteLists(winner.characters, loser.characters, getWarlordId),
  }),
  // The editor's photo limit does not apply: dropping a photo here would lose it.
  journalEntry: (winner, loser) => ({
    photos: uniteLists(winner.photos, loser.photos, (photo) => photo.fileName),
    links: uniteLists(winner.links, loser.links, getId),
  }),
};

/** Keeps the winner's own fields, and the child rows, links and tags of both. */
export function uniteRecords<Kind extends RecordKind>(
  kind: Kind,
  winner: RecordByKind[Kind],
  loser: RecordByKind[Kind],
): RecordByKind[Kind] {
  return {
    ...winner,
    ...uniteChildren[kind](winner, loser),
    tagIds: uniteLists(winner.tagIds, loser.tagIds, String),
  };
}

export function uniteDiagrams(winner: Diagram, loser: Diagram): Diagram {
  return {
    ...winner,
    rootWarlordId: winner.rootWarlordId ?? loser.rootWarlordId,
    nodes: uniteLists(winner.nodes, loser.nodes, getWarlordId),
  };
}
