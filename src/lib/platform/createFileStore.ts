import { Directory, File, FileMode, type FileHandle } from 'expo-file-system';

import type { FileStore } from '@/lib/services/FileStore';

function withHandle<Result>(
  file: File,
  mode: FileMode,
  action: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return action(handle);
  } finally {
    handle.close();
  }
}

export function createFileStore(root: Directory): FileStore {
  const getFile = (path: string): File => new File(root, path);

  function prepareDestination(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  // On a full disk a handle throws, while File.write can write short or, appending on iOS, crash.
  function writeWithMode(path: string, bytes: Uint8Array, mode: FileMode): void {
    const file = getFile(path);
    if (!file.exists) file.create({ intermediates: true });
    withHandle(file, mode, (handle) => handle.writeBytes(bytes));
  }

  return {
    getUri: (path) => getFile(path).uri,
    async listFiles(path) {
      // Directory.list would construct a native object for each of thousands of photos.
      const directory = new Directory(root, path);
      return directory.exists ? (directory.info().files ?? []) : [];
    },
    async getFileSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },
    async getDirectorySize(path) {
      const directory = new Directory(root, path);
      return directory.exists ? (directory.size ?? 0) : 0;
    },
    readBytes: (path) => getFile(path).bytes(),
    readRange: async (path, offset, length) =>
      withHandle(getFile(path), FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    writeBytes: async (path, bytes) => writeWithMode(path, bytes, FileMode.Truncate),
    appendBytes: async (path, bytes) => writeWithMode(path, bytes, FileMode.Append),
    copyFromUri: async (sourceUri, path) => new File(sourceUri).copy(prepareDestination(path)),
    moveFile: async (sourcePath, destinationPath) =>
      getFile(sourcePath).move(prepareDestination(destinationPath)),
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async deleteDirectory(path) {
      const directory = new Directory(root, path);
      if (directory.exists) directory.delete();
    },
  };
}
