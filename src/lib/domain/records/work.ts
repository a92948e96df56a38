import { z } from 'zod';

import {
  fetchableRecordShape,
  longTextSchema,
  nameSchema,
  shortTextSchema,
  yearSchema,
} from '../fieldSchemas';
import { isValidIsbn, normalizeIsbn } from '../isbn';
import type { RecordDefinition } from './recordDefinition';

export const WORK_TYPES = ['novel', 'drama', 'film', 'other'] as const;
export const MAX_RATING = 5;

const characterSchema = z.object({ warlordId: z.string(), actorName: shortTextSchema });

const workSchema = z.object({
  ...fetchableRecordShape,
  title: nameSchema,
  type: z.enum(WORK_TYPES),
  creator: shortTextSchema,
  year: yearSchema,
  isbn: shortTextSchema
    .overwrite(normalizeIsbn)
    .refine((isbn) => isbn === '' || isValidIsbn(isbn), 'invalidIsbn'),
  impressions: longTextSchema,
  rating: z.int().min(1).max(MAX_RATING).nullable(),
  characters: z.array(characterSchema),
});

export type WorkCharacter = z.output<typeof characterSchema>;
export type Work = z.output<typeof workSchema>;
export type WorkInput = z.input<typeof workSchema>;

export const workDefinition: RecordDefinition<Work, WorkInput> = {
  schema: workSchema,
  create: (identity, title) => ({
    ...identity,
    title,
    kana: '',
    type: 'novel',
    creator: '',
    year: null,
    isbn: '',
    impressions: '',
    rating: null,
    characters: [],
    tagIds: [],
    fetchedFrom: null,
  }),
  describe: (work) => ({
    name: work.title,
    kana: work.kana,
    fetchedFrom: work.fetchedFrom,
    keywords: [work.creator, work.isbn],
    proseTexts: [work.impressions, ...work.characters.map(({ actorName }) => actorName)],
    dateKey: null,
    timelineDates: {},
  }),
  getName: (work) => work.title,
  getLinkedIds: (work) => work.characters.map(({ warlordId }) => warlordId),
  removeLinks: (work, removedIds) => ({
    ...work,
    characters: work.characters.filter(({ warlordId }) => !removedIds.has(warlordId)),
  }),
};
