import JSZip from 'jszip';

import { concatBytes, consumeStream } from './consumeStream';

export interface ZipSource {
  name: string;
  readBytes(): Promise<Uint8Array>;
}

/**
 * Generates an archive with one source in memory at a time. Each entry is added as a pending
 * promise, which is resolved only when jszip has emitted that entry's header. That order is not
 * documented, so jszip is pinned. The archive must stay below 4 GiB and 65,535 entries.
 */
export function writeZip(
  sources: readonly ZipSource[],
  appendBytes: (bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  const zip = new JSZip();
  const loaders = new Map<string, () => Promise<void>>();
  for (const { name, readBytes } of sources) {
    const content = new Promise<Uint8Array>((resolve) => {
      loaders.set(name, async () => resolve(await readBytes()));
    });
    zip.file(name, content, { binary: true, createFolders: false });
  }

  // DEFLATE is 20 times slower without a JIT compiler, and photos do not compress.
  const stream = zip.generateInternalStream({
    type: 'uint8array',
    streamFiles: true,
    compression: 'STORE',
  });
  return consumeStream(stream, {
    onBatch: (chunks) => appendBytes(concatBytes(chunks)),
    async onEntryStart(name) {
      await loaders.get(name)?.();
      // Both hold the promise, and with it the bytes.
      loaders.delete(name);
      zip.remove(name);
    },
  });
}
