import type { RecordsByKind } from '../notebook';
import type { HistoricalEvent } from './event';
import type { EventSummary, RecordSummary, WorkSummary } from './recordSummary';
import type { Work } from './work';

export function summarizeEvent(event: HistoricalEvent): EventSummary {
  return { ...event, kind: 'event', name: event.title, eventKind: event.kind, warlordNames: [] };
}

export function summarizeWork(work: Work): WorkSummary {
  return { ...work, kind: 'work', name: work.title };
}

/** Returns summaries of records that a form will create, which the database cannot supply yet. */
export function summarizeNewRecords(records: RecordsByKind): RecordSummary[] {
  return [
    ...records.warlord.map((warlord) => ({ ...warlord, kind: 'warlord' as const })),
    ...records.castle.map((castle) => ({ ...castle, kind: 'castle' as const, visitCount: 0 })),
    ...records.battle.map((battle) => ({ ...battle, kind: 'battle' as const, sideLabels: [] })),
    ...records.event.map(summarizeEvent),
    ...records.work.map(summarizeWork),
  ];
}
