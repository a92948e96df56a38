import { createNotebook, type Notebook } from '@/lib/domain/notebook';
import type { Language } from '@/lib/i18n/resources';

import { buildTag } from '../buildRecords';
import { createSampleEntries, createSampleWorks } from './sampleJournal';
import { createSampleBattles, createSampleCastles, createSampleEvents } from './samplePlaces';
import { createSampleDiagrams, createSampleRelations } from './sampleRelations';
import { createSampleWarlords, type Localize } from './sampleWarlords';

/** A small notebook as a fan who writes in `language` might keep it. Record ids are their names. */
export function createSampleNotebook(language: Language = 'en'): Notebook {
  const localize: Localize = (en, ja) => (language === 'ja' ? ja : en);
  const unifierTag = buildTag(localize('Unifiers', '三英傑'));
  const tripTag = buildTag(localize('trip', '城めぐり'));
  return createNotebook({
    tags: [unifierTag, tripTag],
    warlord: createSampleWarlords(localize, unifierTag.id),
    castle: createSampleCastles(localize),
    battle: createSampleBattles(localize),
    event: createSampleEvents(localize),
    work: createSampleWorks(localize),
    journalEntry: createSampleEntries(localize, tripTag.id),
    relations: createSampleRelations(),
    diagrams: createSampleDiagrams(localize),
  });
}
