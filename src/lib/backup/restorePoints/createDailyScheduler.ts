import type { Database } from '@/lib/database/driver';
import { toCalendarDate } from '@/lib/domain/calendarDate';
import type { Services } from '@/lib/services/Services';
import type { StorageServices } from '@/lib/services/StorageServices';

import { runExclusively } from '../storage';
import { createRestorePoint } from './restorePoints';

/** Holds the time of a change that no daily point has yet, in case the app is stopped. */
const STORAGE_KEY = 'pendingRestorePointAt';
const DELAY_MS = 5 * 60_000;

export type SchedulerServices = StorageServices & Pick<Services, 'preferenceStorage'>;

export interface DailyScheduler {
  noteChange(): void;
  /** Saves the pending changes, also those of an earlier launch. Never rejects. */
  savePendingChanges(): Promise<void>;
  stop(): void;
}

function getDelayMs(now: Date): number {
  const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
  return Math.min(DELAY_MS, midnight.getTime() - now.getTime());
}

async function isNotebookEmpty(database: Database): Promise<boolean> {
  return !(await database.selectFrom('records').select('id').limit(1).executeTakeFirst());
}

/**
 * Keeps one restore point for each day with changes, holding that day's last state. It is renewed
 * five minutes after a change, and at midnight at the latest.
 */
export function createDailyScheduler(
  services: SchedulerServices,
  database: Database,
): DailyScheduler {
  const storage = services.preferenceStorage;
  let changedAt: Date | null = null;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function storeChangeTime(): Promise<void> {
    await storage.setItem(STORAGE_KEY, changedAt?.toISOString() ?? '').catch(() => undefined);
  }

  async function savePoint(lastChangedAt: Date | null): Promise<void> {
    const pendingAt = lastChangedAt ?? (await storage.getItem(STORAGE_KEY));
    // The query also waits for a transaction that is still open.
    if (pendingAt && !(await isNotebookEmpty(database))) {
      await createRestorePoint(services, 'daily', { createdAt: new Date(pendingAt) });
    }
    if (pendingAt) await storeChangeTime();
  }

  function savePendingChanges(): Promise<void> {
    const lastChangedAt = changedAt;
    changedAt = null;
    clearTimeout(timer);
    // After a failure the stored time remains, so the next call tries again.
    return runExclusively(services, () => savePoint(lastChangedAt)).catch(() => undefined);
  }

  return {
    noteChange() {
      const now = new Date();
      // A timer does not fire while the phone sleeps.
      if (changedAt && toCalendarDate(changedAt) !== toCalendarDate(now)) void savePendingChanges();
      const isFirstChange = changedAt === null;
      changedAt = now;
      if (!isFirstChange) return;
      void storeChangeTime();
      if (!isStopped) timer = setTimeout(() => void savePendingChanges(), getDelayMs(now));
    },
    savePendingChanges,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
