import { createNotebook, type Notebook } from '@/lib/domain/notebook';

import type { ContentLists } from './version1';

type NotebookLists = Omit<ContentLists, 'files' | 'missingFiles'>;

export function convertToLists({ records, tags, relations, diagrams }: Notebook): NotebookLists {
  return {
    warlords: records.warlord,
    castles: records.castle,
    battles: records.battle,
    events: records.event,
    works: records.work,
    journalEntries: records.journalEntry,
    tags,
    relations,
    diagrams,
  };
}

export function convertToNotebook(lists: NotebookLists): Notebook {
  return createNotebook({
    warlord: lists.warlords,
    castle: lists.castles,
    battle: lists.battles,
    event: lists.events,
    work: lists.works,
    journalEntry: lists.journalEntries,
    tags: lists.tags,
    relations: lists.relations,
    diagrams: lists.diagrams,
  });
}
