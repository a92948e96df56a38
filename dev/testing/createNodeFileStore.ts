import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStore } from '@/lib/services/FileStore';

function listEntries(directory: string): fs.Dirent[] {
  return fs.existsSync(directory) ? fs.readdirSync(directory, { withFileTypes: true }) : [];
}

function measureDirectory(directory: string): number {
  return listEntries(directory).reduce((total, entry) => {
    const path = join(directory, entry.name);
    return total + (entry.isDirectory() ? measureDirectory(path) : fs.statSync(path).size);
  }, 0);
}

/** Returns a plain Uint8Array, as the phone does, and not a Buffer. */
function readRange(filePath: string, offset: number, length: number): Uint8Array {
  const descriptor = fs.openSync(filePath, 'r');
  try {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Synchronous inside, like most calls of expo-file-system: none yields to the event loop. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string): string => join(rootDirectory, path);

  function prepareDestination(path: string): string {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    listFiles: async (directory) =>
      listEntries(resolvePath(directory)).flatMap((entry) => (entry.isFile() ? entry.name : [])),
    getFileSize: async (path) =>
      fs.statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    getDirectorySize: async (directory) => measureDirectory(resolvePath(directory)),
    readBytes: async (path) => readRange(resolvePath(path), 0, fs.statSync(resolvePath(path)).size),
    readRange: async (path, offset, length) => readRange(resolvePath(path), offset, length),
    writeBytes: async (path, bytes) => fs.writeFileSync(prepareDestination(path), bytes),
    appendBytes: async (path, bytes) => fs.appendFileSync(prepareDestination(path), bytes),
    copyFromUri: async (sourceUri, path) =>
      fs.copyFileSync(
        fileURLToPath(sourceUri),
        prepareDestination(path),
        fs.constants.COPYFILE_EXCL,
      ),
    async moveFile(sourcePath, destinationPath) {
      if (fs.existsSync(resolvePath(destinationPath))) {
        throw new Error(`destinationPath ${destinationPath} exists`);
      }
      fs.renameSync(resolvePath(sourcePath), prepareDestination(destinationPath));
    },
    deleteFile: async (path) => fs.rmSync(resolvePath(path), { force: true }),
    deleteDirectory: async (directory) =>
      fs.rmSync(resolvePath(directory), { recursive: true, force: true }),
  };
}
