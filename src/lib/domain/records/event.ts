import { z } from 'zod';

import { fetchableRecordShape, histDateSchema, longTextSchema, nameSchema } from '../fieldSchemas';
import { getHistDateSortKey } from '../histDate';
import type { RecordDefinition } from './recordDefinition';

export const EVENT_KINDS = ['policy', 'incident', 'other'] as const;

const eventSchema = z.object({
  ...fetchableRecordShape,
  title: nameSchema,
  kind: z.enum(EVENT_KINDS),
  date: histDateSchema,
  warlordIds: z.array(z.string()),
  summary: longTextSchema,
  memo: longTextSchema,
});

export type HistoricalEvent = z.output<typeof eventSchema>;
export type HistoricalEventInput = z.input<typeof eventSchema>;

export const eventDefinition: RecordDefinition<HistoricalEvent, HistoricalEventInput> = {
  schema: eventSchema,
  create: (identity, title) => ({
    ...identity,
    title,
    kana: '',
    kind: 'incident',
    date: null,
    warlordIds: [],
    summary: '',
    memo: '',
    tagIds: [],
    fetchedFrom: null,
  }),
  describe: (event) => ({
    name: event.title,
    kana: event.kana,
    fetchedFrom: event.fetchedFrom,
    keywords: [],
    proseTexts: [event.summary, event.memo],
    dateKey: event.date && getHistDateSortKey(event.date),
    timelineDates: { event: event.date },
  }),
  getName: (event) => event.title,
  getLinkedIds: (event) => event.warlordIds,
  removeLinks: (event, removedIds) => ({
    ...event,
    warlordIds: event.warlordIds.filter((id) => !removedIds.has(id)),
  }),
};
