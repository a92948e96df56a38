import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedDirectory, PickedFile } from '@/lib/services/StorageServices';

/** The codes of expo-file-system's cancellation exceptions on iOS and on Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

export async function pickFiles(): Promise<PickedFile[]> {
  // Android would copy on its main thread. iOS hands over a temporary file that expo-file-system
  // may not read, and clones it into the cache at no cost.
  const isCopiedByPicker = Platform.OS === 'ios';
  // Any type is offered, because a renamed backup has lost its MIME type.
  const { assets } = await getDocumentAsync({
    multiple: true,
    copyToCacheDirectory: isCopiedByPicker,
  });
  return (assets ?? []).map(({ name, size = 0, uri }) => ({
    name,
    size,
    async storeInCache(path) {
      const destination = new File(Paths.cache, path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      const source = new File(uri);
      await (isCopiedByPicker ? source.move(destination) : source.copy(destination));
    },
  }));
}

async function saveFile(directory: Directory, cachePath: string): Promise<void> {
  const source = new File(Paths.cache, cachePath);
  try {
    await source.copy(directory, { overwrite: true });
  } catch (error) {
    // On Android a child's URI is assigned by the document provider, so it cannot be joined.
    const partialFile = directory.list().find((entry) => entry.uri.endsWith(source.name));
    partialFile?.delete();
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
