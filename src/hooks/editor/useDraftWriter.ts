import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { deleteDraft, writeDraft } from '@/lib/database/repositories/drafts';
import type { Draft } from '@/lib/domain/draft';

import { useDatabase } from '../useDatabase';

const DEBOUNCE_MS = 400;
const MAX_WAIT_MS = 2000;

type DraftTarget = Pick<Draft, 'kind' | 'recordId'>;

export interface DraftWriter {
  scheduleWrite: () => void;
  cancelWrite: () => void;
  writeNow: () => Promise<void>;
  removeDraft: () => Promise<void>;
}

/**
 * Keeps the stored draft equal to `getDraft()`, which returns null for an unchanged form. A draft
 * that cannot be written does not interrupt typing; Save reports the same failure.
 */
export function useDraftWriter(target: DraftTarget, getDraft: () => Draft | null): DraftWriter {
  const database = useDatabase();

  const removeDraft = (): Promise<void> => deleteDraft(database, target).catch(() => undefined);
  const storeDraft = (): Promise<void> => {
    const draft = getDraft();
    return draft ? writeDraft(database, draft).catch(() => undefined) : removeDraft();
  };
  const scheduleWrite = useDebouncedCallback(storeDraft, DEBOUNCE_MS, { maxWait: MAX_WAIT_MS });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void scheduleWrite.flush());
    return () => {
      subscription.remove();
      scheduleWrite.cancel();
    };
  }, [scheduleWrite]);

  const writeNow = useCallback(async () => {
    void scheduleWrite();
    await scheduleWrite.flush();
  }, [scheduleWrite]);

  return {
    scheduleWrite,
    cancelWrite: scheduleWrite.cancel,
    writeNow,
    removeDraft: () => {
      scheduleWrite.cancel();
      return removeDraft();
    },
  };
}
