import type { Relation, RelationSubtype } from './relation';
import type { RelatedWarlord } from './warlordLinks';

export const RELATIVE_ROLES = ['parent', 'spouse', 'child'] as const;

export type RelativeRole = (typeof RELATIVE_ROLES)[number];

type RelationFields = Pick<Relation, 'kind' | 'fromId' | 'toId' | 'subtype'>;

interface NewRelative {
  personId: string;
  /** What `relativeId` is to `personId`. */
  role: RelativeRole;
  relativeId: string;
  subtype: RelationSubtype;
  /** The other parent of a new child, or the spouse of a new parent. */
  partnerId?: string;
}

/** Returns the relation to the new relative, followed by the one to the partner if there is one. */
export function planRelations(relative: NewRelative): [RelationFields, ...RelationFields[]] {
  const { personId, role, relativeId, subtype, partnerId } = relative;
  if (role === 'spouse') return [{ kind: 'spouse', fromId: personId, toId: relativeId, subtype }];
  if (role === 'child') {
    const descent = { kind: 'parentChild', fromId: personId, toId: relativeId, subtype } as const;
    return partnerId ? [descent, { ...descent, fromId: partnerId }] : [descent];
  }
  const descent = { kind: 'parentChild', fromId: relativeId, toId: personId, subtype } as const;
  return partnerId
    ? [descent, { kind: 'spouse', fromId: relativeId, toId: partnerId, subtype: null }]
    : [descent];
}

/** Returns the likely partners: the person's spouses for a child, and parents for a parent. */
export function selectPartners(
  relatedWarlords: RelatedWarlord[],
  role: RelativeRole,
): RelatedWarlord['warlord'][] {
  return relatedWarlords
    .filter(({ relation: { kind, fromId }, warlord }) =>
      role === 'child'
        ? kind === 'spouse'
        : role === 'parent' && kind === 'parentChild' && fromId === warlord.id,
    )
    .map(({ warlord }) => warlord);
}
