/**
 * The files under one root directory. Paths are relative and use `/`, such as `photos/a.jpg`.
 * Every write creates the missing parent directories.
 */
export interface FileStore {
  /** The URI that an image view or a native module can read. It can change between launches. */
  getUri(path: string): string;
  /** Names of the files in `directory`, which has no subdirectory; empty if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Size in bytes of a file, or null if it does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Size in bytes of all files under `directory`; 0 if it does not exist. */
  getDirectorySize(directory: string): Promise<number>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Replaces an existing file. An interrupted write leaves a truncated file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies from a picker's URI, or from `getUri` of either store. Rejects if `path` exists. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Renames a file atomically. Rejects if `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if the directory does not exist. */
  deleteDirectory(directory: string): Promise<void>;
}
