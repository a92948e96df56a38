import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { readResumableDraft, type ResumableDraft } from '@/lib/database/repositories/drafts';
import { readRecord } from '@/lib/database/repositories/records';
import { createIdentity } from '@/lib/domain/fieldSchemas';
import {
  recordDefinitions,
  type InputByKind,
  type RecordByKind,
} from '@/lib/domain/records/recordDefinitions';
import type { RecordKind } from '@/lib/domain/records/recordKind';
import type { EditorParams } from '@/lib/navigation/routes';

import { useDatabaseQuery } from '../useDatabaseQuery';
import { useServices } from '../useServices';

/** What an editor starts from. */
export interface EditorSeed<Kind extends RecordKind> {
  kind: Kind;
  /** The record that the editor was opened for, or null for a new one. */
  recordId: string | null;
  values: InputByKind[Kind];
  /** Null for a new record, and for the draft of a deleted one. */
  storedRecord: RecordByKind[Kind] | null;
  draft: ResumableDraft<Kind> | null;
}

/** Loads once for each editor. The data is null if the record is deleted and has no draft. */
export function useEditorSeed<Kind extends RecordKind>(
  kind: Kind,
  { id, name = '', initialValues }: EditorParams<Kind>,
): UseQueryResult<EditorSeed<Kind> | null> {
  const { createId } = useServices();
  const editorId = useId();
  const recordId = id ?? null;

  return useDatabaseQuery(
    ['editorSeed', editorId],
    async (database) => {
      const draft = await readResumableDraft(database, { kind, recordId });
      const record = id === undefined ? null : await readRecord(database, { kind, id });
      if (id !== undefined && !record && !draft) return null;

      const values = (record as InputByKind[Kind] | null) ?? {
        ...recordDefinitions[kind].create(createIdentity(id ?? createId()), name),
        ...initialValues,
      };
      return {
        kind,
        recordId,
        values,
        storedRecord: record,
        draft,
      };
    },
    { staleTime: 'static', gcTime: 0 },
  );
}
