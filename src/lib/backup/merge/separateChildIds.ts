import type { RecordsByKind } from '@/lib/domain/notebook';
import type { Battle } from '@/lib/domain/records/battle';

type Row = { id: string };
type ResolveId = (parentId: string, childId: string) => string;

function createIdResolver<Parent extends Row>(
  localParents: Parent[],
  getChildren: (parent: Parent) => Row[],
): ResolveId {
  const ownerIds = new Map(
    localParents.flatMap((parent) => getChildren(parent).map(({ id }) => [id, parent.id])),
  );
  // The new id is derived, and not random, so that a second merge finds the same row.
  return (parentId, childId) =>
    (ownerIds.get(childId) ?? parentId) === parentId ? childId : `${parentId}/${childId}`;
}

function resolveRows<Child extends Row>(parent: Row, rows: Child[], resolveId: ResolveId): Child[] {
  return rows.map((row) => ({ ...row, id: resolveId(parent.id, row.id) }));
}

function resolveBattles(localBattles: Battle[], importedBattles: Battle[]): Battle[] {
  const resolveSideId = createIdResolver(localBattles, (battle) => battle.sides);
  const resolveParticipantId = createIdResolver(localBattles, (battle) =>
    battle.sides.flatMap((side) => side.participants),
  );
  return importedBattles.map((battle) => ({
    ...battle,
    sides: resolveRows(battle, battle.sides, resolveSideId).map((side) => ({
      ...side,
      participants: resolveRows(battle, side.participants, resolveParticipantId).map((row) => ({
        ...row,
        defectedToSideId: row.defectedToSideId && resolveSideId(battle.id, row.defectedToSideId),
      })),
    })),
  }));
}

/**
 * Gives a new id to each imported child row whose id belongs to another record locally. Child ids
 * are primary keys, so writing such a row would take it from that record.
 */
export function separateChildIds(local: RecordsByKind, imported: RecordsByKind): RecordsByKind {
  const resolveAliasId = createIdResolver(local.warlord, (warlord) => warlord.aliases);
  const resolveLordId = createIdResolver(local.castle, (castle) => castle.lords);
  return {
    ...imported,
    warlord: imported.warlord.map((warlord) => ({
      ...warlord,
      aliases: resolveRows(warlord, warlord.aliases, resolveAliasId),
    })),
    castle: imported.castle.map((castle) => ({
      ...castle,
      lords: resolveRows(castle, castle.lords, resolveLordId),
    })),
    battle: resolveBattles(local.battle, imported.battle),
  };
}
