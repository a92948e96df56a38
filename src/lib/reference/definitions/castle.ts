import { formatCoordinates } from '@/lib/domain/coordinates';
import { yearSchema, type Period } from '@/lib/domain/fieldSchemas';
import { formatYearRange } from '@/lib/domain/formatHistDate';
import type { CastleInput } from '@/lib/domain/records/castle';
import { getNameKey } from '@/lib/domain/search';
import { joinCaption } from '@/lib/i18n/describeRecord';

import type { CastleEntry } from '../entries';
import { changeValues, proposeSummary, proposeText } from './proposals';
import type { FieldContext, FieldProposal, ReferenceDefinition } from './referenceDefinition';

type LordInput = CastleInput['lords'][number];

function proposeCoordinates(
  { lat, lng }: CastleEntry,
  values: CastleInput,
  { t }: FieldContext,
): FieldProposal {
  const isUnchanged = lat === Number(values.lat) && lng === Number(values.lng);
  return {
    id: 'coordinates',
    label: t('castles.coordinates'),
    text: lat === undefined || lng === undefined || isUnchanged ? '' : formatCoordinates(lat, lng),
    currentText: [values.lat, values.lng].filter(Boolean).join(', '),
    getChanges: () => ({ lat, lng }),
  };
}

function proposeFormerNames(
  entry: CastleEntry,
  values: CastleInput,
  { t, name }: FieldContext,
): FieldProposal {
  const currentKeys = new Set([name, ...values.formerNames].map(getNameKey));
  const names = entry.formerNames.filter((formerName) => !currentKeys.has(getNameKey(formerName)));
  return {
    id: 'formerNames',
    label: t('castles.formerNames'),
    text: joinCaption(names),
    currentText: joinCaption(values.formerNames),
    isAdditive: true,
    getChanges: () => ({ formerNames: [...values.formerNames, ...names] }),
  };
}

function isUndated({ fromYear, toYear }: Pick<LordInput, 'fromYear' | 'toYear'>): boolean {
  return !fromYear && !toYear;
}

/** Tenures that only touch, such as 1576–1582 and 1582–1583, are different ones. */
function isSameTenure(lord: LordInput, period: Period): boolean {
  const fromYear = yearSchema.safeParse(lord.fromYear).data;
  const toYear = yearSchema.safeParse(lord.toYear).data;
  const start = fromYear ?? toYear;
  const end = toYear ?? fromYear;
  const otherStart = period.fromYear ?? period.toYear;
  const otherEnd = period.toYear ?? period.fromYear;
  if (!otherStart || !otherEnd) return true;
  if (!start || !end) return false;
  return start === otherStart || end === otherEnd || (start < otherEnd && otherStart < end);
}

export const castleReference: ReferenceDefinition<'castle'> = {
  getOtherNames: (entry) => entry.formerNames.map((name) => ({ name })),
  getKeywords: (entry) => [entry.location],
  getLinkedIds: (entry) => entry.lords.map(({ warlordId }) => warlordId),
  summarize: ({ id, name, kana, location, formerNames, topCastleNumber = null }) => ({
    kind: 'castle',
    id,
    name,
    kana,
    location,
    formerNames,
    topCastleNumber,
    isOnWishList: false,
    isMarkedVisited: false,
    visitCount: 0,
  }),
  proposeFields(entry, values, context) {
    const { t } = context;
    return [
      proposeText(values, 'location', t('castles.location'), entry.location),
      proposeCoordinates(entry, values, context),
      proposeSummary(values, entry.summary, context),
      proposeFormerNames(entry, values, context),
      proposeText(values, 'topCastleNumber', t('fetch.topCastleNumber'), entry.topCastleNumber),
    ];
  },
  proposeLinks: (entry, { values }, { t, language, createId, findRecordId }) =>
    entry.lords.map(({ warlordId: referenceId, fromYear = null, toYear = null }) => ({
      referenceId,
      groupTitle: t('castles.lords'),
      caption: formatYearRange(fromYear, toYear, language),
      isPresent: values.lords.some(
        (lord) =>
          lord.warlordId === findRecordId(referenceId) && isSameTenure(lord, { fromYear, toYear }),
      ),
      addLink: (content, warlordId) => {
        const { lords } = content.values;
        // A lord whom the user entered without years gets them, instead of a second row.
        const undatedLord = lords.find(
          (lord) => lord.warlordId === warlordId && isUndated(lord) && values.lords.includes(lord),
        );
        return changeValues(content, {
          lords: undatedLord
            ? lords.map((lord) => (lord === undatedLord ? { ...lord, fromYear, toYear } : lord))
            : [...lords, { id: createId(), warlordId, fromYear, toYear }],
        });
      },
    })),
};
