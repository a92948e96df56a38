import { groupBy, indexById } from '@/lib/domain/collections';
import { isValidIsbn, normalizeIsbn } from '@/lib/domain/isbn';
import { LINKABLE_KINDS, type LinkableKind } from '@/lib/domain/records/recordKind';
import type { ReferenceServices } from '@/lib/services/ReferenceServices';

import { createLazy } from './createLazy';
import type { EntryByKind, ReferenceRecord, WarlordEntry } from './entries';
import { loadEntries } from './loadEntries';
import { createEntrySearch } from './search/createEntrySearch';

interface Collection<Kind extends LinkableKind> {
  search: (query: string) => ReferenceRecord<Kind>[];
  find: (id: string) => ReferenceRecord<Kind> | undefined;
}

/** The files state a marriage on either spouse. Returns a function that adds the other side. */
function createSpouseCompleter(): (entry: WarlordEntry) => WarlordEntry {
  const getReverseLinks = createLazy(() => {
    const links = loadEntries('warlord').flatMap(({ id, spouses }) =>
      spouses.map((spouse) => ({ ownerId: id, ...spouse })),
    );
    return groupBy(links, ({ ownerId, warlordId, subtype }) => [
      warlordId,
      { warlordId: ownerId, subtype },
    ]);
  });
  return (entry) => {
    const missingSpouses = (getReverseLinks().get(entry.id) ?? []).filter(
      (link) => !entry.spouses.some(({ warlordId }) => warlordId === link.warlordId),
    );
    return { ...entry, spouses: [...entry.spouses, ...missingSpouses] };
  };
}

function createCollection<Kind extends LinkableKind>(
  kind: Kind,
  completeEntry = (entry: EntryByKind[Kind]): EntryByKind[Kind] => entry,
): Collection<Kind> {
  const getEntriesById = createLazy(() => indexById(loadEntries(kind)));
  const searchEntries = createEntrySearch(kind);
  const createRecord = (entry: EntryByKind[Kind]): ReferenceRecord<Kind> => ({
    kind,
    entry: completeEntry(entry),
  });
  return {
    search: (query) => searchEntries(query).map(createRecord),
    find: (id) => {
      const entry = getEntriesById().get(id);
      return entry && createRecord(entry);
    },
  };
}

/** The digits that a book's ISBN-10 and ISBN-13 have in common. */
function getIsbnCore(isbn: string): string {
  return isbn.slice(-10, -1);
}

/** Lets the sheet appear before the first search of a kind loads and indexes its entries. */
function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Both sources of Fetch, over the catalog that ships with the app. */
export function createBundledSources(): Omit<ReferenceServices, 'network'> {
  const collections = {
    warlord: createCollection('warlord', createSpouseCompleter()),
    castle: createCollection('castle'),
    battle: createCollection('battle'),
    event: createCollection('event'),
    work: createCollection('work'),
  };
  return {
    referenceCatalog: {
      async search(kind, name) {
        await waitForNextTask();
        return collections[kind].search(name);
      },
      async get(id) {
        const kind = LINKABLE_KINDS.find((candidate) => id.startsWith(`${candidate}/`));
        const record = kind && collections[kind].find(id);
        if (!record) throw new Error(`The catalog has no entry with id=${id}`);
        return record;
      },
    },
    bookSource: {
      async searchByTitleOrIsbn(query) {
        await waitForNextTask();
        const isbn = normalizeIsbn(query);
        return isValidIsbn(isbn)
          ? loadEntries('work').filter((work) => getIsbnCore(work.isbn ?? '') === getIsbnCore(isbn))
          : collections.work.search(query).map(({ entry }) => entry);
      },
    },
  };
}
