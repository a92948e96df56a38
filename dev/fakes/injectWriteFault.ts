import type { FileStore } from '@/lib/services/FileStore';
import type { Services } from '@/lib/services/Services';
import type { SqlConnection, SqlValue } from '@/lib/services/SqlConnection';

const READ_PATTERN =
  /^\s*(select|with recursive|pragma (user_version$|quick_check|foreign_key_check))/i;

/** `error` fails one write. `stop` fails every later one too, so that no clean-up can run. */
export type FaultMode = 'error' | 'stop';

export interface FaultyServices {
  services: Services;
  hasFailed(): boolean;
  /** Closes the open connections without a commit, as the end of the process does. */
  endProcess(): Promise<void>;
}

/** Fails the write at `failingIndex`, counting SQL statements and file operations together. */
export function injectWriteFault(
  base: Services,
  failingIndex: number,
  mode: FaultMode,
): FaultyServices {
  const connections: SqlConnection[] = [];
  let writeCount = 0;

  async function guardWrite<Result>(
    write: () => Promise<Result>,
    writePartly?: () => Promise<void>,
  ): Promise<Result> {
    const index = writeCount++;
    if (index < failingIndex || (index > failingIndex && mode === 'error')) return write();
    if (index === failingIndex) await writePartly?.();
    throw new Error(`Injected ${mode} at write index ${failingIndex}`);
  }

  const wrapFileStore = (files: FileStore): FileStore => ({
    ...files,
    writeBytes: (path, bytes) =>
      guardWrite(
        () => files.writeBytes(path, bytes),
        () => files.writeBytes(path, bytes.subarray(0, bytes.length / 2)),
      ),
    appendBytes: (path, bytes) => guardWrite(() => files.appendBytes(path, bytes)),
    copyFromUri: (uri, path) => guardWrite(() => files.copyFromUri(uri, path)),
    moveFile: (source, destination) => guardWrite(() => files.moveFile(source, destination)),
    deleteFile: (path) => guardWrite(() => files.deleteFile(path)),
    deleteDirectory: (path) => guardWrite(() => files.deleteDirectory(path)),
  });

  async function openConnection(fileName: string): Promise<SqlConnection> {
    const connection = await base.openConnection(fileName);
    connections.push(connection);
    return {
      ...connection,
      execAsync: (source) => guardWrite(() => connection.execAsync(source)),
      getAllAsync<Row>(source: string, parameters: SqlValue[]) {
        const execute = (): Promise<Row[]> => connection.getAllAsync<Row>(source, parameters);
        return READ_PATTERN.test(source) ? execute() : guardWrite(execute);
      },
    };
  }

  return {
    services: {
      ...base,
      documentFiles: wrapFileStore(base.documentFiles),
      cacheFiles: wrapFileStore(base.cacheFiles),
      openConnection,
      copyDatabase: (source, destination) =>
        guardWrite(() => base.copyDatabase(source, destination)),
    },
    hasFailed: () => writeCount > failingIndex,
    async endProcess() {
      for (const connection of connections) await connection.closeAsync();
    },
  };
}
