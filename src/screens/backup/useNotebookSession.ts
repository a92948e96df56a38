import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { openNotebook, type NotebookSession } from '@/lib/backup/openNotebook';

const MAINTENANCE_DELAY_MS = 1500;

type SessionState =
  | { status: 'opening' }
  | { status: 'open'; session: NotebookSession }
  | { status: 'failed'; error: unknown };

function useMaintenance(session: NotebookSession | null): void {
  useEffect(() => {
    if (!session) return;
    const timer = setTimeout(() => void session.runMaintenance(), MAINTENANCE_DELAY_MS);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') void session.savePendingChanges();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
      session.stopTimers();
    };
  }, [session]);
}

/** Opens the notebook, and closes it again if a query finds its file damaged. */
export function useNotebookSession(): { state: SessionState; reopen: () => void } {
  const services = useServices();
  const [state, setState] = useState<SessionState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const showFailure = (error: unknown): void => setState({ status: 'failed', error });
    let isClosing = false;
    const sessionPromise: Promise<NotebookSession> = openNotebook(services, {
      onCorruption(error) {
        if (isClosing) return;
        isClosing = true;
        sessionPromise
          .then((session) => session.close())
          .then(() => showFailure(error), showFailure);
      },
    });
    sessionPromise.then((session) => setState({ status: 'open', session }), showFailure);

    // Android mounts the app anew, in the same process, when it recreates the activity.
    return () => {
      if (isClosing) return;
      isClosing = true;
      sessionPromise.then((session) => session.close()).catch(() => undefined);
    };
  }, [services, attemptCount]);
  useMaintenance(state.status === 'open' ? state.session : null);

  return {
    state,
    reopen() {
      setState({ status: 'opening' });
      setAttemptCount((count) => count + 1);
    },
  };
}
