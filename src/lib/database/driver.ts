import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';

import type { SqlConnection, SqlValue } from '@/lib/services/SqlConnection';

import type { Tables } from './tables';

/** Inside a transaction use only its own `Database`: the outer one waits for the connection. */
export type Database = Kysely<Tables>;

/** On a full disk SQLite has rolled back already; the failing ROLLBACK would hide that cause. */
export async function rollBackTransaction(connection: SqlConnection): Promise<void> {
  await connection.execAsync('ROLLBACK').catch(() => undefined);
}

function createDriver(connection: SqlConnection): Driver {
  const databaseConnection: DatabaseConnection = {
    executeQuery: async ({ sql, parameters }) => ({
      rows: await connection.getAllAsync(sql, parameters as SqlValue[]),
    }),
    streamQuery: () => {
      throw new Error('streamQuery is not supported by the SQLite driver');
    },
  };
  return {
    init: async () => undefined,
    acquireConnection: async () => databaseConnection,
    releaseConnection: async () => undefined,
    beginTransaction: () => connection.execAsync('BEGIN'),
    commitTransaction: () => connection.execAsync('COMMIT'),
    rollbackTransaction: () => rollBackTransaction(connection),
    destroy: () => connection.closeAsync(),
  };
}

export function createDatabase(connection: SqlConnection): Database {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(connection),
      createIntrospector: (database) => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
