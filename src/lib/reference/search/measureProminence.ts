import { LINKABLE_KINDS, type LinkableKind } from '@/lib/domain/records/recordKind';

import { referenceDefinitions } from '../definitions/referenceDefinitions';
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
 * Returns by id how well known the entries of `kind` are. A warlord is as prominent as the number
 * of links to them, and any other entry as the number of its own links.
 */
export function measureProminence<Kind extends LinkableKind>(kind: Kind): Map<string, number> {
  if (kind === 'warlord') return countIncomingLinks();
  const { getLinkedIds } = referenceDefinitions[kind];
  return new Map(loadEntries(kind).map((entry) => [entry.id, getLinkedIds(entry).length]));
}
