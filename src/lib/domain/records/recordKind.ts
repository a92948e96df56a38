/** In dependency order: a record links only to kinds that come before its own. */
export const RECORD_KINDS = [
  'warlord',
  'castle',
  'battle',
  'event',
  'work',
  'journalEntry',
] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

export const LINKABLE_KINDS = ['warlord', 'castle', 'battle', 'event', 'work'] as const;

export type LinkableKind = (typeof LINKABLE_KINDS)[number];

export interface RecordLink<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  id: string;
}
