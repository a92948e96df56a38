import type { FileStore } from './FileStore';
import type { SqlConnection } from './SqlConnection';

/** The directory of `documentFiles` that holds the database files. */
export const DATABASE_DIRECTORY = 'SQLite';

export interface PickedFile {
  name: string;
  size: number;
  /** Moves or copies the file to `path` in `cacheFiles`. Call it at most once. */
  storeInCache(path: string): Promise<void>;
}

export interface PickedDirectory {
  /** Copies a file of `cacheFiles` here, over one of its name. A failure leaves no partial file. */
  saveFile(cachePath: string): Promise<void>;
}

export interface StorageServices {
  /** Kept until the app is uninstalled. */
  documentFiles: FileStore;
  /** The system can delete these files while the app is not running. */
  cacheFiles: FileStore;
  getFreeBytes(): Promise<number>;
  /** Lower-case hexadecimal digest. */
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Empty if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Null if the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Opens a new connection to `fileName` in `DATABASE_DIRECTORY`, and creates a missing file. */
  openConnection(fileName: string): Promise<SqlConnection>;
  /** Replaces the destination's content in one transaction, with SQLite's online backup API. */
  copyDatabase(sourceFileName: string, destinationFileName: string): Promise<void>;
}
