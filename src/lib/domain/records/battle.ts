import { z } from 'zod';

import {
  createRowListSchema,
  fetchableRecordShape,
  histDateSchema,
  longTextSchema,
  nameSchema,
  shortTextSchema,
} from '../fieldSchemas';
import { getHistDateSortKey, isHistDateBefore } from '../histDate';
import type { RecordDefinition } from './recordDefinition';

const participantSchema = z.object({
  id: z.string(),
  warlordId: z.string(),
  role: shortTextSchema,
  defectedToSideId: z.string().nullable(),
});

const sideSchema = z.object({
  id: z.string(),
  label: shortTextSchema,
  participants: z.array(participantSchema),
});

function isBlankSide({ label, participants }: BattleSide): boolean {
  return label === '' && participants.length === 0;
}

/** Clears each defection to a side that is not among `sides`. */
function dropStaleDefections(sides: BattleSide[]): BattleSide[] {
  return sides.map((side) => ({
    ...side,
    participants: side.participants.map((participant) =>
      sides.some(({ id }) => id === participant.defectedToSideId)
        ? participant
        : { ...participant, defectedToSideId: null },
    ),
  }));
}

const battleSchema = z
  .object({
    ...fetchableRecordShape,
    name: nameSchema,
    date: histDateSchema,
    endDate: histDateSchema,
    place: shortTextSchema,
    castleId: z.string().nullable(),
    outcome: longTextSchema,
    sides: createRowListSchema(sideSchema, 'label', isBlankSide).transform(dropStaleDefections),
    summary: longTextSchema,
    memo: longTextSchema,
  })
  .superRefine(({ date, endDate }, context) => {
    if (endDate && !date) {
      context.addIssue({ code: 'custom', path: ['date'], message: 'startDateRequired' });
    } else if (endDate && date && isHistDateBefore(endDate, date)) {
      context.addIssue({ code: 'custom', path: ['endDate'], message: 'endBeforeStart' });
    }
  });

export type BattleParticipant = z.output<typeof participantSchema>;
export type BattleSide = z.output<typeof sideSchema>;
export type Battle = z.output<typeof battleSchema>;
export type BattleInput = z.input<typeof battleSchema>;

export function getParticipantIds(battle: Pick<Battle, 'sides'>): string[] {
  return battle.sides.flatMap((side) => side.participants.map(({ warlordId }) => warlordId));
}

export const battleDefinition: RecordDefinition<Battle, BattleInput> = {
  schema: battleSchema,
  create: (identity, name) => ({
    ...identity,
    name,
    kana: '',
    date: null,
    endDate: null,
    place: '',
    castleId: null,
    outcome: '',
    sides: [],
    summary: '',
    memo: '',
    tagIds: [],
    fetchedFrom: null,
  }),
  describe: (battle) => ({
    name: battle.name,
    kana: battle.kana,
    fetchedFrom: battle.fetchedFrom,
    keywords: [battle.place],
    proseTexts: [battle.summary, battle.outcome, battle.memo],
    dateKey: battle.date && getHistDateSortKey(battle.date),
    timelineDates: { battle: battle.date },
  }),
  getName: (battle) => battle.name,
  getLinkedIds: (battle) => [
    ...getParticipantIds(battle),
    ...(battle.castleId === null ? [] : [battle.castleId]),
  ],
  removeLinks: (battle, removedIds) => ({
    ...battle,
    castleId: battle.castleId !== null && removedIds.has(battle.castleId) ? null : battle.castleId,
    sides: battle.sides.map((side) => ({
      ...side,
      participants: side.participants.filter(({ warlordId }) => !removedIds.has(warlordId)),
    })),
  }),
};

/** Removes a side, and with it every defection to that side. */
export function removeSide(sides: BattleSide[], sideId: string): BattleSide[] {
  return dropStaleDefections(sides.filter((side) => side.id !== sideId));
}
