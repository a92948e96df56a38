// The format of reference data. A link holds the id of another entry, such as `warlord/織田信長`.

import type { HistDate } from '@/lib/domain/histDate';
import type { HistoricalEvent } from '@/lib/domain/records/event';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import type { Alias } from '@/lib/domain/records/warlord';
import type { Work } from '@/lib/domain/records/work';

export interface LocalizedText {
  en: string;
  ja: string;
}

interface EntryBase {
  id: string;
  kana: string;
  nameEnglish: string;
  summary?: LocalizedText;
  /** Each is `jawiki:<article title>`, `url:<address>` or the key of a data set. */
  sources: string[];
}

export interface TenureEntry {
  warlordId: string;
  fromYear?: number;
  toYear?: number;
}

export interface AliasEntry {
  type: Alias['type'];
  name: string;
  kana?: string;
  fromYear?: number;
}

export interface WarlordEntry extends EntryBase {
  name: string;
  clan?: string;
  birthDate?: HistDate;
  deathDate?: HistDate;
  aliases: AliasEntry[];
  parents: { warlordId: string; subtype: 'biological' | 'adoptive' }[];
  spouses: { warlordId: string; subtype?: 'principalWife' | 'concubine' }[];
  lords: TenureEntry[];
}

export interface CastleEntry extends EntryBase {
  name: string;
  location: string;
  lat?: number;
  lng?: number;
  topCastleNumber?: number;
  formerNames: string[];
  lords: TenureEntry[];
}

export interface SideEntry {
  label: LocalizedText;
  participants: { warlordId: string; role?: LocalizedText; defectedToSideIndex?: number }[];
}

export interface BattleEntry extends EntryBase {
  name: string;
  date: HistDate;
  endDate?: HistDate;
  place: string;
  outcome: LocalizedText;
  castleId?: string;
  sides: SideEntry[];
}

export interface EventEntry extends EntryBase {
  title: string;
  kind: HistoricalEvent['kind'];
  date: HistDate;
  warlordIds: string[];
}

export interface WorkEntry extends EntryBase {
  title: string;
  type: Work['type'];
  creator: string;
  year?: number;
  isbn?: string;
  characters: { warlordId: string; actorName?: string }[];
}

export interface EntryByKind {
  warlord: WarlordEntry;
  castle: CastleEntry;
  battle: BattleEntry;
  event: EventEntry;
  work: WorkEntry;
}

/** An entry with its kind. Events and works use `kind` and `type` for fields of their own. */
export type ReferenceRecord<Kind extends LinkableKind = LinkableKind> = {
  [Key in Kind]: { kind: Key; entry: EntryByKind[Key] };
}[Kind];

export function getEntryName(entry: EntryByKind[LinkableKind]): string {
  return 'title' in entry ? entry.title : entry.name;
}
