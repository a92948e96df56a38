import { randomUUID } from 'node:crypto';

import type { EditorContent } from '@/lib/domain/draft';
import { createNotebook, type Notebook } from '@/lib/domain/notebook';
import type { RecordByKind } from '@/lib/domain/records/recordDefinitions';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import { createI18n } from '@/lib/i18n/createI18n';
import type { Language } from '@/lib/i18n/resources';
import type { ReferenceRecord } from '@/lib/reference/entries';
import { requestLinkedRecords } from '@/lib/reference/requests';
import { applyReview } from '@/lib/reference/review/applyReview';
import {
  buildReview,
  type Review,
  type ReviewChoices,
  type ReviewInput,
} from '@/lib/reference/review/buildReview';
import { readNotebookState, type NotebookState } from '@/lib/reference/review/readNotebookState';

import { buildRecord } from '../fakes/buildRecords';
import { createFakeBookSource, createFakeCatalog } from '../fakes/fakeReferenceSources';
import { createTestDatabase } from './createTestDatabase';

const TRANSLATORS = { en: createI18n('en').t, ja: createI18n('ja').t };

const EMPTY_NOTEBOOK_STATE: NotebookState = {
  isStored: false,
  matchesByReferenceId: new Map(),
  recordsById: new Map(),
  pendingIds: new Set(),
  storedRelations: [],
  descendantIds: new Set(),
};

type Content = EditorContent<LinkableKind>;

interface ReviewOptions extends Partial<ReviewChoices> {
  language?: Language;
}

export type ReviewResult = Review & { appliedContent: Content };

/** The content of an editor whose record has the id `form`, unless `fields` gives another. */
export function buildContent<Kind extends LinkableKind>(
  kind: Kind,
  name = '',
  fields: Partial<RecordByKind[Kind]> = {},
): Content {
  const values = buildRecord(kind, name, { id: 'form', ...fields });
  return { values, additions: createNotebook(), fetchedFields: [] };
}

function runReview(
  input: Omit<ReviewInput, 'localization' | 'createId'>,
  { language = 'en', ...choices }: ReviewOptions,
): ReviewResult {
  const localization = { t: TRANSLATORS[language], language };
  const fullInput = { ...input, localization, createId: randomUUID };
  const review = buildReview(fullInput, {
    script: 'japanese',
    checkedStates: {},
    rejectedReferenceIds: [],
    ...choices,
  });
  return { ...review, appliedContent: applyReview(fullInput, review) };
}

/** Reviews `record` for a blank form in an empty notebook, without opening a database. */
export function reviewForBlankForm(
  record: ReferenceRecord,
  linkedRecords: ReferenceRecord[],
  options: ReviewOptions,
): ReviewResult {
  const content = buildContent(record.kind);
  return runReview({ record, linkedRecords, content, notebook: EMPTY_NOTEBOOK_STATE }, options);
}

/** Reviews `record` for the editor's `content`. Its links resolve in the fake catalog. */
export async function reviewRecord(
  record: ReferenceRecord,
  content: Content,
  { notebook: storedNotebook, ...options }: ReviewOptions & { notebook?: Notebook } = {},
): Promise<ReviewResult> {
  const sources = { referenceCatalog: createFakeCatalog(), bookSource: createFakeBookSource() };
  const linkedRecords = await requestLinkedRecords(sources, record);
  const database = await createTestDatabase(storedNotebook);
  const notebook = await readNotebookState(database, record.kind, content, linkedRecords);
  await database.destroy();
  return runReview({ record, linkedRecords, content, notebook }, options);
}
