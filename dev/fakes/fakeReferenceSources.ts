import { matchesSearchTerms, parseSearchQuery } from '@/lib/domain/search';
import { getEntryName, type ReferenceRecord, type WorkEntry } from '@/lib/reference/entries';
import { REQUEST_TIMEOUT_MS } from '@/lib/reference/requests';
import type { BookSource, ReferenceCatalog } from '@/lib/services/ReferenceServices';

import { FAKE_RECORDS, FAKE_WORKS, getFakeRecord } from './fakeReferenceData';

/** `slowOnce` and `errorOnce` affect the first search only, so that Retry succeeds. */
export const FAKE_MODES = ['fake', 'empty', 'slow', 'slowOnce', 'error', 'errorOnce'] as const;

export type FakeMode = (typeof FAKE_MODES)[number];

const SLOW_RESPONSE_MS = REQUEST_TIMEOUT_MS + 2000;

/** Returns a function that answers with the given matches, or fails as `mode` says. */
function createResponder(mode: FakeMode): <Match>(matches: Match[]) => Promise<Match[]> {
  let requestCount = 0;
  return async (matches) => {
    const isFirstRequest = requestCount++ === 0;
    if (mode === 'error' || (mode === 'errorOnce' && isFirstRequest)) {
      throw new Error(`Simulated failure: mode=${mode}`);
    }
    if (mode === 'slow' || (mode === 'slowOnce' && isFirstRequest)) {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    return mode === 'empty' ? [] : matches;
  };
}

function isMatch(entry: ReferenceRecord['entry'], query: string): boolean {
  const texts = [getEntryName(entry), entry.kana, entry.nameEnglish];
  return matchesSearchTerms(texts, parseSearchQuery(query));
}

export function createFakeCatalog(mode: FakeMode = 'fake'): ReferenceCatalog {
  const respond = createResponder(mode);
  return {
    search: (kind, name) =>
      respond(FAKE_RECORDS.filter((record) => record.kind === kind && isMatch(record.entry, name))),
    get: async (id) => getFakeRecord(id),
  };
}

export function createFakeBookSource(mode: FakeMode = 'fake'): BookSource {
  const respond = createResponder(mode);
  const isWorkMatch = (work: WorkEntry, query: string): boolean =>
    work.isbn === query.replaceAll('-', '') || isMatch(work, query);
  return {
    searchByTitleOrIsbn: (query) => respond(FAKE_WORKS.filter((work) => isWorkMatch(work, query))),
  };
}
