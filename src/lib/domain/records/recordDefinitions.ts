import { battleDefinition, type Battle, type BattleInput } from './battle';
import { castleDefinition, type Castle, type CastleInput } from './castle';
import { eventDefinition, type HistoricalEvent, type HistoricalEventInput } from './event';
import { journalEntryDefinition, type JournalEntry, type JournalEntryInput } from './journalEntry';
import type { RecordDefinition } from './recordDefinition';
import type { RecordKind } from './recordKind';
import { warlordDefinition, type Warlord, type WarlordInput } from './warlord';
import { workDefinition, type Work, type WorkInput } from './work';

export interface RecordByKind {
  warlord: Warlord;
  castle: Castle;
  battle: Battle;
  event: HistoricalEvent;
  work: Work;
  journalEntry: JournalEntry;
}

export interface InputByKind {
  warlord: WarlordInput;
  castle: CastleInput;
  battle: BattleInput;
  event: HistoricalEventInput;
  work: WorkInput;
  journalEntry: JournalEntryInput;
}

export const recordDefinitions: {
  [Kind in RecordKind]: RecordDefinition<RecordByKind[Kind], InputByKind[Kind]>;
} = {
  warlord: warlordDefinition,
  castle: castleDefinition,
  battle: battleDefinition,
  event: eventDefinition,
  work: workDefinition,
  journalEntry: journalEntryDefinition,
};
