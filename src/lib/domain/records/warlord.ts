import { z } from 'zod';

import {
  createRowListSchema,
  fetchableRecordShape,
  histDateSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
  yearSchema,
} from '../fieldSchemas';
import { getHistDateSortKey, isHistDateBefore } from '../histDate';
import { encodeIssue } from '../validationIssue';
import type { RecordDefinition } from './recordDefinition';

export const ALIAS_TYPES = ['childhood', 'common', 'formal', 'posthumous', 'other'] as const;

const aliasSchema = z.object({
  id: z.string(),
  type: z.enum(ALIAS_TYPES),
  name: shortTextSchema,
  kana: shortTextSchema,
  fromYear: yearSchema,
});

function isBlankAlias({ name, kana, fromYear }: Alias): boolean {
  return name === '' && kana === '' && fromYear === null;
}

const warlordSchema = z
  .object({
    ...fetchableRecordShape,
    name: nameSchema,
    clan: shortTextSchema,
    birthDate: histDateSchema,
    deathDate: histDateSchema,
    aliases: createRowListSchema(aliasSchema, 'name', isBlankAlias),
    summary: longTextSchema,
    memo: longTextSchema,
  })
  .superRefine(({ birthDate, deathDate }, context) => {
    if (!birthDate || !deathDate) return;
    if (deathDate.year < birthDate.year) {
      const message = encodeIssue('deathYearBeforeBirthYear', birthDate.year);
      context.addIssue({ code: 'custom', path: ['deathDate'], message });
    } else if (isHistDateBefore(deathDate, birthDate)) {
      context.addIssue({ code: 'custom', path: ['deathDate'], message: 'deathBeforeBirth' });
    }
  });

export type Alias = z.output<typeof aliasSchema>;
export type Warlord = z.output<typeof warlordSchema>;
export type WarlordInput = z.input<typeof warlordSchema>;

export const warlordDefinition: RecordDefinition<Warlord, WarlordInput> = {
  schema: warlordSchema,
  create: (identity, name) => ({
    ...identity,
    name,
    kana: '',
    clan: '',
    birthDate: null,
    deathDate: null,
    aliases: [],
    summary: '',
    memo: '',
    tagIds: [],
    fetchedFrom: null,
  }),
  describe: (warlord) => ({
    name: warlord.name,
    kana: warlord.kana,
    fetchedFrom: warlord.fetchedFrom,
    keywords: [...warlord.aliases.flatMap((alias) => [alias.name, alias.kana]), warlord.clan],
    proseTexts: [warlord.summary, warlord.memo],
    dateKey: warlord.birthDate && getHistDateSortKey(warlord.birthDate),
    timelineDates: { birth: warlord.birthDate, death: warlord.deathDate },
  }),
  getName: (warlord) => warlord.name,
  getLinkedIds: () => [],
  removeLinks: (warlord) => warlord,
};

/** Orders names as a life went: childhood name, undated names, dated names, posthumous name. */
export function sortAliases<Item extends Pick<Alias, 'type' | 'fromYear'>>(
  aliases: Item[],
): Item[] {
  const getRank = ({ type, fromYear }: Item): number => {
    if (type === 'posthumous') return Number.MAX_SAFE_INTEGER;
    if (type === 'childhood') return -1;
    return fromYear ?? 0;
  };
  return [...aliases].sort((first, second) => getRank(first) - getRank(second));
}
