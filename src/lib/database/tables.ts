import type { Diagram, DiagramNode } from '@/lib/domain/diagram';
import type { Identity } from '@/lib/domain/fieldSchemas';
import type { Battle, BattleParticipant } from '@/lib/domain/records/battle';
import type { Castle, CastleLord } from '@/lib/domain/records/castle';
import type { HistoricalEvent } from '@/lib/domain/records/event';
import type { JournalEntry, Photo } from '@/lib/domain/records/journalEntry';
import type { RecordKind } from '@/lib/domain/records/recordKind';
import type { Alias, Warlord } from '@/lib/domain/records/warlord';
import type { Work, WorkCharacter } from '@/lib/domain/records/work';
import type { Relation } from '@/lib/domain/relation';
import type { Tag } from '@/lib/domain/tag';
import type { TimelineKind } from '@/lib/domain/timeline';

type JsonText = string;
type BooleanInteger = number;

interface Positioned {
  position: number;
}

/** The columns that all record kinds share. The keys are derived from the record on each write. */
interface RecordRow extends Identity {
  kind: RecordKind;
  name: string;
  kana: string;
  fetchedFrom: string | null;
  nameKey: string;
  sortKey: string;
  indexLabel: string;
  dateKey: number;
  searchKey: string;
  textKey: string;
}

export interface Tables {
  records: RecordRow;
  timelineItems: {
    recordId: string;
    kind: TimelineKind;
    sortKey: number;
    year: number;
    readingKey: string;
  };
  tags: Tag & { key: string };
  recordTags: Positioned & { recordId: string; tagId: string };
  warlords: Pick<Warlord, 'id' | 'clan' | 'summary' | 'memo'> & {
    birthDate: JsonText | null;
    deathDate: JsonText | null;
  };
  aliases: Positioned & Alias & { warlordId: string };
  castles: Pick<
    Castle,
    'id' | 'location' | 'lat' | 'lng' | 'topCastleNumber' | 'summary' | 'memo'
  > & { formerNames: JsonText; isOnWishList: BooleanInteger; isMarkedVisited: BooleanInteger };
  castleLords: Positioned & CastleLord & { castleId: string };
  battles: Pick<Battle, 'id' | 'place' | 'castleId' | 'outcome' | 'summary' | 'memo'> & {
    date: JsonText | null;
    endDate: JsonText | null;
  };
  battleSides: Positioned & { id: string; battleId: string; label: string };
  battleParticipants: Positioned & BattleParticipant & { battleId: string; sideId: string };
  events: Pick<HistoricalEvent, 'id' | 'kind' | 'summary' | 'memo'> & { date: JsonText | null };
  eventWarlords: Positioned & { eventId: string; warlordId: string };
  works: Pick<Work, 'id' | 'type' | 'creator' | 'year' | 'isbn' | 'rating' | 'impressions'>;
  workCharacters: Positioned & WorkCharacter & { workId: string };
  journalEntries: Pick<JournalEntry, 'id' | 'type' | 'visitDate' | 'body'> & {
    histDate: JsonText | null;
  };
  journalLinks: Positioned & { entryId: string; recordId: string };
  photos: Positioned & Photo & { entryId: string };
  relations: Omit<Relation, 'periods'> & { periods: JsonText };
  diagrams: Omit<Diagram, 'nodes'>;
  diagramNodes: Positioned & DiagramNode & { diagramId: string };
  drafts: {
    key: string;
    kind: RecordKind;
    recordId: string | null;
    baseRecord: string;
    content: JsonText;
    updatedAt: string;
  };
}
