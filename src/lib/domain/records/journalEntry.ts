import { z } from 'zod';

import { toCalendarDate } from '../calendarDate';
import { histDateSchema, identityShape, longTextSchema, nameSchema } from '../fieldSchemas';
import type { RecordDefinition } from './recordDefinition';
import { LINKABLE_KINDS } from './recordKind';

export const JOURNAL_ENTRY_TYPES = ['siteVisit', 'reading', 'viewing'] as const;
/** Limits adding only: an entry that a backup merge left with more photos can still be saved. */
export const MAX_PHOTO_COUNT = 10;

export type JournalEntryType = (typeof JOURNAL_ENTRY_TYPES)[number];

/** File names are immutable and relative to the photo directory; `fileName` identifies a photo. */
const photoSchema = z.object({
  fileName: z.string(),
  byteCount: z.int(),
  sha256: z.string(),
  width: z.int(),
  height: z.int(),
  thumbnailFileName: z.string(),
});

const journalEntrySchema = z.object({
  ...identityShape,
  title: nameSchema,
  type: z.enum(JOURNAL_ENTRY_TYPES),
  visitDate: z.iso.date('invalidVisitDate'),
  histDate: histDateSchema,
  body: longTextSchema,
  photos: z.array(photoSchema),
  links: z.array(z.object({ kind: z.enum(LINKABLE_KINDS), id: z.string() })),
  tagIds: z.array(z.string()),
});

export type Photo = z.output<typeof photoSchema>;
export type JournalEntry = z.output<typeof journalEntrySchema>;
export type JournalEntryInput = z.input<typeof journalEntrySchema>;

export const journalEntryDefinition: RecordDefinition<JournalEntry, JournalEntryInput> = {
  schema: journalEntrySchema,
  create: (identity, title) => ({
    ...identity,
    title,
    type: 'siteVisit',
    visitDate: toCalendarDate(new Date(identity.createdAt)),
    histDate: null,
    body: '',
    photos: [],
    links: [],
    tagIds: [],
  }),
  describe: (entry) => ({
    name: entry.title,
    kana: '',
    fetchedFrom: null,
    keywords: [],
    proseTexts: [entry.body],
    dateKey: Number(entry.visitDate.replaceAll('-', '')),
    timelineDates: { journalEntry: entry.histDate },
  }),
  getName: (entry) => entry.title,
  getLinkedIds: (entry) => entry.links.map((link) => link.id),
  removeLinks: (entry, removedIds) => ({
    ...entry,
    links: entry.links.filter((link) => !removedIds.has(link.id)),
  }),
};
