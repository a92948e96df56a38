import type { ReferenceRecord, WorkEntry } from '@/lib/reference/entries';

export const MAX_MATCH_COUNT = 10;

export type CatalogKind = 'warlord' | 'castle' | 'battle' | 'event';

export interface ReferenceCatalog {
  /** Returns up to MAX_MATCH_COUNT matches, the best first. */
  search(kind: CatalogKind, name: string): Promise<ReferenceRecord[]>;
  /** Rejects if no entry has this `id`. */
  get(id: string): Promise<ReferenceRecord>;
}

export interface BookSource {
  /** Returns up to MAX_MATCH_COUNT matches, the best first. Characters hold catalog ids. */
  searchByTitleOrIsbn(query: string): Promise<WorkEntry[]>;
}

export interface Network {
  /** Calls `listener` with the current state and after each change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface ReferenceServices {
  referenceCatalog: ReferenceCatalog;
  bookSource: BookSource;
  network: Network;
}
