import { createIdentity } from '@/lib/domain/fieldSchemas';
import { eventDefinition } from '@/lib/domain/records/event';

import { changeValues, proposeChoice, proposeDate, proposeSummary } from './proposals';
import type { ReferenceDefinition } from './referenceDefinition';

const DEFAULT_KIND = eventDefinition.create(createIdentity(''), '').kind;

export const eventReference: ReferenceDefinition<'event'> = {
  getOtherNames: () => [],
  getKeywords: () => [],
  getLinkedIds: (entry) => entry.warlordIds,
  summarize: ({ id, title, kana, date, kind }) => ({
    kind: 'event',
    id,
    name: title,
    kana,
    date,
    eventKind: kind,
    warlordNames: [],
  }),
  proposeFields(entry, values, context) {
    const { t, language, isStored } = context;
    return [
      proposeChoice({
        name: 'kind',
        label: t('events.kind'),
        value: entry.kind,
        currentValue: values.kind,
        defaultValue: isStored ? null : DEFAULT_KIND,
        getLabel: (kind) => t(`records.eventKinds.${kind}`),
      }),
      proposeDate(values, 'date', t('records.date'), entry.date, language),
      proposeSummary(values, entry.summary, context),
    ];
  },
  proposeLinks: (entry, { values }, { t, findRecordId }) =>
    entry.warlordIds.map((referenceId) => ({
      referenceId,
      groupTitle: t('events.people'),
      caption: '',
      isPresent: values.warlordIds.some((id) => id === findRecordId(referenceId)),
      addLink: (content, warlordId) =>
        changeValues(content, { warlordIds: [...content.values.warlordIds, warlordId] }),
    })),
};
