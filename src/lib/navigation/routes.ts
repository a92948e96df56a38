import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { InputByKind } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind } from '@/lib/domain/records/recordKind';

export interface EditorParams<Kind extends RecordKind> {
  /** The record to edit; a new record if omitted. */
  id?: string;
  /** The name of a new record. */
  name?: string;
  /** Further values of a new record. */
  initialValues?: Partial<InputByKind[Kind]>;
  /** Resumes the draft without asking, because the user has just agreed to. */
  shouldResumeDraft?: boolean;
}

export type TabParamList = {
  Warlords: undefined;
  Places: undefined;
  Diagrams: undefined;
  Journal: undefined;
  Timeline: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  WarlordDetail: { id: string };
  WarlordEditor: EditorParams<'warlord'>;
  WarlordLife: { id: string };
  CastleDetail: { id: string };
  CastleEditor: EditorParams<'castle'>;
  CastleChecklist: { listIndex: number };
  BattleDetail: { id: string };
  BattleEditor: EditorParams<'battle'>;
  EventDetail: { id: string };
  EventEditor: EditorParams<'event'>;
  WorkDetail: { id: string };
  WorkEditor: EditorParams<'work'>;
  JournalEntryDetail: { id: string };
  JournalEntryEditor: EditorParams<'journalEntry'>;
  PhotoViewer: { entryId: string; photoIndex: number };
  Diagram: { diagramId: string; focusWarlordId?: string };
  Search: undefined;
  Settings: undefined;
  Tags: undefined;
  TagRecords: { tagId: string };
  Backup: { shouldStartExport: boolean } | undefined;
  RestorePoints: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export const RECORD_ROUTES = {
  warlord: { detail: 'WarlordDetail', editor: 'WarlordEditor' },
  castle: { detail: 'CastleDetail', editor: 'CastleEditor' },
  battle: { detail: 'BattleDetail', editor: 'BattleEditor' },
  event: { detail: 'EventDetail', editor: 'EventEditor' },
  work: { detail: 'WorkDetail', editor: 'WorkEditor' },
  journalEntry: { detail: 'JournalEntryDetail', editor: 'JournalEntryEditor' },
} as const satisfies Record<RecordKind, Record<string, keyof RootParamList>>;
