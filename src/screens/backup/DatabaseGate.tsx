import { useQueryClient } from '@tanstack/react-query';
import { Fragment, useEffect, useState, type ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { OverlayHost } from '@/components/sheets/Overlay';
import { DatabaseContext } from '@/hooks/useDatabase';
import { PreferenceContext } from '@/hooks/usePreference';
import { ReloadNotebookContext } from '@/hooks/useReloadNotebook';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { Preferences } from '@/lib/preferences/preferences';

import { RecoveryScreen } from './RecoveryScreen';
import { useNotebookSession } from './useNotebookSession';

/** A filter that was chosen for the previous notebook could hide all of the new one. */
const CLEARED_FILTERS: Partial<Preferences> = {
  timelineKinds: [],
  timelineTagId: null,
  timelineWarlordId: null,
  journalType: null,
  journalTagId: null,
};

/** Opens the database for its children, or says why it cannot and offers ways to recover. */
export function DatabaseGate({ children }: { children: ReactNode }): ReactNode {
  const { hideSplashScreen } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const preferenceStore = useRequiredContext(PreferenceContext, 'PreferenceContext');
  const { state, reopen } = useNotebookSession();
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (state.status !== 'opening') hideSplashScreen();
  }, [state.status, hideSplashScreen]);

  function remountScreens(): void {
    queryClient.clear();
    if (state.status === 'failed') reopen();
    else setReloadCount(reloadCount + 1);
  }

  function reloadNotebook(message: string): void {
    preferenceStore.updatePreferences(CLEARED_FILTERS);
    remountScreens();
    showToast({ message });
  }

  if (state.status === 'opening') return <Screen>{null}</Screen>;
  return (
    <ReloadNotebookContext value={reloadNotebook}>
      {state.status === 'open' ? (
        <DatabaseContext value={state.session.database}>
          <Fragment key={reloadCount}>{children}</Fragment>
        </DatabaseContext>
      ) : (
        <OverlayHost>
          <RecoveryScreen error={state.error} onRetry={remountScreens} />
        </OverlayHost>
      )}
    </ReloadNotebookContext>
  );
}
