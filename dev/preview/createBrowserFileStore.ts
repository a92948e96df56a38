import type { FileStore } from '@/lib/services/FileStore';

const MISSING_FILE_URI = 'data:,';

interface StoredFile {
  blob: Blob;
  uri: string;
}

/** Keeps files as blobs. With `persistentCache`, they survive a reload. */
export async function createBrowserFileStore(persistentCache?: Cache): Promise<FileStore> {
  const files = new Map<string, StoredFile>();

  for (const request of (await persistentCache?.keys()) ?? []) {
    const blob = await (await persistentCache?.match(request))?.blob();
    const path = decodeURI(new URL(request.url).pathname.slice(1));
    if (blob) files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  function getBlob(path: string): Blob {
    const file = files.get(path);
    if (!file) throw new Error(`path ${path} does not exist`);
    return file.blob;
  }

  async function putBlob(path: string, blob: Blob): Promise<void> {
    await persistentCache?.put(`/${path}`, new Response(blob));
    URL.revokeObjectURL(files.get(path)?.uri ?? '');
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function putNewBlob(path: string, blob: Blob): Promise<void> {
    if (files.has(path)) throw new Error(`path ${path} exists`);
    await putBlob(path, blob);
  }

  async function deleteFile(path: string): Promise<void> {
    URL.revokeObjectURL(files.get(path)?.uri ?? '');
    files.delete(path);
    await persistentCache?.delete(`/${path}`);
  }

  const listPaths = (directory: string): string[] =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  const readBlob = async (blob: Blob): Promise<Uint8Array> =>
    new Uint8Array(await blob.arrayBuffer());

  return {
    getUri: (path) => files.get(path)?.uri ?? MISSING_FILE_URI,
    listFiles: async (directory) =>
      listPaths(directory)
        .map((path) => path.slice(directory.length + 1))
        .filter((name) => !name.includes('/')),
    getFileSize: async (path) => files.get(path)?.blob.size ?? null,
    getDirectorySize: async (directory) =>
      listPaths(directory).reduce((total, path) => total + getBlob(path).size, 0),
    readBytes: async (path) => readBlob(getBlob(path)),
    readRange: async (path, offset, length) =>
      readBlob(getBlob(path).slice(offset, offset + length)),
    writeBytes: (path, bytes) => putBlob(path, new Blob([bytes as BlobPart])),
    appendBytes: (path, bytes) =>
      putBlob(path, new Blob([files.get(path)?.blob ?? '', bytes as BlobPart])),
    copyFromUri: async (sourceUri, path) => putNewBlob(path, await (await fetch(sourceUri)).blob()),
    async moveFile(sourcePath, destinationPath) {
      await putNewBlob(destinationPath, getBlob(sourcePath));
      await deleteFile(sourcePath);
    },
    deleteFile,
    async deleteDirectory(directory) {
      await Promise.all(listPaths(directory).map(deleteFile));
    },
  };
}
