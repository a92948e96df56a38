import BetterSqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@/lib/services/SqlConnection';

/** Opens real SQLite under Node, behind the interface that expo-sqlite has on a phone. */
export function openNodeConnection(filePath: string): SqlConnection {
  const database = new BetterSqlite(filePath);
  // better-sqlite3 turns foreign keys on by default; the phone's SQLite does not.
  database.pragma('foreign_keys = OFF');
  return {
    execAsync: async (source) => void database.exec(source),
    getAllAsync: async <Row>(source: string, parameters: SqlValue[]) => {
      const statement = database.prepare<SqlValue[], Row>(source);
      if (statement.reader) return statement.all(...parameters);
      statement.run(...parameters);
      return [];
    },
    closeAsync: async () => void database.close(),
  };
}
