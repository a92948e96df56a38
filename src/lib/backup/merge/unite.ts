import type { Identity } from '@/lib/domain/fieldSchemas';

export function isNewer(first: Identity, second: Identity): boolean {
  return (
    first.updatedAt !== second.updatedAt &&
    Date.parse(first.updatedAt) > Date.parse(second.updatedAt)
  );
}

/** Returns `winners`, with each item that only `losers` has after its predecessor there. */
export function uniteLists<Item>(
  winners: readonly Item[],
  losers: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const items = [...winners];
  const keys = items.map(getKey);
  let insertionIndex = 0;
  for (const item of losers) {
    const key = getKey(item);
    const index = keys.indexOf(key);
    if (index === -1) {
      items.splice(insertionIndex, 0, item);
      keys.splice(insertionIndex, 0, key);
    }
    insertionIndex = (index === -1 ? insertionIndex : index) + 1;
  }
  return items;
}

/** Matches by id. The newer item is the winner of `unite`, and the local one wins a tie. */
export function mergeById<Item extends Identity>(
  localItems: readonly Item[],
  importedItems: readonly Item[],
  unite: (winner: Item, loser: Item) => Item,
): Item[] {
  const items = new Map(localItems.map((item) => [item.id, item]));
  for (const imported of importedItems) {
    const local = items.get(imported.id);
    if (!local) items.set(imported.id, imported);
    else
      items.set(
        local.id,
        isNewer(imported, local) ? unite(imported, local) : unite(local, imported),
      );
  }
  return [...items.values()];
}
