import { createIdentity } from '@/lib/domain/fieldSchemas';
import { normalizeIsbn } from '@/lib/domain/isbn';
import { workDefinition } from '@/lib/domain/records/work';

import { changeValues, proposeChoice, proposeText } from './proposals';
import type { ReferenceDefinition } from './referenceDefinition';

const DEFAULT_TYPE = workDefinition.create(createIdentity(''), '').type;

export const workReference: ReferenceDefinition<'work'> = {
  getOtherNames: () => [],
  getKeywords: (entry) => [entry.creator],
  getLinkedIds: (entry) => entry.characters.map(({ warlordId }) => warlordId),
  summarize: ({ id, title, kana, type, creator, year = null }) => ({
    kind: 'work',
    id,
    name: title,
    kana,
    type,
    creator,
    year,
    rating: null,
  }),
  // The entry's summary has no field: a work's only long text is the user's impressions.
  proposeFields: (entry, values, { t, isStored }) => [
    proposeChoice({
      name: 'type',
      label: t('works.type'),
      value: entry.type,
      currentValue: values.type,
      defaultValue: isStored ? null : DEFAULT_TYPE,
      getLabel: (type) => t(`records.workTypes.${type}`),
    }),
    proposeText(values, 'creator', t('works.creator'), entry.creator),
    proposeText(values, 'year', t('works.year'), entry.year),
    proposeText({ isbn: normalizeIsbn(values.isbn) }, 'isbn', t('works.isbn'), entry.isbn),
  ],
  proposeLinks: (entry, { values }, { t, findRecordId }) =>
    entry.characters.map(({ warlordId: referenceId, actorName = '' }) => ({
      referenceId,
      groupTitle: t('works.characters'),
      caption: actorName && t('warlords.playedBy', { name: actorName }),
      isPresent: values.characters.some(({ warlordId }) => warlordId === findRecordId(referenceId)),
      addLink: (content, warlordId) =>
        changeValues(content, {
          characters: [...content.values.characters, { warlordId, actorName }],
        }),
    })),
};
