import type { LinkableKind } from '@/lib/domain/records/recordKind';
import type { ReferenceServices } from '@/lib/services/ReferenceServices';

import { referenceDefinitions } from './definitions/referenceDefinitions';
import type { ReferenceRecord } from './entries';

export const REQUEST_TIMEOUT_MS = 10_000;

type Sources = Pick<ReferenceServices, 'referenceCatalog' | 'bookSource'>;

export class RequestTimeoutError extends Error {
  constructor() {
    super(`No reference data within timeoutMs=${REQUEST_TIMEOUT_MS}`);
  }
}

/** A response that arrives after the timeout is dropped. */
function applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new RequestTimeoutError()), REQUEST_TIMEOUT_MS);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export async function requestMatches(
  { referenceCatalog, bookSource }: Sources,
  kind: LinkableKind,
  query: string,
): Promise<ReferenceRecord[]> {
  if (kind !== 'work') return applyTimeout(referenceCatalog.search(kind, query));
  const works = await applyTimeout(bookSource.searchByTitleOrIsbn(query));
  return works.map((entry) => ({ kind, entry }));
}

/** Returns each warlord and castle that `record` links to, once. */
export async function requestLinkedRecords<Kind extends LinkableKind>(
  { referenceCatalog }: Sources,
  { kind, entry }: ReferenceRecord<Kind>,
): Promise<ReferenceRecord[]> {
  const ids = new Set(referenceDefinitions[kind].getLinkedIds(entry));
  return applyTimeout(Promise.all([...ids].map((id) => referenceCatalog.get(id))));
}
