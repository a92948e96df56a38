import type { Period } from './fieldSchemas';
import type {
  BattleSummary,
  CastleSummary,
  EventSummary,
  WarlordSummary,
  WorkSummary,
} from './records/recordSummary';
import type { Relation } from './relation';

export interface Lordship extends Period {
  id: string;
  castle: CastleSummary;
}

export interface Participation {
  id: string;
  battle: BattleSummary;
  sideLabel: string;
  role: string;
  defectedToLabel: string | null;
}

export interface RelatedWarlord {
  relation: Relation;
  /** The warlord at the other end of `relation`. */
  warlord: WarlordSummary;
}

/** The records that link to one warlord. Castles, battles and events are in date order. */
export interface WarlordLinks {
  lordships: Lordship[];
  participations: Participation[];
  events: EventSummary[];
  appearances: { work: WorkSummary; actorName: string }[];
  relatedWarlords: RelatedWarlord[];
}
