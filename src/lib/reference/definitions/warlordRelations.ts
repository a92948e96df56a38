import type { EditorContent } from '@/lib/domain/draft';
import { createIdentity } from '@/lib/domain/fieldSchemas';
import { formatYearRange } from '@/lib/domain/formatHistDate';
import {
  joinPeriods,
  mergeRelations,
  normalizeRelation,
  type Relation,
} from '@/lib/domain/relation';
import type { Localization } from '@/lib/i18n/describeRecord';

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

export function addRelation(relations: Relation[], relation: Relation): Relation[] {
  const duplicate = relations.find((other) => isDuplicate(other, relation));
  return duplicate
    ? relations.map((other) => (other === duplicate ? mergeRelations(other, relation) : other))
    : [...relations, relation];
}

/** Returns the parents, spouses and lords of an entry, with entry ids at both ends. */
export function listEntryRelations({
  id: toId,
  parents,
  spouses,
  lords,
}: WarlordEntry): Relation[] {
  const createRelation = (fromId: string, facts: RelationFacts): Relation => ({
    ...createIdentity(''),
    ...facts,
    fromId,
    toId,
    label: '',
  });

  return [
    ...parents.map(({ warlordId, subtype }) =>
      createRelation(warlordId, { kind: 'parentChild', subtype, periods: [] }),
    ),
    ...spouses.map(({ warlordId, subtype = null }) =>
      createRelation(warlordId, { kind: 'spouse', subtype, periods: [] }),
    ),
    ...lords.map(({ warlordId, fromYear = null, toYear = null }) =>
      createRelation(warlordId, {
        kind: 'lordVassal',
        subtype: null,
        periods: [{ fromYear, toYear }],
      }),
    ),
  ];
}

function describeRelation(
  { kind, subtype, periods: [period] }: Relation,
  { t, language }: Localization,
): { groupTitle: string; caption: string } {
  if (kind === 'parentChild') {
    const role = subtype === 'adoptive' ? 'adoptive' : 'biological';
    return { groupTitle: t('fetch.parents'), caption: t(`fetch.roles.${role}`) };
  }
  if (kind === 'spouse') {
    const isRanked = subtype === 'principalWife' || subtype === 'concubine';
    return {
      groupTitle: t('fetch.spouses'),
      caption: isRanked ? t(`fetch.marriages.${subtype}`) : '',
    };
  }
  const caption = formatYearRange(period?.fromYear ?? null, period?.toYear ?? null, language);
  return { groupTitle: t('fetch.lords'), caption };
}

/** Proposes a warlord's parents, spouses and lords, as relations that saving the form creates. */
export function proposeRelations(
  entry: WarlordEntry,
  { values, additions }: EditorContent<'warlord'>,
  context: LinkContext,
): LinkProposal<'warlord'>[] {
  const { createId, findRecordId, storedRelations, descendantIds } = context;
  const knownRelations = [...storedRelations, ...additions.relations];

  return listEntryRelations(entry).map((entryRelation) => {
    const { kind, fromId: referenceId } = entryRelation;
    const createRelation = (id: string, fromId: string): Relation =>
      normalizeRelation({ ...entryRelation, id, fromId, toId: values.id });
    const knownId = findRecordId(referenceId);
    return {
      ...describeRelation(entryRelation, context),
      referenceId,
      isPresent: knownId !== undefined && isCovered(createRelation('', knownId), knownRelations),
      closesCycle: kind === 'parentChild' && knownId !== undefined && descendantIds.has(knownId),
      addLink: (content, recordId) => {
        const relation = createRelation(createId(), recordId);
        const relations = addRelation(content.additions.relations, relation);
        return { ...content, additions: { ...content.additions, relations } };
      },
    };
  });
}
