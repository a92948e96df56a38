import type { EditorContent } from '@/lib/domain/draft';
import { createIdentity } from '@/lib/domain/fieldSchemas';
import { formatYearRange } from '@/lib/domain/formatHistDate';
import {
  joinPeriods,
  mergeRelations,
  normalizeRelation,
  type Relation,
} from '@/lib/domain/relation';

import type { WarlordEntry } from '../entries';
import type { LinkContext, LinkProposal } from './referenceDefinition';

type RelationFacts = Pick<Relation, 'kind' | 'subtype' | 'periods'>;

function isDuplicate(first: Relation, second: Relation): boolean {
  return first.kind === second.kind && first.fromId === second.fromId && first.toId === second.toId;
}

/** Whether one of `relations` links the same pair in the same way, in all of the same years. */
function isCovered(relation: Relation, relations: Relation[]): boolean {
  const duplicates = relations.filter((other) => isDuplicate(other, relation));
  const knownPeriods = joinPeriods(duplicates.flatMap(({ periods }) => periods));
  const allPeriods = joinPeriods([...knownPeriods, ...relation.periods]);
  return duplicates.length > 0 && JSON.stringify(allPeriods) === JSON.stringify(knownPeriods);
}

function addRelation(relations: Relation[], relation: Relation): Relation[] {
  const duplicate = relations.find((other) => isDuplicate(other, relation));
  return duplicate
    ? relations.map((other) => (other === duplicate ? mergeRelations(other, relation) : other))
    : [...relations, relation];
}

/** Proposes a warlord's parents, spouses and lords, as relations that saving the form creates. */
export function proposeRelations(
  entry: WarlordEntry,
  { values, additions }: EditorContent<'warlord'>,
  { t, language, createId, findRecordId, storedRelations, descendantIds }: LinkContext,
): LinkProposal<'warlord'>[] {
  const knownRelations = [...storedRelations, ...additions.relations];

  const proposeRelation = (
    referenceId: string,
    facts: RelationFacts,
    texts: { groupTitle: string; caption: string },
  ): LinkProposal<'warlord'> => {
    const createRelation = (id: string, fromId: string): Relation =>
      normalizeRelation({ ...createIdentity(id), ...facts, fromId, toId: values.id, label: '' });
    const knownId = findRecordId(referenceId);
    return {
      ...texts,
      referenceId,
      isPresent: knownId !== undefined && isCovered(createRelation('', knownId), knownRelations),
      closesCycle:
        facts.kind === 'parentChild' && knownId !== undefined && descendantIds.has(knownId),
      addLink: (content, recordId) => {
        const relation = createRelation(createId(), recordId);
        const relations = addRelation(content.additions.relations, relation);
        return { ...content, additions: { ...content.additions, relations } };
      },
    };
  };

  return [
    ...entry.parents.map(({ warlordId, subtype }) =>
      proposeRelation(
        warlordId,
        { kind: 'parentChild', subtype, periods: [] },
        { groupTitle: t('fetch.parents'), caption: t(`fetch.roles.${subtype}`) },
      ),
    ),
    ...entry.spouses.map(({ warlordId, subtype = null }) =>
      proposeRelation(
        warlordId,
        { kind: 'spouse', subtype, periods: [] },
        { groupTitle: t('fetch.spouses'), caption: subtype ? t(`fetch.marriages.${subtype}`) : '' },
      ),
    ),
    ...entry.lords.map(({ warlordId, fromYear = null, toYear = null }) =>
      proposeRelation(
        warlordId,
        { kind: 'lordVassal', subtype: null, periods: [{ fromYear, toYear }] },
        { groupTitle: t('fetch.lords'), caption: formatYearRange(fromYear, toYear, language) },
      ),
    ),
  ];
}
