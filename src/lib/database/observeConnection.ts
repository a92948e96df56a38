import type { SqlConnection, SqlValue } from '@/lib/services/SqlConnection';

/** A statement that changes any table but `drafts`. */
const WRITE_PATTERN = /^\s*(insert into|update|delete from) (?!"drafts")/i;
/** The messages of SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_PATTERN = /disk image is malformed|malformed database schema|not a database/i;

interface ConnectionObserver {
  onWrite(): void;
  onCorruption?(error: unknown): void;
}

export function observeConnection(
  connection: SqlConnection,
  observer: ConnectionObserver,
): SqlConnection {
  return {
    execAsync: (source) => connection.execAsync(source),
    closeAsync: () => connection.closeAsync(),
    async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
      if (WRITE_PATTERN.test(source)) observer.onWrite();
      try {
        return await connection.getAllAsync<Row>(source, parameters);
      } catch (error) {
        if (CORRUPTION_PATTERN.test(String(error))) observer.onCorruption?.(error);
        throw error;
      }
    },
  };
}
