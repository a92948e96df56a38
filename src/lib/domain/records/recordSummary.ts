import type { Battle } from './battle';
import type { Castle } from './castle';
import type { HistoricalEvent } from './event';
import type { JournalEntry } from './journalEntry';
import type { RecordKind } from './recordKind';
import type { Alias, Warlord } from './warlord';
import type { Work } from './work';

interface SummaryBase<Kind extends RecordKind> {
  kind: Kind;
  id: string;
  name: string;
  kana: string;
}

export type WarlordSummary = SummaryBase<'warlord'> &
  Pick<Warlord, 'clan' | 'birthDate' | 'deathDate'> & { aliases: Alias[] };

export type CastleSummary = SummaryBase<'castle'> &
  Pick<
    Castle,
    'location' | 'formerNames' | 'topCastleNumber' | 'isOnWishList' | 'isMarkedVisited'
  > & { visitCount: number };

export type BattleSummary = SummaryBase<'battle'> &
  Pick<Battle, 'date' | 'endDate' | 'place'> & { sideLabels: string[] };

export type EventSummary = SummaryBase<'event'> &
  Pick<HistoricalEvent, 'date'> & { eventKind: HistoricalEvent['kind']; warlordNames: string[] };

export type WorkSummary = SummaryBase<'work'> & Pick<Work, 'type' | 'creator' | 'year' | 'rating'>;

export type JournalEntrySummary = SummaryBase<'journalEntry'> &
  Pick<JournalEntry, 'type' | 'visitDate' | 'histDate'>;

/** What a row or a link shows of a record: no long text, so a page of them loads quickly. */
export interface SummaryByKind {
  warlord: WarlordSummary;
  castle: CastleSummary;
  battle: BattleSummary;
  event: EventSummary;
  work: WorkSummary;
  journalEntry: JournalEntrySummary;
}

export type RecordSummary = SummaryByKind[RecordKind];
