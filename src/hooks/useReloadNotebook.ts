import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

type ReloadNotebook = (toastMessage: string) => void;

export const ReloadNotebookContext = createContext<ReloadNotebook | null>(null);

/**
 * For after the notebook was exchanged as a whole: closes all screens, and forgets cached data,
 * remembered filters and a pending Undo.
 */
export function useReloadNotebook(): ReloadNotebook {
  return useRequiredContext(ReloadNotebookContext, 'ReloadNotebookContext');
}
