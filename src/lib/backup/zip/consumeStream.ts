import type JSZip from 'jszip';

const BATCH_LENGTH = 512 * 1024;

export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

interface StreamConsumer<Chunk> {
  onBatch(chunks: Chunk[]): Promise<void>;
  /** Called once for each entry of an archive that is being generated, before its content. */
  onEntryStart?(name: string): Promise<void>;
}

/**
 * Hands a jszip stream to `consumer` in batches, one call at a time. The stream is paused while a
 * batch is handled, and is abandoned when a call rejects.
 */
export function consumeStream<Chunk extends Uint8Array | string>(
  stream: JSZip.JSZipStreamHelper<Chunk>,
  consumer: StreamConsumer<Chunk>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let queue: Promise<unknown> = Promise.resolve();
    let chunks: Chunk[] = [];
    let bufferedLength = 0;
    let entryName: string | null = null;

    function enqueueStep(step: () => unknown): void {
      queue = queue.then(step);
      queue.catch(reject);
    }

    function enqueueBatch(): void {
      const batch = chunks;
      chunks = [];
      bufferedLength = 0;
      enqueueStep(() => consumer.onBatch(batch));
    }

    stream.on('data', (chunk, { currentFile }) => {
      chunks.push(chunk);
      bufferedLength += chunk.length;
      if (currentFile && currentFile !== entryName) {
        entryName = currentFile;
        enqueueStep(() => consumer.onEntryStart?.(currentFile));
      }
      if (bufferedLength >= BATCH_LENGTH) {
        stream.pause();
        enqueueBatch();
        enqueueStep(() => stream.resume());
      }
    });
    stream.on('error', (error) => enqueueStep(() => reject(error)));
    stream.on('end', () => {
      enqueueBatch();
      enqueueStep(() => resolve());
    });
    stream.resume();
  });
}
