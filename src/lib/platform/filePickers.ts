import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedDirectory, PickedFile } from '@/lib/services/StorageServices';

/** The codes of expo-file-system's cancellation exceptions on iOS and on Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function copyDocument(source: File, destination: File): Promise<void> {
  await source.copy(destination);
  // A cloud provider can deliver a pipe. Android reports its size as 0, and `copy` trusts that.
  if (destination.size === 0) destination.write(await source.bytes());
}

export async function pickFiles(): Promise<PickedFile[]> {
  // Android would copy on its main thread. iOS hands over a temporary file that expo-file-system
  // may not read, and clones it into the cache at no cost.
  const isCopiedByPicker = Platform.OS === 'ios';
  // Any type is offered, because a renamed backup has lost its MIME type.
  const { assets } = await getDocumentAsync({
    multiple: true,
    copyToCacheDirectory: isCopiedByPicker,
  });
  return (assets ?? []).map(({ name, size, uri }) => ({
    name,
    size: size ?? 0,
    async storeInCache(path) {
      const destination = new File(Paths.cache, path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      const source = new File(uri);
      await (isCopiedByPicker ? source.move(destination) : copyDocument(source, destination));
    },
  }));
}

/** On Android a child's URI is assigned by the document provider, so it cannot be joined. */
async function deleteChild(directory: Directory, name: string): Promise<void> {
  const child = directory.list().find((entry) => entry.name === name);
  child?.delete();
}

async function saveFile(directory: Directory, cachePath: string): Promise<void> {
  const source = new File(Paths.cache, cachePath);
  try {
    await source.copy(directory, { overwrite: true });
  } catch (error) {
    // A failed clean-up must not hide the cause, such as a full disk.
    await deleteChild(directory, source.name).catch(() => undefined);
    throw error;
  }
}

export async function pickDirectory(): Promise<PickedDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { saveFile: (cachePath) => saveFile(directory, cachePath) };
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: string }).code)) return null;
    throw error;
  }
}
