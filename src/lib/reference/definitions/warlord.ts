import type { Alias, WarlordInput } from '@/lib/domain/records/warlord';
import { getNameKey } from '@/lib/domain/search';
import { joinCaption } from '@/lib/i18n/describeRecord';

import type { AliasEntry, WarlordEntry } from '../entries';
import { proposeDate, proposeSummary, proposeText } from './proposals';
import type { FieldContext, FieldProposal, ReferenceDefinition } from './referenceDefinition';
import { proposeRelations } from './warlordRelations';

function createAlias({ type, name, kana = '', fromYear }: AliasEntry, id: string): Alias {
  return { id, type, name, kana, fromYear: fromYear ?? null };
}

/** A warlord who is saved under another name, such as a romanised one, keeps the usual name too. */
function proposeAliases(
  entry: WarlordEntry,
  values: WarlordInput,
  { t, name, createId }: FieldContext,
): FieldProposal {
  const currentNames = values.aliases.map((alias) => alias.name);
  const currentKeys = new Set([name, ...currentNames].map(getNameKey));
  const isNameAmongAliases = entry.aliases.some((alias) => alias.name === entry.name);
  const usualName: AliasEntry = { type: 'other', name: entry.name, kana: entry.kana };
  const aliases = (isNameAmongAliases ? entry.aliases : [usualName, ...entry.aliases]).filter(
    (alias) => !currentKeys.has(getNameKey(alias.name)),
  );
  return {
    id: 'aliases',
    label: t('warlords.aliases'),
    text: joinCaption(aliases.map((alias) => alias.name)),
    currentText: joinCaption(currentNames),
    isAdditive: true,
    getChanges: () => ({
      aliases: [...values.aliases, ...aliases.map((alias) => createAlias(alias, createId()))],
    }),
  };
}

export const warlordReference: ReferenceDefinition<'warlord'> = {
  getOtherNames: (entry) => entry.aliases,
  getKeywords: () => [],
  getLinkedIds: ({ parents, spouses, lords }) =>
    [...parents, ...spouses, ...lords].map(({ warlordId }) => warlordId),
  summarize: ({ id, name, kana, clan = '', birthDate = null, deathDate = null, aliases }) => ({
    kind: 'warlord',
    id,
    name,
    kana,
    clan,
    birthDate,
    deathDate,
    aliases: aliases.map((alias) => createAlias(alias, alias.name)),
  }),
  proposeFields(entry, values, context) {
    const { t, language } = context;
    return [
      proposeDate(values, 'birthDate', t('warlords.born'), entry.birthDate, language),
      proposeDate(values, 'deathDate', t('warlords.died'), entry.deathDate, language),
      proposeAliases(entry, values, context),
      proposeSummary(values, entry.summary, context),
      proposeText(values, 'clan', t('warlords.clan'), entry.clan),
    ];
  },
  proposeLinks: proposeRelations,
};
