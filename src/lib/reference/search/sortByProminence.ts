import { LINKABLE_KINDS, type LinkableKind } from '@/lib/domain/records/recordKind';

import { referenceDefinitions } from '../definitions/referenceDefinitions';
import type { EntryByKind } from '../entries';
import { loadEntries } from '../loadEntries';

function listLinkTargets<Kind extends LinkableKind>(kind: Kind): string[] {
  return loadEntries(kind).flatMap(referenceDefinitions[kind].getLinkedIds);
}

function countIncomingLinks(): Map<string, number> {
  const linkCounts = new Map<string, number>();
  for (const id of LINKABLE_KINDS.flatMap(listLinkTargets)) {
    linkCounts.set(id, (linkCounts.get(id) ?? 0) + 1);
  }
  return linkCounts;
}

/**
 * Returns the entries of `kind`, the best known first. A warlord is as prominent as the number of
 * links to them, and any other entry as the number of its own links.
 */
export function sortByProminence<Kind extends LinkableKind>(kind: Kind): EntryByKind[Kind][] {
  const incomingLinkCounts = kind === 'warlord' ? countIncomingLinks() : null;
  return loadEntries(kind)
    .map((entry) => ({
      entry,
      linkCount: incomingLinkCounts
        ? (incomingLinkCounts.get(entry.id) ?? 0)
        : referenceDefinitions[kind].getLinkedIds(entry).length,
    }))
    .sort((first, second) => second.linkCount - first.linkCount)
    .map(({ entry }) => entry);
}
