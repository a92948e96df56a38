import type { Identity } from '@/lib/domain/fieldSchemas';
import type { HistDate } from '@/lib/domain/histDate';
import { parseHistDate } from '@/lib/domain/parseHistDate';
import { recordDefinitions, type RecordByKind } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind } from '@/lib/domain/records/recordKind';
import type { Alias } from '@/lib/domain/records/warlord';
import { normalizeRelation, type Relation, type RelationKind } from '@/lib/domain/relation';
import type { Tag } from '@/lib/domain/tag';

const TIMESTAMP = '2026-01-01T12:00:00.000Z';

export function buildIdentity(id: string): Identity {
  return { id, createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
}

/** Builds a record whose id is its name, so that other records can link to it by that name. */
export function buildRecord<Kind extends RecordKind>(
  kind: Kind,
  name: string,
  fields: Partial<RecordByKind[Kind]> = {},
): RecordByKind[Kind] {
  return { ...recordDefinitions[kind].create(buildIdentity(name), name), ...fields };
}

export function buildTag(name: string): Tag {
  return { ...buildIdentity(`tag:${name}`), name };
}

export function buildAlias(name: string, fields: Partial<Alias> = {}): Alias {
  return { id: `alias:${name}`, type: 'formal', name, kana: '', fromYear: null, ...fields };
}

export function buildRelation(
  kind: RelationKind,
  fromId: string,
  toId: string,
  fields: Partial<Relation> = {},
): Relation {
  const identity = buildIdentity(`${kind}:${fromId}:${toId}`);
  return normalizeRelation({
    ...identity,
    kind,
    fromId,
    toId,
    subtype: null,
    label: '',
    periods: [],
    ...fields,
  });
}

export function buildDate(text: string | number): HistDate {
  const result = parseHistDate(String(text));
  if (!result.success) throw new Error(`Cannot parse date "${text}": ${result.errorCode}`);
  return result.date;
}
