import type { BattleInput } from '@/lib/domain/records/battle';

import { proposeEmptySides, proposeParticipants } from './battleSides';
import { changeValues, proposeDate, proposeSummary, proposeText } from './proposals';
import type { LinkContext, LinkProposal, ReferenceDefinition } from './referenceDefinition';

function proposeCastle(
  referenceId: string,
  { castleId }: BattleInput,
  { t, findRecordId, getRecordName }: LinkContext,
): LinkProposal<'battle'> {
  return {
    referenceId,
    groupTitle: t('battles.castle'),
    caption: '',
    isPresent: castleId === findRecordId(referenceId),
    currentText: castleId === null ? undefined : getRecordName(castleId),
    addLink: (content, recordId) => changeValues(content, { castleId: recordId }),
  };
}

export const battleReference: ReferenceDefinition<'battle'> = {
  getOtherNames: () => [],
  getKeywords: (entry) => [entry.place],
  getLinkedIds: ({ sides, castleId }) => [
    ...sides.flatMap(({ participants }) => participants.map(({ warlordId }) => warlordId)),
    ...(castleId ? [castleId] : []),
  ],
  summarize: ({ id, name, kana, date, endDate = null, place }) => ({
    kind: 'battle',
    id,
    name,
    kana,
    date,
    endDate,
    place,
    sideLabels: [],
  }),
  proposeFields(entry, values, context) {
    const { t, language } = context;
    return [
      proposeDate(values, 'date', t('records.date'), entry.date, language),
      proposeDate(values, 'endDate', t('battles.endDate'), entry.endDate, language),
      proposeText(values, 'place', t('battles.place'), entry.place),
      proposeText(values, 'outcome', t('battles.outcome'), entry.outcome[language]),
      proposeSummary(values, entry.summary, context),
      ...proposeEmptySides(entry, values, context),
    ];
  },
  proposeLinks: (entry, { values }, context) => [
    ...proposeParticipants(entry, values, context),
    ...(entry.castleId ? [proposeCastle(entry.castleId, values, context)] : []),
  ],
};
