import type { BattleInput, BattleParticipant, BattleSide } from '@/lib/domain/records/battle';
import { getNameKey } from '@/lib/domain/search';
import { joinCaption } from '@/lib/i18n/describeRecord';

import { createLazy } from '../createLazy';
import type { BattleEntry, SideEntry } from '../entries';
import { changeValues } from './proposals';
import type { FieldContext, FieldProposal, LinkContext, LinkProposal } from './referenceDefinition';

function findSideByLabel(sides: BattleSide[], { label }: SideEntry): BattleSide | undefined {
  const labelKeys = [label.en, label.ja].map(getNameKey);
  return sides.find((side) => labelKeys.includes(getNameKey(side.label)));
}

/**
 * Returns the form's side for each side of `entry`: the one with the same label, or else the one
 * that shares the most warlords with it, whatever the user calls it.
 */
function matchSides(
  entry: BattleEntry,
  sides: BattleSide[],
  { findRecordId }: LinkContext,
): (BattleSide | undefined)[] {
  const matchedSides = entry.sides.map((sideEntry) => findSideByLabel(sides, sideEntry));
  const overlaps = entry.sides.flatMap(({ participants }, index) => {
    const ids = new Set(participants.map(({ warlordId }) => findRecordId(warlordId)));
    return sides.map((side) => ({
      index,
      side,
      sharedCount: side.participants.filter(({ warlordId }) => ids.has(warlordId)).length,
    }));
  });
  overlaps.sort((first, second) => second.sharedCount - first.sharedCount);
  for (const { index, side, sharedCount } of overlaps) {
    if (sharedCount > 0 && !matchedSides.includes(side)) matchedSides[index] ??= side;
  }
  return matchedSides;
}

function includeSide(sides: BattleSide[], side: BattleSide): BattleSide[] {
  return sides.some(({ id }) => id === side.id) ? sides : [...sides, side];
}

function addParticipant(
  sides: BattleSide[],
  sideId: string,
  participant: BattleParticipant,
): BattleSide[] {
  return sides.map((side) =>
    side.id === sideId ? { ...side, participants: [...side.participants, participant] } : side,
  );
}

/** A side without a named warlord, such as an uprising, has no link that would bring it along. */
export function proposeEmptySides(
  entry: BattleEntry,
  values: BattleInput,
  { t, language, createId }: FieldContext,
): FieldProposal<BattleInput>[] {
  // A form with as many sides as the entry probably has this one under another label.
  const hasAllSides = values.sides.length >= entry.sides.length;
  const currentText = hasAllSides ? joinCaption(values.sides.map(({ label }) => label)) : '';
  return entry.sides
    .filter((side) => side.participants.length === 0 && !findSideByLabel(values.sides, side))
    .map((side) => ({
      id: `side:${side.label.en}`,
      label: t('fetch.side'),
      text: side.label[language],
      currentText,
      isAdditive: true,
      // A defection to this side may have created it during the same Apply.
      getChanges: ({ sides }) => ({
        sides: findSideByLabel(sides, side)
          ? sides
          : [...sides, { id: createId(), label: side.label[language], participants: [] }],
      }),
    }));
}

/** A warlord whom the user has placed on any side stays there, as entered. */
export function proposeParticipants(
  entry: BattleEntry,
  values: BattleInput,
  context: LinkContext,
): LinkProposal<'battle'>[] {
  const { t, language, createId, findRecordId } = context;
  const presentIds = new Set<string | undefined>(
    values.sides.flatMap(({ participants }) => participants.map(({ warlordId }) => warlordId)),
  );
  const matchedSides = matchSides(entry, values.sides, context);
  const targets = entry.sides.map(({ label, participants }, index) => ({
    participants,
    label: matchedSides[index]?.label || label[language],
    getSide: createLazy(
      (): BattleSide =>
        matchedSides[index] ?? { id: createId(), label: label[language], participants: [] },
    ),
  }));

  return targets.flatMap(({ participants, label, getSide }) =>
    participants.map(({ warlordId: referenceId, role, defectedToSideIndex }) => {
      const defection = defectedToSideIndex === undefined ? null : targets[defectedToSideIndex];
      return {
        referenceId,
        groupTitle: label,
        caption: joinCaption([
          role?.[language],
          defection && t('warlords.defection', { side: defection.label }),
        ]),
        isPresent: presentIds.has(findRecordId(referenceId)),
        addLink: (content, warlordId) => {
          const requiredSides = defection ? [getSide(), defection.getSide()] : [getSide()];
          const sides = requiredSides.reduce(includeSide, content.values.sides);
          const participant = {
            id: createId(),
            warlordId,
            role: role?.[language] ?? '',
            defectedToSideId: defection?.getSide().id ?? null,
          };
          return changeValues(content, { sides: addParticipant(sides, getSide().id, participant) });
        },
      };
    }),
  );
}
