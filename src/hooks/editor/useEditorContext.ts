import { createContext, useContext } from 'react';

import { createNotebook, type Notebook } from '@/lib/domain/notebook';

/** The part of an editor's state that is not a form value. */
export interface EditorContextValue {
  /** Records, tags and relations that are created when the form is saved. */
  additions: Notebook;
  updateAdditions: (update: (additions: Notebook) => Notebook) => void;
  /** Names of the fields that carry the "fetched – check" mark. */
  fetchedFields: string[];
  updateFetchedFields: (update: (fieldNames: string[]) => string[]) => void;
  /** Writes the draft now, before the app hands over to another one and may be killed. */
  flushDraft: () => Promise<void>;
  /** Makes Save wait for `task`, which never rejects. A waiting save is dropped if it gives false. */
  deferSave: (task: Promise<boolean>) => void;
}

/** The default lets fields also work in a small form that is not a record editor. */
export const EditorContext = createContext<EditorContextValue>({
  additions: createNotebook(),
  updateAdditions: () => undefined,
  fetchedFields: [],
  updateFetchedFields: () => undefined,
  flushDraft: async () => undefined,
  deferSave: () => undefined,
});

export function useEditorContext(): EditorContextValue {
  return useContext(EditorContext);
}
