import { normalizeRelation, type Relation } from '@/lib/domain/relation';

import { addRelation, listEntryRelations } from '../definitions/warlordRelations';
import type { ReferenceRecord } from '../entries';

/** What `listLinkedRelations` needs of a ticked link. */
interface Link {
  reference: ReferenceRecord;
  isNew: boolean;
}

/**
 * Returns the catalog's relations among the warlords of `links`, with entry ids at both ends. What
 * holds between two stored warlords is the user's to decide, so one end must be new.
 */
export function listLinkedRelations(links: Link[]): Relation[] {
  const linkedIds = new Set(links.map(({ reference }) => reference.entry.id));
  const newIds = new Set(
    links.flatMap(({ reference, isNew }) => (isNew ? reference.entry.id : [])),
  );

  return links
    .flatMap(({ reference: { kind, entry } }) =>
      kind === 'warlord' ? listEntryRelations(entry) : [],
    )
    .filter(({ fromId, toId }) => linkedIds.has(fromId) && linkedIds.has(toId))
    .filter(({ fromId, toId }) => newIds.has(fromId) || newIds.has(toId))
    .map(normalizeRelation)
    .reduce(addRelation, []);
}
