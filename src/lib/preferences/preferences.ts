import { z } from 'zod';

import { JOURNAL_ENTRY_TYPES } from '@/lib/domain/records/journalEntry';
import { TIMELINE_KINDS } from '@/lib/domain/timeline';
import type { KeyValueStorage } from '@/lib/services/Services';

const STORAGE_KEY = 'preferences';

/** A missing or unknown value becomes its default. */
const preferencesSchema = z.object({
  language: z.enum(['system', 'en', 'ja']).catch('system'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  warlordOrder: z.enum(['reading', 'date']).catch('reading'),
  placesSegment: z.enum(['castle', 'battle', 'event']).catch('castle'),
  timelineView: z.enum(['events', 'lifespans']).catch('events'),
  timelineKinds: z.array(z.enum(TIMELINE_KINDS)).catch([]),
  timelineTagId: z.string().nullable().catch(null),
  timelineWarlordId: z.string().nullable().catch(null),
  journalType: z.enum(JOURNAL_ENTRY_TYPES).nullable().catch(null),
  journalTagId: z.string().nullable().catch(null),
  hasSeenDiagramHint: z.boolean().catch(false),
  lastExportAt: z.string().nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferenceStore {
  getPreferences(): Preferences;
  updatePreferences(changes: Partial<Preferences>): void;
  subscribe(listener: () => void): () => void;
}

/** Preferences hold no notebook data, so a storage failure never keeps the app from working. */
export async function loadPreferenceStore(storage: KeyValueStorage): Promise<PreferenceStore> {
  const listeners = new Set<() => void>();
  let preferences = await storage
    .getItem(STORAGE_KEY)
    .then((json) => preferencesSchema.parse(JSON.parse(json ?? '{}')))
    .catch(() => preferencesSchema.parse({}));

  return {
    getPreferences: () => preferences,
    updatePreferences(changes) {
      preferences = { ...preferences, ...changes };
      listeners.forEach((listener) => listener());
      storage.setItem(STORAGE_KEY, JSON.stringify(preferences)).catch(() => undefined);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
