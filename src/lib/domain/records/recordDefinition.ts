import type { z } from 'zod';

import type { Identity } from '../fieldSchemas';
import type { HistDate } from '../histDate';
import type { TimelineKind } from '../timeline';

/** What lists, search and the timeline need to know about a record of any kind. */
export interface RecordDescription {
  name: string;
  kana: string;
  fetchedFrom: string | null;
  /** Texts besides `name` and `kana` that a list's search box matches. */
  keywords: string[];
  /** Long texts that only full-text search matches. */
  proseTexts: string[];
  /** Position in date order; null sorts last. */
  dateKey: number | null;
  timelineDates: Partial<Record<TimelineKind, HistDate | null>>;
}

/** The rules of one record kind. `Input` is what its form holds, `Output` what is stored. */
export interface RecordDefinition<Output, Input> {
  schema: z.ZodType<Output, Input>;
  create: (identity: Identity, name: string) => Output & Input;
  describe: (record: Output) => RecordDescription;
  getName: (values: Input) => string;
  getLinkedIds: (values: Input) => string[];
  removeLinks: (values: Input, removedIds: ReadonlySet<string>) => Input;
}
